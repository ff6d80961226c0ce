<resources>
    <string name="app_name">Sprigday</string>
</resources>
