<resources>
    <string name="app_name">Atogaki</string>
</resources>
