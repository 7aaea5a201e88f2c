<resources>
    <string name="app_name">Earshot</string>
    <string name="relay_title">Earshot is running</string>
    <string name="relay_description">It stays on to hear panic buttons and notice safe places.</string>
</resources>
