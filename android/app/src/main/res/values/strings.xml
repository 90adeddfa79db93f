<resources>
    <string name="app_name">Picket</string>
</resources>
