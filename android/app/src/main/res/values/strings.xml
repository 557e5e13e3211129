<resources>
    <string name="app_name">Sweatproof</string>
</resources>
