import { AppError } from '@chalkline/domain/errors';
import { findRecord, updateRecord } from '../repositories/records.js';
import { getLatestSentRevision } from '../repositories/sentVersions.js';

const PRINTED_ENTITY_NAMES = [
  'minutes',
  'attendee',
  'speaker',
  'agendaItem',
  'decision',
  'openItem',
  'openItemEntry',
  'attachment',
  'sectionValue',
];

export function getMinutesId(entity, record) {
  return entity.name === 'minutes' ? record.id : (record.minutesId ?? null);
}

/** Sets `status`, and clears each field that describes a status unless `fields` gives it. */
export function setMinutesStatus(account, minutesId, status, fields = {}) {
  return updateRecord(account, 'minutes', minutesId, {
    status,
    statusReason: null,
    missingCreditMinutes: null,
    processingStep: null,
    progress: null,
    remainingSec: null,
    ...fields,
  });
}

/** The first edit to a `record` of sent minutes starts their next revision. */
export async function incrementRevision(account, entity, record) {
  const minutesId = getMinutesId(entity, record);
  if (!minutesId || !PRINTED_ENTITY_NAMES.includes(entity.name)) return;
  const sentRevision = await getLatestSentRevision(account.database, minutesId);
  if (sentRevision === 0) return;
  const minutes = await findRecord(account, 'minutes', minutesId);
  if (minutes.revision > sentRevision) return;
  await updateRecord(account, 'minutes', minutesId, { revision: sentRevision + 1 });
}

export async function assertNoVersions(account, minutes) {
  if ((await getLatestSentRevision(account.database, minutes.id)) > 0) {
    throw new AppError('MINUTES_HAVE_VERSIONS', `minutes (${minutes.id}) have a sent version`);
  }
}
