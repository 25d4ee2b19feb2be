<!--
  From Android 12, allowBackup="false" does not stop a transfer to a new phone. A copy would share
  this installation's sign-in and push token, and list alarms that the new phone has not set.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
