import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openContext } from '../src/core/context.js';
import { loadSettings } from '../src/core/settings.js';
import { updateRecord } from '../src/repositories/records.js';
import { withAccountLock } from '../src/services/access.js';
import { purgeExpiredData } from '../src/services/purge.js';
import { signInMember } from './support/apiClient.js';
import { storeDraft } from './support/drafts.js';
import { createPhoto, hasStoredObject, sendVersion } from './support/files.js';
import { uploadRecording } from './support/recordings.js';
import { waitUntil } from './support/waitUntil.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

/** Creates a member with a project that has audio, a draft, a photo and a version. */
async function createProject() {
  const member = await signInMember(server);
  const { projectId, minutesId, recordingId } = await uploadRecording(member, [Buffer.alloc(100)]);
  await storeDraft(server, minutesId);
  const photo = await createPhoto(member, { projectId, minutesId });
  const { pdfKey } = await sendVersion(member, minutesId);
  return { member, projectId, minutesId, recordingId, objectIds: [recordingId, photo.key, pdfKey] };
}

async function backdateTimestamps(dayCount) {
  const columns = {
    projects: 'deletedAt',
    minutes: 'deletedAt',
    files: 'createdAt',
    transcriptions: 'draftedAt',
  };
  for (const [table, column] of Object.entries(columns)) {
    await server.runQuery(
      `update ${table} set "${column}" = "${column}" - make_interval(days => $1)`,
      [dayCount],
    );
  }
}

function waitForDueJobs() {
  const listDueJobs = () =>
    server.runQuery('select id from graphile_worker.jobs where run_at <= now()');
  return waitUntil(async () => (await listDueJobs()).length === 0);
}

/** Runs the purge job that the worker has scheduled. */
async function runScheduledPurge() {
  const job = await waitUntil(async () => {
    const jobs = await server.runQuery(
      "select id from graphile_worker.jobs where key = 'purgeExpiredData'",
    );
    return jobs[0];
  });
  await server.runQuery('select graphile_worker.reschedule_jobs($1, run_at => now())', [[job.id]]);
  await waitForDueJobs();
}

const listObjectExistence = ({ objectIds }) =>
  Promise.all(objectIds.map((id) => hasStoredObject(server, id)));

describe('the scheduled purge', () => {
  let expired;
  let recentlyDeleted;
  let withRetention;
  let untouched;

  beforeAll(async () => {
    [expired, recentlyDeleted, withRetention, untouched] = await Promise.all(
      Array.from({ length: 4 }, createProject),
    );
    await withRetention.member.patchRecord('company', COMPANY_ID, { audioRetentionDays: 30 });
    await expired.member.deleteRecord('project', expired.projectId);
    await backdateTimestamps(2);
    await recentlyDeleted.member.deleteRecord('project', recentlyDeleted.projectId);
    await backdateTimestamps(29);
    await runScheduledPurge();
  });

  test('erases the records of a project that was deleted 31 days ago', async () => {
    const { changes } = await expired.member.pullChanges();
    expect(changes.map(({ entityName }) => entityName)).toEqual(['company']);
  });

  test('emits a removal for the erased project', async () => {
    const { removals } = await expired.member.pullChanges();
    expect(removals).toContainEqual({ entityName: 'project', id: expired.projectId });
  });

  test("removes the erased project's audio, photos and PDFs", async () => {
    expect(await listObjectExistence(expired)).toEqual([false, false, false]);
  });

  test('lets a device with unsent work create the erased project again', async () => {
    await expired.member.createRecord('project', { id: expired.projectId });
    expect(await expired.member.listRecords('project')).toHaveLength(1);
  });

  test('keeps a project that was deleted 29 days ago', async () => {
    expect(await recentlyDeleted.member.listRecords('sentVersion')).toHaveLength(1);
    expect(await listObjectExistence(recentlyDeleted)).toEqual([true, true, true]);
  });

  test("erases audio and transcript after the company's retention period", async () => {
    expect(await withRetention.member.listRecords('transcriptSegment')).toEqual([]);
    expect(await listObjectExistence(withRetention)).toEqual([false, true, true]);
  });

  test('keeps audio where no retention period is set', async () => {
    expect(await listObjectExistence(untouched)).toEqual([true, true, true]);
  });
});

