<resources>
    <string name="app_name">Perdoor</string>
</resources>
