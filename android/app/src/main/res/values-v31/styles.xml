<resources>
    <!-- Android 12 and later draw the launcher icon on the window background themselves. -->
    <style name="LaunchTheme" parent="AppTheme" />
</resources>
