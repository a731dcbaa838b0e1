<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. 288dp is the size at which the Android 12 splash screen draws its icon. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/header" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
