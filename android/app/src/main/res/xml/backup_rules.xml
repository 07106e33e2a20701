<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. One include excludes every other file. -->
<full-backup-content>
  <include domain="sharedpref" path="secure_counter.xml" />
</full-backup-content>
