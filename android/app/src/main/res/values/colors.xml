<resources>
    <color name="accent">#FF8800</color>
    <color name="background">#FFFFFF</color>
</resources>