describe('deleting a recording', () => {
  let project;

  beforeAll(async () => {
    project = await createProject();
    const [segment] = await project.member.listRecords('transcriptSegment');
    await project.member.patchRecord(
      'transcriptSegment',
      segment.id,
      { text: 'Corrected' },
      { text: 'Outdated' },
    );
    await project.member.deleteRecord('recording', project.recordingId);
    await waitForDueJobs();
  });

  test('removes its audio', async () => {
    expect(await hasStoredObject(server, project.recordingId)).toBe(false);
  });

  test('erases its transcript, with the conflicts that quote it', async () => {
    const { removals } = await project.member.pullChanges();
    expect(removals.map(({ entityName }) => entityName)).toEqual([
      'conflict',
      ...Array(3).fill('transcriptSegment'),
    ]);
  });

  test('keeps the lines of the minutes', async () => {
    expect(await project.member.listRecords('decision')).toHaveLength(1);
  });

  test('cannot be undone', async () => {
    expect((await project.member.restoreRecord('recording', project.recordingId)).errorCode).toBe(
      'AUDIO_DELETED',
    );
  });
});

describe('minutes that were deleted 31 days ago', () => {
  let member;
  let objectIds;
  let agendaItemId;

  beforeAll(async () => {
    member = await signInMember(server);
    const { projectId, minutesId, recordingId } = await uploadRecording(member, [
      Buffer.alloc(100),
    ]);
    await storeDraft(server, minutesId);
    const [uncarriedItem] = await member.listRecords('openItem');
    await member.deleteRecord('openItem', uncarriedItem.id);
    agendaItemId = await member.createRecord('agendaItem', {
      minutesId,
      heading: 'Lift',
      body: 'Late',
    });
    await member.createRecord('openItem', { projectId, agendaItemId });
    const photo = await createPhoto(member, { projectId, minutesId });
    objectIds = [recordingId, photo.key];
    await member.deleteRecord('attachment', photo.id);
    await member.deleteRecord('minutes', minutesId);
    await backdateTimestamps(31);
    await runScheduledPurge();
  });

  test('lose their audio and photos', async () => {
    expect(await listObjectExistence({ objectIds })).toEqual([false, false]);
  });

  test.each(['decision', 'transcriptSegment'])('lose each %s', async (entityName) => {
    expect(await member.listRecords(entityName)).toEqual([]);
  });

  test('keep only the heading of a carried item', async () => {
    expect(await member.listRecords('agendaItem')).toMatchObject([
      { id: agendaItemId, heading: 'Lift', body: '' },
    ]);
  });
});

test('minutes that are restored during a purge keep their recording', async () => {
  const member = await signInMember(server);
  const { minutesId } = await uploadRecording(member, [Buffer.alloc(100)], { source: 'file' });
  await server.runQuery(`update minutes set "deletedAt" = '2000-01-01' where id = $1`, [minutesId]);
  const context = await openContext(loadSettings({ ...server.environment, LOG_LEVEL: 'silent' }));
  onTestFinished(context.close);
  const lockWaitQuery = `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  let runningPurge;
  await withAccountLock({ database: context.database, userId: member.userId }, async (account) => {
    runningPurge = purgeExpiredData(context);
    await waitUntil(async () => (await server.runQuery(lockWaitQuery)).length > 0);
    await updateRecord(account, 'minutes', minutesId, { deletedAt: null });
  });
  await runningPurge;

  expect(await member.listRecords('recording')).toHaveLength(1);
});
