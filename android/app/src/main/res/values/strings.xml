<resources>
    <string name="app_name">Screenshot Notes</string>
</resources>
