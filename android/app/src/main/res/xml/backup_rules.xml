<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8.1 and earlier, which lack requireFlags. See data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="RKStorage" />
</full-backup-content>
