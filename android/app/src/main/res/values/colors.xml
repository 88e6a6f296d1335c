<resources>
    <color name="background">#F4F6F6</color>
    <color name="primary">#0B6B64</color>
    <color name="brand_start">#07423F</color>
    <color name="brand_end">#0B7A6E</color>
</resources>
