<resources>
    <color name="background">#D9EBE1</color>
    <color name="primary">#0A6C7E</color>
</resources>
