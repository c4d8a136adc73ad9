import { getComparisonKey } from '@chalkline/domain/openItems';
import { getNaturalSortKey, normalizeSearchText } from '@chalkline/domain/searchText';
import { addDisplayTexts } from './itemTexts.js';

// Each batch is one transaction, so a first sync does not block a recording's writes.
const BATCH_SIZE = 500;
const SELECT_BATCH_IDS = `SELECT openItemId FROM staleOpenItems ORDER BY rowid LIMIT ${BATCH_SIZE}`;

function buildIndexRow(openItem) {
  const { id, projectId, number, displayTitle, ownerName, firm, location } = openItem;
  return {
    projectId,
    numberKey: getNaturalSortKey(number),
    openItemId: id,
    isDone: openItem.doneAt ? 1 : 0,
    dueDate: openItem.dueDate,
    ownerKey: ownerName && getComparisonKey(ownerName),
    firmKey: firm && getComparisonKey(firm),
    ownerName,
    firm,
    searchText: normalizeSearchText([number, displayTitle, ownerName, firm, location].join(' ')),
    displayTitle,
  };
}

async function refreshBatch(transaction) {
  const openItems = await transaction.getAll(
    `SELECT id, projectId, minutesId, number, title, owner, location, dueDate, doneAt
     FROM openItems WHERE deletedAt IS NULL AND id IN (${SELECT_BATCH_IDS})`,
  );
  await transaction.run(`DELETE FROM openItemIndex WHERE openItemId IN (${SELECT_BATCH_IDS})`);
  await transaction.run(`DELETE FROM staleOpenItems WHERE openItemId IN (${SELECT_BATCH_IDS})`);
  if (openItems.length === 0) return;

  const rows = (await addDisplayTexts(transaction, openItems)).map(buildIndexRow);
  const columnNames = Object.keys(rows[0]);
  const placeholders = `(${columnNames.map(() => '?').join()})`;
  await transaction.run(
    `INSERT INTO openItemIndex (${columnNames.join()}) VALUES ${rows.map(() => placeholders).join()}`,
    rows.flatMap((row) => Object.values(row)),
  );
}

/** Rebuilds the stale rows of openItemIndex. It writes, so `database` cannot be a transaction. */
export async function refreshOpenItemIndex(database) {
  while (await database.getFirst('SELECT 1 FROM staleOpenItems LIMIT 1')) {
    await database.runTransaction(refreshBatch);
  }
}
