<resources>
    <color name="background">#06231D</color>
    <color name="primary">#3CC6D8</color>
</resources>
