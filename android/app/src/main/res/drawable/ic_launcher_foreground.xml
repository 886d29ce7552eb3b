<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="8" android:translateY="7.5">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M8 7h16l2 7a3.3 3.3 0 0 1 -6.6 0a3.4 3.4 0 0 1 -6.8 0A3.3 3.3 0 0 1 6 14zM8 19h16v7h-5v-5h-6v5H8z" />
    </group>
</vector>
