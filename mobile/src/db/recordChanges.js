import { deleteRecord, getRecord, restoreRecord, updateRecord } from './records.js';

// A change is `{ operation: 'update' | 'delete' | 'restore', entityName, id, fields }`.

export const describeUpdate = (entityName, id, fields) => ({
  operation: 'update',
  entityName,
  id,
  fields,
});
export const describeDelete = (entityName, id) => ({ operation: 'delete', entityName, id });

async function applyChange(transaction, change) {
  const { operation, entityName, id, fields } = change;
  if (operation === 'delete') {
    await deleteRecord(transaction, entityName, id);
    return { ...change, operation: 'restore' };
  }
  if (operation === 'restore') {
    await restoreRecord(transaction, entityName, id);
    return { ...change, operation: 'delete' };
  }
  const record = await getRecord(transaction, entityName, id);
  await updateRecord(transaction, entityName, id, fields);
  const previousEntries = Object.keys(fields).map((name) => [name, record[name]]);
  return { ...change, fields: Object.fromEntries(previousEntries) };
}

/** Applies `changes` in order, and returns the changes that undo them. */
export async function applyChanges(transaction, changes) {
  const undoChanges = [];
  for (const change of changes) undoChanges.unshift(await applyChange(transaction, change));
  return undoChanges;
}

/** Sorts the records as `ids` lists them. It reuses their sort keys, so a swap changes two. */
export async function reorderRecords(transaction, { entityName, ids }) {
  const orders = [];
  for (const id of ids) orders.push((await getRecord(transaction, entityName, id)).order);
  orders.sort((first, second) => first - second);

  let order = -Infinity;
  for (const [index, id] of ids.entries()) {
    order = orders[index] > order ? orders[index] : order + 1;
    await updateRecord(transaction, entityName, id, { order });
  }
}

/** Returns the sort key that follows those of `records`. */
export function getNextOrder(records) {
  return records.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}
