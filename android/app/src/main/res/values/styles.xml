<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:colorBackgroundFloating">@color/app_surface</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Tints the text cursor, the selection handles and the date picker. -->
        <item name="colorAccent">@color/app_accent</item>
    </style>

    <!-- Android 12 and later draw the launcher icon; earlier versions draw windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    </style>

</resources>
