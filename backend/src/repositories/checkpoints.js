export async function listCheckpoints(database, recordingId) {
  const rows = await database
    .selectFrom('checkpoints')
    .select('value')
    .where('recordingId', '=', recordingId)
    .orderBy('id')
    .execute();
  return rows.map(({ value }) => value);
}

export async function insertCheckpoint(database, recordingId, checkpoint) {
  await database
    .insertInto('checkpoints')
    .values({ recordingId, value: JSON.stringify(checkpoint) })
    .execute();
}

export async function deleteCheckpoints(database, recordingId) {
  await database.deleteFrom('checkpoints').where('recordingId', '=', recordingId).execute();
}
