<!-- The values of app/theme/tokens.json. -->
<resources>
  <color name="accent">#0A776A</color>
  <color name="screen_background">#F2F2F6</color>
  <color name="launch_text">#111114</color>
</resources>
