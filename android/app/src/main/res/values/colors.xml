<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#F9FAF9</color>
  <color name="brand">#047857</color>
  <color name="primary">#047857</color>
</resources>
