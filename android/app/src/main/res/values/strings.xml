<resources>
    <string name="app_name">CoachingWorkspace</string>
</resources>
