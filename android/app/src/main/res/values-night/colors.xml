<resources>
  <color name="splashscreen_background">#070d0c</color>
</resources>