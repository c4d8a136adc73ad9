async function ensureUpload(transaction, recordingId) {
  await transaction.run('INSERT OR IGNORE INTO recordingUploads (recordingId) VALUES (?)', [
    recordingId,
  ]);
  transaction.markChanged('upload');
  transaction.markChanged('recordingChunk');
}

/** Appends the durable file at `path` to the recording. An empty file is left out. */
export async function addRecordingChunk(transaction, { recordingId, partIndex, path, sizeBytes }) {
  await ensureUpload(transaction, recordingId);
  if (sizeBytes === 0) return;
  await transaction.run(
    `INSERT INTO recordingChunks (recordingId, partIndex, path, offsetBytes, sizeBytes)
     VALUES (?, ?, ?, ?, ?)`,
    [recordingId, partIndex, path, await getRecordedBytes(transaction, recordingId), sizeBytes],
  );
}

/** Declares that no more chunks follow, so that the recording is processed once uploaded. */
export async function finishRecordingUpload(transaction, recordingId) {
  await ensureUpload(transaction, recordingId);
  await transaction.run('UPDATE recordingUploads SET isFinished = 1 WHERE recordingId = ?', [
    recordingId,
  ]);
}

export async function getRecordedBytes(reader, recordingId) {
  const lastChunk = await reader.getFirst(
    'SELECT * FROM recordingChunks WHERE recordingId = ? ORDER BY offsetBytes DESC LIMIT 1',
    [recordingId],
  );
  return lastChunk ? lastChunk.offsetBytes + lastChunk.sizeBytes : 0;
}

/** Returns the chunk that holds the byte at `offset` of the joined parts, or null past the end. */
export async function findChunkAtOffset(reader, recordingId, offset) {
  const chunk = await reader.getFirst(
    `SELECT * FROM recordingChunks WHERE recordingId = ? AND offsetBytes <= ?
     ORDER BY offsetBytes DESC LIMIT 1`,
    [recordingId, offset],
  );
  return chunk && offset < chunk.offsetBytes + chunk.sizeBytes ? chunk : null;
}

export function listRecordingChunks(reader, recordingId) {
  return reader.getAll('SELECT * FROM recordingChunks WHERE recordingId = ? ORDER BY offsetBytes', [
    recordingId,
  ]);
}
