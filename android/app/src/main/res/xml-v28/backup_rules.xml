<!-- Android 9 to 11: the same policy as data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="tuckaway.db" requireFlags="clientSideEncryption" />
  <include domain="file" path="tuckaway.db-journal" requireFlags="clientSideEncryption" />

  <include domain="file" path="tuckaway.db" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="tuckaway.db-journal" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
