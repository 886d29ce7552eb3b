<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateX="-4" android:translateY="-4.5">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M8 7h16l2 7a3.3 3.3 0 0 1 -6.6 0a3.4 3.4 0 0 1 -6.8 0A3.3 3.3 0 0 1 6 14zM8 19h16v7h-5v-5h-6v5H8z" />
    </group>
</vector>
