import { convertToTimestamp } from '@chalkline/domain/localDateTime';
import { createNumberGenerator } from '@chalkline/domain/openItems';
import { createOpenItem } from './openItems.js';
import { deleteRecord } from './records.js';

// Items without a number become I1, I2 and so on, which shows their origin.
const NUMBER_PREFIX = 'I';

/** Returns the start of the day `date`, or `now` for a missing or future day. */
function getPastTimestamp(date, now) {
  const timestamp = date ? convertToTimestamp(`${date}T00:00`) : now;
  return timestamp < now ? timestamp : now;
}

/** Creates the `items` that were read from a spreadsheet, and returns their ids. */
export async function importOpenItems(transaction, { projectId, items }) {
  const storedItems = await transaction.getAll('SELECT number FROM openItems WHERE projectId = ?', [
    projectId,
  ]);
  const getNextNumber = createNumberGenerator(
    (itemCount) => NUMBER_PREFIX + itemCount,
    [...storedItems, ...items].map(({ number }) => number).filter(Boolean),
  );
  const now = new Date().toISOString();
  const openItemIds = [];
  for (const [order, { raisedOn, isDone, doneOn, ...fields }] of items.entries()) {
    const openItemId = await createOpenItem(transaction, {
      ...fields,
      projectId,
      order,
      number: fields.number ?? getNextNumber(),
      createdAt: getPastTimestamp(raisedOn, now),
      doneAt: isDone ? getPastTimestamp(doneOn, now) : null,
    });
    openItemIds.push(openItemId);
  }
  return openItemIds;
}

export async function revertItemImport(transaction, openItemIds) {
  for (const openItemId of openItemIds) await deleteRecord(transaction, 'openItem', openItemId);
}
