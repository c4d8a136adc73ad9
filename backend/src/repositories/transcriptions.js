import { sql } from 'kysely';
import { getDatabaseTime } from '../core/database.js';
import { deleteCheckpoints } from './checkpoints.js';

// A transcription is the server's state of one live recording, read together with its minutes.
function selectTranscriptions(database) {
  return database
    .selectFrom('transcriptions')
    .innerJoin('recordings', 'recordings.id', 'recordingId')
    .innerJoin('minutes', 'minutes.id', 'minutesId')
    .innerJoin('projects', 'projects.id', 'projectId')
    .selectAll('transcriptions')
    .select(['minutesId', 'source', 'measuredDurationSec', 'status', 'minutes.language'])
    .select(sql`"leaseExpiresAt" > statement_timestamp()`.as('isLeased'));
}

function selectWaitingTranscriptions(database, statusReason) {
  return selectTranscriptions(database)
    .where('status', '=', 'recorded')
    .where('statusReason', '=', statusReason)
    .where('minutes.deletedAt', 'is', null)
    .where('projects.deletedAt', 'is', null)
    .orderBy('heldAt');
}

export function findTranscription(database, recordingId) {
  return selectTranscriptions(database).where('recordingId', '=', recordingId).executeTakeFirst();
}

export function findTranscriptionOfMinutes(database, minutesId) {
  return selectTranscriptions(database).where('minutesId', '=', minutesId).executeTakeFirst();
}

export function listTranscriptionsAwaitingCredit({ database, userId }) {
  return selectWaitingTranscriptions(database, 'INSUFFICIENT_CREDIT')
    .where('ownerId', '=', userId)
    .execute();
}

export function listTranscriptionsAwaitingModel(database, languages) {
  return selectWaitingTranscriptions(database, 'LANGUAGE_UNAVAILABLE')
    .where('minutes.language', '=', sql`any(${languages})`)
    .execute();
}

export function listUnpaidTranscriptions({ database, userId }) {
  return selectTranscriptions(database)
    .where('ownerId', '=', userId)
    .where('status', '=', 'recorded')
    .execute();
}

/** Lists the paid transcriptions that no worker holds. */
export function listQueuedTranscriptions(database) {
  return selectTranscriptions(database)
    .where('status', '=', 'processing')
    .where('leaseExpiresAt', '<=', getDatabaseTime())
    .execute();
}

/** Selects those past `audioRetentionDays`, or of minutes deleted over `maxTombstoneAgeSec` ago. */
function selectExpiredTranscriptions(database, maxTombstoneAgeSec) {
  return selectTranscriptions(database)
    .innerJoin('companies', 'companies.ownerId', 'projects.ownerId')
    .where(
      sql`(
        status = 'ready' and "draftedAt" < now() - make_interval(days => "audioRetentionDays")
        or minutes."deletedAt" < ${getDatabaseTime(-maxTombstoneAgeSec)}
      )`,
    );
}

export function listExpiredTranscriptions(database, maxTombstoneAgeSec) {
  return selectExpiredTranscriptions(database, maxTombstoneAgeSec).execute();
}

export function findExpiredTranscription(database, recordingId, maxTombstoneAgeSec) {
  return selectExpiredTranscriptions(database, maxTombstoneAgeSec)
    .where('recordingId', '=', recordingId)
    .executeTakeFirst();
}

export async function insertTranscription(database, recordingId) {
  await database.insertInto('transcriptions').values({ recordingId }).execute();
}

export async function updateTranscription(database, recordingId, values) {
  await database
    .updateTable('transcriptions')
    .set(values)
    .where('recordingId', '=', recordingId)
    .execute();
}

/** Returns false, and changes nothing, if `lease` is no longer held. */
export async function updateLeasedTranscription(database, { recordingId, leaseId }, values) {
  const { numUpdatedRows } = await database
    .updateTable('transcriptions')
    .set(values)
    .where('recordingId', '=', recordingId)
    .where('leaseId', '=', leaseId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns false, and changes nothing, if the recording is deleted or has a playback file. */
export async function setPlaybackFile(database, recordingId, values) {
  const { numUpdatedRows } = await database
    .updateTable('transcriptions')
    .set(values)
    .where('recordingId', '=', recordingId)
    .where('playbackKey', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteTranscription(database, recordingId) {
  await database.deleteFrom('transcriptions').where('recordingId', '=', recordingId).execute();
}

/** Discards the checkpoints and revokes the lease, so that the next run starts from zero. */
export async function resetTranscription(transaction, recordingId) {
  await updateTranscription(transaction, recordingId, {
    processedSec: 0,
    attemptCount: 0,
    leaseId: null,
    leaseExpiresAt: getDatabaseTime(),
  });
  await deleteCheckpoints(transaction, recordingId);
}
