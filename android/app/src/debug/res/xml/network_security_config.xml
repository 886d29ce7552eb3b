<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds reach Metro and a development server over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
