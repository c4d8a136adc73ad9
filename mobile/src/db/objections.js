import { AppError } from '@chalkline/domain/errors';
import { isRecurringType } from '@chalkline/domain/series';
import { createRecord, getRecord, updateRecord } from './records.js';
import { listLaterDrafts } from './series.js';
import { findLatestVersion } from './versions.js';

/** Records an objection to the last version of `minutesId`. The next unsent minutes report it. */
export async function createObjection(transaction, { minutesId, ...fields }) {
  const version = await findLatestVersion(transaction, minutesId);
  if (!version) throw new AppError('NOT_FOUND', `minutesId (${minutesId}) has no sent version`);
  const minutes = await getRecord(transaction, 'minutes', minutesId);
  const [nextMinutes] = isRecurringType(minutes.type)
    ? await listLaterDrafts(transaction, minutes)
    : [];
  return createRecord(transaction, 'objection', {
    ...fields,
    minutesId,
    sentVersionId: version.id,
    reportedInMinutesId: nextMinutes?.id,
  });
}

/** Makes `minutes` open with the objections of their series that no live minutes report. */
export async function assignUnreportedObjections(transaction, { id, projectId, type, heldAt }) {
  const objections = await transaction.getAll(
    `SELECT objections.id FROM objections JOIN minutes ON minutes.id = minutesId
     WHERE objections.deletedAt IS NULL AND projectId = ? AND type = ? AND heldAt <= ?
       AND NOT EXISTS (SELECT 1 FROM minutes AS reporting
         WHERE reporting.id = reportedInMinutesId AND reporting.deletedAt IS NULL)`,
    [projectId, type, heldAt],
  );
  for (const objection of objections) {
    await updateRecord(transaction, 'objection', objection.id, { reportedInMinutesId: id });
  }
}
