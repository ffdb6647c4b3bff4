<resources>
    <color name="bootsplash_background">#2148e8</color>
</resources>
