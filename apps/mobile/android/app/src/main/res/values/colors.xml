<resources>
    <color name="app_accent">#0066D6</color>
    <color name="app_background">#FFFFFF</color>
    <color name="ic_launcher_background">#1F4A36</color>
</resources>
