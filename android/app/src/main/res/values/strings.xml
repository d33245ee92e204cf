<resources>
  <string name="app_name">Guitar Chord Finder</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>