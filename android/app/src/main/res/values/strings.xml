<resources>
    <string name="app_name">Tallyjar</string>
</resources>
