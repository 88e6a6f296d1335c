<resources>
    <string name="app_name">Mandali</string>
</resources>
