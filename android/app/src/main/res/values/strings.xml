<resources>
    <string name="app_name">Tallylark</string>
</resources>
