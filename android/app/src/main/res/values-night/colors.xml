<resources>
    <color name="brand">#92e2c8</color>
    <color name="window_background">#07100c</color>
</resources>
