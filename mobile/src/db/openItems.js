import {
  createNumberGenerator,
  getComparisonKey,
  suggestItemNumber,
} from '@chalkline/domain/openItems';
import { MAIN_SERIES_TYPE } from '@chalkline/domain/series';
import { carryOpenItems } from './carriedItems.js';
import { createRecord, getRecord } from './records.js';
import { getNextSequenceNumber, listLaterDrafts } from './series.js';

/**
 * Suggests "07.03" for an item of meeting 7, and "07.S1" for one added on site after it. The
 * latter cannot collide with the numbers that the server gives while it processes that meeting.
 */
export async function getNextItemNumber(reader, { projectId, minutesId }) {
  const rows = await reader.getAll('SELECT number FROM openItems WHERE projectId = ?', [projectId]);
  const usedNumbers = rows.map(({ number }) => number);
  if (minutesId) {
    const { sequenceNumber } = await getRecord(reader, 'minutes', minutesId);
    return suggestItemNumber(sequenceNumber, usedNumbers);
  }
  const project = await getRecord(reader, 'project', projectId);
  const nextNumber = await getNextSequenceNumber(reader, project, MAIN_SERIES_TYPE);
  const prefix = nextNumber > 1 ? `${String(nextNumber - 1).padStart(2, '0')}.S` : 'S';
  const getNextNumber = createNumberGenerator((itemCount) => prefix + itemCount, usedNumbers);
  return getNextNumber();
}

/** Lists the comparison key of each live item's number in `projectId`, duplicates included. */
export async function listNumberKeys(reader, projectId) {
  const rows = await reader.getAll(
    'SELECT number FROM openItems WHERE projectId = ? AND deletedAt IS NULL',
    [projectId],
  );
  return rows.map(({ number }) => getComparisonKey(number));
}

async function getNextItemOrder(reader, minutesId) {
  const sql = 'SELECT MAX("order") + 1 AS nextOrder FROM openItems WHERE minutesId = ?';
  return (await reader.getFirst(sql, [minutesId])).nextOrder ?? 0;
}

/** Creates an item, and returns its id. `number`, `order` and `createdAt` have defaults. */
export async function createOpenItem(transaction, { projectId, minutesId = null, ...fields }) {
  const minutes = minutesId && (await getRecord(transaction, 'minutes', minutesId));
  const raisedAt = fields.createdAt ?? minutes?.heldAt ?? new Date().toISOString();
  const openItemId = await createRecord(transaction, 'openItem', {
    ...fields,
    projectId,
    minutesId,
    number: fields.number || (await getNextItemNumber(transaction, { projectId, minutesId })),
    order: fields.order ?? (await getNextItemOrder(transaction, minutesId)),
    createdAt: fields.doneAt && fields.doneAt < raisedAt ? fields.doneAt : raisedAt,
  });
  // Later minutes may exist already: prepared ahead, or started before these were checked.
  const origin = minutes ?? { projectId, type: MAIN_SERIES_TYPE, heldAt: new Date().toISOString() };
  for (const laterMinutes of await listLaterDrafts(transaction, origin)) {
    await carryOpenItems(transaction, laterMinutes);
  }
  return openItemId;
}
