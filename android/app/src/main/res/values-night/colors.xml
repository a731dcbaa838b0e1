<resources>
    <color name="page">#0C1713</color>
    <color name="accent">#4CC38A</color>
</resources>
