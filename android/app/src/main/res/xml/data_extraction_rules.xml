<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only a device transfer has photos: more than 25 MB aborts a cloud backup. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="sprigday.sqlite" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="sprigday.sqlite" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
