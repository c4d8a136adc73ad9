import { ENTITIES } from '@chalkline/domain/entities';
import { getLatestSequence, listChanges } from '../repositories/changes.js';
import { listRecords } from '../repositories/records.js';

// A pull is a pass over the entities, parents first, for the changes after `since`. Between passes
// the cursor is "since". Within one it is "since.until.entityName.afterSequence", where `until`
// is the latest sequence number at the start of the pass, and becomes the next `since`.
export const CURSOR_PATTERN = /^\d{1,15}(\.\d{1,15}\.[a-zA-Z]+\.\d{1,15})?$/;

const ENTITY_NAMES = Object.keys(ENTITIES);
const PAGE_SIZE = 2000;
// Large records count as several, which bounds the size of a response.
const RECORD_WEIGHTS = { sentVersion: 50, signature: 10 };

function parseCursor(cursor, latestSequence) {
  const [since, until, entityName, afterSequence] = cursor.split('.');
  // A cursor from the future means that the server was restored from a backup.
  if (Number(until ?? since) > latestSequence) return parseCursor('0', latestSequence);
  return {
    since: Number(since),
    until: Number(until ?? latestSequence),
    entityNames: ENTITY_NAMES.slice(Math.max(ENTITY_NAMES.indexOf(entityName), 0)),
    afterSequence: Number(afterSequence ?? since),
  };
}

function takePage(changes) {
  let totalWeight = 0;
  for (const [index, { entityName }] of changes.entries()) {
    totalWeight += RECORD_WEIGHTS[entityName] ?? 1;
    if (totalWeight >= PAGE_SIZE) return { page: changes.slice(0, index + 1), isFull: true };
  }
  return { page: changes, isFull: false };
}

async function loadRecords(account, page) {
  const changes = [];
  const removals = [];
  for (const entityName of new Set(page.map((change) => change.entityName))) {
    const ids = page
      .filter((change) => change.entityName === entityName)
      .map(({ recordId }) => recordId);
    const records = await listRecords(account, entityName, { id: ids });
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const id of ids) {
      if (recordsById.has(id)) changes.push({ entityName, record: recordsById.get(id) });
      else removals.push({ entityName, id });
    }
  }
  return { changes, removals };
}

async function readPage(account, cursor) {
  const latestSequence = await getLatestSequence(account);
  const position = parseCursor(cursor, latestSequence);
  const { since, until } = position;
  const { page, isFull } = takePage(await listChanges(account, { ...position, limit: PAGE_SIZE }));
  const records = await loadRecords(account, page);
  if (!isFull) return { ...records, cursor: String(until), hasMore: latestSequence > until };
  const { entityName, sequence } = page.at(-1);
  return { ...records, cursor: [since, until, entityName, sequence].join('.'), hasMore: true };
}

export async function getChanges(account, cursor = '0') {
  // Most polls find nothing new, and one query tells.
  if (cursor === String(await getLatestSequence(account))) {
    return { changes: [], removals: [], cursor, hasMore: false };
  }
  return account.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => readPage({ ...account, database: transaction }, cursor));
}
