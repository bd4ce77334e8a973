<resources>
    <color name="background">#1D2530</color>
</resources>
