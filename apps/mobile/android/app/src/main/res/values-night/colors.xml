<resources>
    <color name="app_accent">#409CFF</color>
    <color name="app_background">#000000</color>
</resources>
