/** Counts what exists only on this device, and would be lost by signing out. */
export function countUnsentWork(reader) {
  return reader.getFirst(`
    WITH pictureUploads AS (SELECT key FROM fileTransfers WHERE kind = 'picture')
    SELECT
      (SELECT count(*) FROM recordingUploads JOIN recordings ON recordings.id = recordingId
       WHERE NOT isSubmitted AND deletedAt IS NULL) AS recordingCount,
      (SELECT count(DISTINCT recordId) FROM outbox
       WHERE entityName NOT IN ('recording', 'sentVersion')) AS editCount,
      (SELECT count(*) FROM attachments
       WHERE deletedAt IS NULL AND (storageKey IN pictureUploads OR displayKey IN pictureUploads))
        + (SELECT count(*) FROM companies WHERE logoKey IN pictureUploads) AS fileCount,
      (SELECT count(*) FROM outbox WHERE entityName = 'sentVersion') AS versionCount`);
}
