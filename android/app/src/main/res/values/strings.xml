<resources>
    <string name="app_name">Perambo</string>
</resources>
