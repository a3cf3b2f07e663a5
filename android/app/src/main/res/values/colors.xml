<resources>
    <color name="background">#F4F5F7</color>
    <color name="primary">#1976D2</color>
</resources>
