<!-- Android 12 and later. Cloud backup stops entirely above 25 MB, so it leaves out the photos. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="tuckaway.db" />
    <include domain="file" path="tuckaway.db-journal" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="tuckaway.db" />
    <include domain="file" path="tuckaway.db-journal" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
