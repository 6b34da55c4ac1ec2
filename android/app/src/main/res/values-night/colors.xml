<resources>
    <color name="ground">#141618</color>
    <color name="accent">#8FB1CC</color>
</resources>
