<resources>
    <string name="app_name">Dapple</string>
</resources>
