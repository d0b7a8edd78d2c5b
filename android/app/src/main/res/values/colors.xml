<resources>
    <color name="accent">#0E1734</color>
</resources>
