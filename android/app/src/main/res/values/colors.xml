<resources>
  <color name="splashscreen_background">#fcfbf7</color>
  <color name="iconBackground">#070d0c</color>
  <color name="colorPrimary">#5fe0c5</color>
</resources>