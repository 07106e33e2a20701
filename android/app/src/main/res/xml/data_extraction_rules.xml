<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. One include excludes every other file. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="sharedpref" path="secure_counter.xml" />
  </cloud-backup>
  <device-transfer>
    <include domain="sharedpref" path="secure_counter.xml" />
  </device-transfer>
</data-extraction-rules>
