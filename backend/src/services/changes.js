import { ENTITIES } from '@chalkline/domain/entities';
import { getLatestSequence, listChanges } from '../repositories/changes.js';
import { listRecords, listRecordSizes } from '../repositories/records.js';

// A pull is a pass over the entities, parents first, for the changes after `since`. Between passes
// the cursor is "since". Within one it is "since.until.entityName.afterSequence", where `until`
// is the latest sequence number at the start of the pass, and becomes the next `since`.
export const CURSOR_PATTERN = /^\d{1,15}(\.\d{1,15}\.[a-zA-Z]+\.\d{1,15})?$/;

const ENTITY_NAMES = Object.keys(ENTITIES);
const PAGE_SIZE = 2000;
const MAX_PAGE_BYTES = 4 * 1024 * 1024;
// Records that are usually large weigh more, so that few are measured and then excluded.
const RECORD_WEIGHTS = { sentVersion: 50, signature: 10 };

function parseCursor(cursor, latestSequence) {
  const [since, until, entityName, afterSequence] = cursor.split('.');
  return {
    since: Number(since),
    until: Number(until ?? latestSequence),
    entityNames: ENTITY_NAMES.slice(Math.max(ENTITY_NAMES.indexOf(entityName), 0)),
    afterSequence: Number(afterSequence ?? since),
  };
}

/** Returns the first of `changes`, up to the one with which their total cost reaches `limit`. */
function takeChanges(changes, limit, getCost) {
  let totalCost = 0;
  for (const [index, change] of changes.entries()) {
    totalCost += getCost(change);
    if (totalCost >= limit) return changes.slice(0, index + 1);
  }
  return changes;
}

function groupIdsByEntity(changes) {
  const idsByEntity = new Map(changes.map(({ entityName }) => [entityName, []]));
  for (const { entityName, recordId } of changes) idsByEntity.get(entityName).push(recordId);
  return idsByEntity;
}

/** Measures records before loading them, so that no account's data can exhaust the memory. */
async function takePage(account, changes) {
  const getWeight = ({ entityName }) => RECORD_WEIGHTS[entityName] ?? 1;
  const candidates = takeChanges(changes, PAGE_SIZE, getWeight);
  const sizesById = new Map();
  for (const [entityName, ids] of groupIdsByEntity(candidates)) {
    // A single record of an entity adds at most the size of one request body.
    if (ids.length === 1) continue;
    for (const { id, sizeBytes } of await listRecordSizes(account.database, entityName, ids)) {
      sizesById.set(id, sizeBytes + (sizesById.get(id) ?? 0));
    }
  }
  return takeChanges(candidates, MAX_PAGE_BYTES, ({ recordId }) => sizesById.get(recordId) ?? 0);
}

async function loadRecords(account, page) {
  const changes = [];
  const removals = [];
  for (const [entityName, ids] of groupIdsByEntity(page)) {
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
  const changes = await listChanges(account, { ...position, limit: PAGE_SIZE });
  const page = await takePage(account, changes);
  const isFull = changes.length === PAGE_SIZE || page.length < changes.length;
  const records = await loadRecords(account, page);
  if (!isFull) return { ...records, cursor: String(until), hasMore: latestSequence > until };
  const { entityName, sequence } = page.at(-1);
  return { ...records, cursor: [since, until, entityName, sequence].join('.'), hasMore: true };
}

export async function getChanges(account, cursor = '0') {
  // Fast path: most polls have no changes, which one query detects.
  if (cursor === String(await getLatestSequence(account))) {
    return { changes: [], removals: [], cursor, hasMore: false };
  }
  return account.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => readPage({ ...account, database: transaction }, cursor));
}
