<resources>
    <color name="header">#18382C</color>
    <color name="page">#F4F7F5</color>
    <color name="accent">#087A4E</color>
</resources>
