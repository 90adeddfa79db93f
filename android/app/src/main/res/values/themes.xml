<resources>
    <style name="Theme.Picket" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/header</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/header</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="Theme.Picket.Launch" parent="Theme.SplashScreen">
        <item name="android:windowLightStatusBar">false</item>
        <item name="postSplashScreenTheme">@style/Theme.Picket</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/header</item>
    </style>
</resources>
