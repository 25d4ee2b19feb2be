<resources>
    <string name="app_name">Halqa</string>
</resources>
