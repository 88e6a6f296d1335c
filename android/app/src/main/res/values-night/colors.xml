<resources>
    <color name="background">#0A1212</color>
    <color name="primary">#5AD1C3</color>
</resources>
