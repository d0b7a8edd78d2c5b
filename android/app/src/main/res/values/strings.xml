<resources>
    <string name="app_name">Coaching Workspace</string>
    <!-- Launchers cut the full name short. -->
    <string name="launcher_name">Coaching</string>
</resources>
