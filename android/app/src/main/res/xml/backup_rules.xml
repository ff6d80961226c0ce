<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. Photos are left out: more than 25 MB aborts the whole backup. -->
<full-backup-content>
    <include domain="file" path="sprigday.sqlite" />
    <include domain="database" path="AsyncStorage" />
    <include domain="database" path="AsyncStorage-wal" />
</full-backup-content>
