<resources>
  <string name="app_name">Tuckaway Dev</string>
</resources>
