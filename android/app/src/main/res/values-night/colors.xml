<resources>
  <color name="accent">#62B4FF</color>
  <color name="window_background">#0A0E15</color>
</resources>
