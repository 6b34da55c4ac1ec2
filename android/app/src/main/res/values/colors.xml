<resources>
    <color name="ground">#F5F5F3</color>
    <color name="accent">#476C8C</color>
    <color name="icon_ground">#476C8C</color>
</resources>
