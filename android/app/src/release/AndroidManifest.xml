<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!--
        Purchases go through the Play Store app, so this process opens no socket. The removal also
        covers the declaration that Play Billing's telemetry dependency merges.
    -->
    <uses-permission
        android:name="android.permission.INTERNET"
        tools:node="remove" />
</manifest>
