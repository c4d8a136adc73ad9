function selectChunks(database, recordingId) {
  return database.selectFrom('chunks').selectAll().where('recordingId', '=', recordingId);
}

async function setUploadedBytes(database, recordingId, uploadedBytes) {
  await database
    .updateTable('transcriptions')
    .set({ uploadedBytes })
    .where('recordingId', '=', recordingId)
    .execute();
}

export function listChunks(database, recordingId) {
  return selectChunks(database, recordingId).orderBy('offset').execute();
}

export function findLastChunk(database, recordingId) {
  return selectChunks(database, recordingId).orderBy('offset', 'desc').limit(1).executeTakeFirst();
}

export async function insertChunk(transaction, chunk) {
  await transaction.insertInto('chunks').values(chunk).execute();
  await setUploadedBytes(transaction, chunk.recordingId, chunk.offset + chunk.sizeBytes);
}

/** Deletes the chunks from `offset` on. Their objects are removed with the recording. */
export async function truncateChunks(transaction, recordingId, offset) {
  await transaction
    .deleteFrom('chunks')
    .where('recordingId', '=', recordingId)
    .where('offset', '>=', offset)
    .execute();
  await setUploadedBytes(transaction, recordingId, offset);
}
