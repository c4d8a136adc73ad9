import { ENTITIES, getAllFields } from '@chalkline/domain/entities';
import { PURGE_AFTER_DAYS } from '@chalkline/domain/limits';
import { deleteUnreferencedFiles } from '../repositories/files.js';
import { deleteExhaustedJobs, enqueueJob } from '../repositories/jobs.js';
import { listExpiredProjects } from '../repositories/projects.js';
import { eraseRecords, findRecord, listRecords } from '../repositories/records.js';
import { allowVersionPurge } from '../repositories/sentVersions.js';
import { listExpiredTranscriptions } from '../repositories/transcriptions.js';
import { withOwnerLock } from './access.js';
import { enqueueFileRemoval } from './files.js';
import { enqueueAudioRemoval } from './recordings.js';
import { deleteRecord } from './records.js';
import { purgeSignInCodes } from './signInCodes.js';

const PURGE_AFTER_SEC = PURGE_AFTER_DAYS * 24 * 60 * 60;
const PURGE_INTERVAL_SEC = 60 * 60;

/** Erases children first, so that devices get a removal for each record, wherever they hold it. */
async function eraseWithDescendants(account, entityName, ids) {
  if (ids.length === 0) return;
  for (const child of Object.values(ENTITIES)) {
    for (const [fieldName, field] of Object.entries(getAllFields(child))) {
      if (!field.isParent || field.entityName !== entityName) continue;
      const children = await listRecords(account, child.name, { [fieldName]: ids });
      const childIds = children.map(({ id }) => id);
      await eraseWithDescendants(account, child.name, childIds);
    }
  }
  if (entityName === 'recording') {
    for (const id of ids) await enqueueAudioRemoval(account.database, id);
  }
  await eraseRecords(account, entityName, ids);
}

async function purgeProjects({ database }) {
  for (const { id, deletedAt } of await listExpiredProjects(database, PURGE_AFTER_SEC)) {
    await withOwnerLock(database, 'project', id, async (account) => {
      const wasRestored = (await findRecord(account, 'project', id))?.deletedAt !== deletedAt;
      if (wasRestored) return;
      await allowVersionPurge(account.database);
      await eraseWithDescendants(account, 'project', [id]);
    });
  }
}

async function purgeRecordings({ database }) {
  for (const { recordingId } of await listExpiredTranscriptions(database, PURGE_AFTER_SEC)) {
    await withOwnerLock(database, 'recording', recordingId, (account) =>
      deleteRecord(account, ENTITIES.recording, recordingId),
    );
  }
}

function purgeFiles({ database }) {
  return database.transaction().execute(async (transaction) => {
    for (const { key } of await deleteUnreferencedFiles(transaction, PURGE_AFTER_SEC)) {
      await enqueueFileRemoval(transaction, key);
    }
  });
}

export async function purgeExpiredData(context) {
  await purgeProjects(context);
  await purgeRecordings(context);
  await purgeFiles(context);
  await purgeSignInCodes(context);
  await deleteExhaustedJobs(context.database);
}

/** Schedules the next purge, unless one is scheduled. */
export function schedulePurge({ database }) {
  return enqueueJob(database, 'purgeExpiredData', {}, { delaySec: PURGE_INTERVAL_SEC });
}
