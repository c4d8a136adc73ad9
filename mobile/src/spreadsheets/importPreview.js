import { deriveId } from '@chalkline/domain/ids';
import { MAX_IMPORT_ROW_COUNT } from '@chalkline/domain/limits';
import { getComparisonKey } from '@chalkline/domain/openItems';
import { parseItemRows, splitAtHeader } from './itemRows.js';

const createKey = (...texts) => JSON.stringify(texts.map((text) => getComparisonKey(text ?? '')));

/** An id follows from its row, so a second import finds an item even after it was edited. */
function addItemIds(itemRows, projectId) {
  const rowCountsByKey = new Map();
  return itemRows.map((row) => {
    const { number, title, owner, location } = row.item;
    const key = number ? createKey(number, title) : createKey(title, owner, location);
    rowCountsByKey.set(key, (rowCountsByKey.get(key) ?? 0) + 1);
    const id = deriveId(projectId, 'import', key, rowCountsByKey.get(key));
    return { ...row, item: { ...row.item, id } };
  });
}

function addNumberWarnings(itemRows, storedItems) {
  const usedKeys = new Set(storedItems.map(({ number }) => createKey(number)));
  return itemRows.map((row) => {
    const { number } = row.item;
    const isUsed = number && usedKeys.has(createKey(number));
    usedKeys.add(createKey(number));
    if (!isUsed) return row;
    return { ...row, warnings: [...row.warnings, { code: 'duplicateNumber', value: number }] };
  });
}

function findMappingProblem({ dataRows }, { columns }) {
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) return 'tooManyRows';
  if (dataRows.length === 0) return 'noRows';
  return Number.isInteger(columns.title) ? null : 'noTitleColumn';
}

/**
 * Sorts the rows that `mapping` selects into `newRows`, `unreadableRows` and a `knownRowCount` that
 * the project's `storedItems` hold already. With a `problem`, no row is read.
 */
export function buildImportPreview({ sheets, mapping, projectId, storedItems }) {
  const table = splitAtHeader(sheets[mapping.sheetIndex].rows, mapping.headerRowNumber);
  const problem = findMappingProblem(table, mapping);
  if (problem) return { problem, newRows: [], unreadableRows: [], knownRowCount: 0 };

  const { itemRows, ambiguousCell } = parseItemRows(table, mapping);
  const readableRows = itemRows.filter(({ error }) => !error);
  const storedIds = new Set(storedItems.map(({ id }) => id));
  const storedKeys = new Set(
    storedItems.map(({ number, displayTitle }) => createKey(number, displayTitle)),
  );
  const newRows = addItemIds(readableRows, projectId).filter(
    ({ item }) => !storedIds.has(item.id) && !storedKeys.has(createKey(item.number, item.title)),
  );
  return {
    problem: null,
    ambiguousCell,
    newRows: addNumberWarnings(newRows, storedItems),
    unreadableRows: itemRows.filter(({ error }) => error),
    knownRowCount: readableRows.length - newRows.length,
  };
}
