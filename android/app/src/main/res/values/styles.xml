<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">false</item>
        <!-- The app draws its own field borders, and AppCompat's default drawable can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <!-- MainActivity replaces this with AppTheme when it is created. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/header</item>
        <item name="android:navigationBarColor">@color/header</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/header</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
    </style>

</resources>
