// A row exists from Start until the recording is queued, so a row found at launch means a kill.

export function saveCheckpoint(transaction, checkpoint) {
  return transaction.run(
    'INSERT OR REPLACE INTO activeRecordings (recordingId, checkpoint) VALUES (?, ?)',
    [checkpoint.recordingId, JSON.stringify(checkpoint)],
  );
}

export function deleteCheckpoint(transaction, recordingId) {
  return transaction.run('DELETE FROM activeRecordings WHERE recordingId = ?', [recordingId]);
}

export async function listCheckpoints(database) {
  const rows = await database.getAll('SELECT checkpoint FROM activeRecordings');
  return rows.map((row) => JSON.parse(row.checkpoint));
}
