<resources>
    <string name="app_name">Potli</string>
</resources>
