<resources>
    <string name="app_name">Snipling</string>
</resources>
