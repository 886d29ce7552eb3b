<resources>
    <string name="app_name">Shop POS</string>
</resources>
