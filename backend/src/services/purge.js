import { ENTITIES, getAllFields } from '@chalkline/domain/entities';
import { PURGE_AFTER_DAYS } from '@chalkline/domain/limits';
import { deleteUnreferencedFiles } from '../repositories/files.js';
import { deleteExhaustedJobs, enqueueJob, unlockStaleJobs } from '../repositories/jobs.js';
import { listExpiredMinutes } from '../repositories/minutes.js';
import { listExpiredProjects } from '../repositories/projects.js';
import {
  eraseRecords,
  findRecord,
  listLiveRecords,
  listRecords,
  updateRecord,
} from '../repositories/records.js';
import { allowVersionPurge } from '../repositories/sentVersions.js';
import {
  findExpiredTranscription,
  listExpiredTranscriptions,
} from '../repositories/transcriptions.js';
import { withOwnerLock } from './access.js';
import { enqueueFileRemoval } from './files.js';
import { enqueueAudioRemoval } from './recordings.js';
import { deleteRecord } from './records.js';
import { purgeSignInCodes } from './signInCodes.js';

const PURGE_AFTER_SEC = PURGE_AFTER_DAYS * 24 * 60 * 60;
const PURGE_INTERVAL_SEC = 60 * 60;
const REMOVAL_TIMEOUT_SEC = 2 * 60;
// The transcript is erased with the recording.
const MINUTES_CONTENT_ENTITY_NAMES = [
  'attendee',
  'speaker',
  'marker',
  'agendaItem',
  'decision',
  'openItem',
  'suggestion',
  'attachment',
  'sectionValue',
  'signature',
  'conflict',
];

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

/** Calls `eraseRecord(account, id)` for each of `tombstones` that was not restored meanwhile. */
async function purgeTombstones(database, entityName, tombstones, eraseRecord) {
  for (const { id, deletedAt } of tombstones) {
    await withOwnerLock(database, entityName, id, async (account) => {
      const record = await findRecord(account, entityName, id);
      if (record?.deletedAt === deletedAt) await eraseRecord(account, id);
    });
  }
}

async function purgeProjects({ database }) {
  const projects = await listExpiredProjects(database, PURGE_AFTER_SEC);
  await purgeTombstones(database, 'project', projects, async (account, id) => {
    await allowVersionPurge(account.database);
    await eraseWithDescendants(account, 'project', [id]);
  });
}

/** Keeps the open items and photos that are not deleted, and the headings that those items use. */
async function eraseMinutesContent(account, minutesId) {
  async function isInUse(entityName, { id, deletedAt }) {
    if (['openItem', 'attachment'].includes(entityName)) return !deletedAt;
    if (entityName !== 'agendaItem') return false;
    return (await listLiveRecords(account, 'openItem', { agendaItemId: id })).length > 0;
  }

  for (const entityName of MINUTES_CONTENT_ENTITY_NAMES) {
    const unusedIds = [];
    for (const record of await listRecords(account, entityName, { minutesId })) {
      if (!(await isInUse(entityName, record))) unusedIds.push(record.id);
    }
    await eraseWithDescendants(account, entityName, unusedIds);
  }
  for (const { id } of await listRecords(account, 'agendaItem', { minutesId })) {
    await updateRecord(account, 'agendaItem', id, { body: '', segmentIds: [] });
  }
  await updateRecord(account, 'minutes', minutesId, { purgedAt: new Date().toISOString() });
}

async function purgeMinutes({ database }) {
  const expiredMinutes = await listExpiredMinutes(database, PURGE_AFTER_SEC);
  await purgeTombstones(database, 'minutes', expiredMinutes, eraseMinutesContent);
}

async function purgeRecordings({ database }) {
  for (const { recordingId } of await listExpiredTranscriptions(database, PURGE_AFTER_SEC)) {
    await withOwnerLock(database, 'recording', recordingId, async (account) => {
      // The user may have restored the minutes or extended the retention period since the listing.
      if (await findExpiredTranscription(account.database, recordingId, PURGE_AFTER_SEC)) {
        await deleteRecord(account, ENTITIES.recording, recordingId);
      }
    });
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
  await purgeMinutes(context);
  await purgeFiles(context);
  await purgeSignInCodes(context);
  await deleteExhaustedJobs(context.database);
}

/** Schedules the next purge, unless one is scheduled. */
export function schedulePurge({ database }) {
  return enqueueJob(database, 'purgeExpiredData', {}, { delaySec: PURGE_INTERVAL_SEC });
}

/** The queue would keep a killed worker's removals locked for hours. Running one twice is safe. */
export function unlockAbandonedRemovals({ database }) {
  return unlockStaleJobs(database, ['removeAudio', 'removeFile'], REMOVAL_TIMEOUT_SEC);
}
