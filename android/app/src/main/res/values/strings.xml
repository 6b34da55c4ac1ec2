<resources>
    <string name="app_name">Kanban Task Focus</string>
</resources>
