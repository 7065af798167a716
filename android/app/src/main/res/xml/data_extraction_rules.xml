<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. RKStorage is AsyncStorage's database. Photos stay out of cloud backup, which
  stops altogether above 25 MB. Notifee's database stays out of both: alarms are not restored.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="RKStorage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="file" path="photos/" />
    </device-transfer>
</data-extraction-rules>
