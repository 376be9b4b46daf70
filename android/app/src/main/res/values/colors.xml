<resources>
    <color name="accent">#ff9500</color>
    <color name="bootsplash_background">#1a1a1a</color>
</resources>
