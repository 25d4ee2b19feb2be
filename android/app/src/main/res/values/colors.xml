<resources>
    <color name="bootsplash_background">#003527</color>
    <color name="brand">#064e3b</color>
    <color name="window_background">#fbfbe2</color>
</resources>
