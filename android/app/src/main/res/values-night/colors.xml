<resources>
    <color name="background">#121212</color>
</resources>
