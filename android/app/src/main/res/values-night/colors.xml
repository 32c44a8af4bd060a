<!-- The values of app/theme/tokens.json. -->
<resources>
  <color name="accent">#3CCDB8</color>
  <color name="screen_background">#000000</color>
  <color name="launch_text">#FFFFFF</color>
</resources>
