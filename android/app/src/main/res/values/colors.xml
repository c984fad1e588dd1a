<resources>
    <color name="app_background">#131313</color>
    <color name="app_surface">#1F1F1F</color>
    <color name="app_accent">#FFFFFF</color>
</resources>
