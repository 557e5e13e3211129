<resources>
  <color name="accent">#0A66D6</color>
  <color name="bootsplash_background">#10151F</color>
  <color name="ic_launcher_background">#10151F</color>
  <color name="window_background">#F1F5FA</color>
</resources>
