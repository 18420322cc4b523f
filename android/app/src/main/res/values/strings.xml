<resources>
  <string name="app_name" translatable="false">Ruri</string>
</resources>
