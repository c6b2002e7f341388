<resources>
    <string name="app_name">Ginnel</string>
</resources>
