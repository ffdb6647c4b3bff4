<resources>
    <color name="brand">#2148E8</color>
</resources>
