import { convertToTimestamp } from '@chalkline/domain/localDateTime';
import { createNumberGenerator } from '@chalkline/domain/openItems';
import { createOpenItem } from './openItems.js';
import { importPeople } from './people.js';
import { deleteRecord, listRecords } from './records.js';

// Items without a number become I1, I2 and so on, which shows their origin.
const NUMBER_PREFIX = 'I';

/** Returns the start of the day `date`, or `now` for a missing or future day. */
function getPastTimestamp(date, now) {
  const timestamp = date ? convertToTimestamp(`${date}T00:00`) : now;
  return timestamp < now ? timestamp : now;
}

/** An item belongs to a firm through the project's people. Returns the ids of the new ones. */
async function addOwnersToPeople(transaction, { projectId, items }) {
  const listPersonIds = async () =>
    (await listRecords(transaction, 'person', { projectId })).map(({ id }) => id);
  const previousIds = await listPersonIds();
  const contactsByKey = new Map(
    items
      .filter(({ firm }) => firm)
      .map(({ owner, firm }) => [`${owner}/${firm}`, { name: owner, firm }]),
  );
  await importPeople(transaction, { projectId, contacts: [...contactsByKey.values()] });
  return (await listPersonIds()).filter((id) => !previousIds.includes(id));
}

/** Creates the `items` of a spreadsheet. Returns the argument for `revertItemImport`. */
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
  for (const [order, { firm, raisedOn, isDone, doneOn, ...fields }] of items.entries()) {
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
  return { openItemIds, personIds: await addOwnersToPeople(transaction, { projectId, items }) };
}

export async function revertItemImport(transaction, { openItemIds, personIds }) {
  for (const personId of personIds) await deleteRecord(transaction, 'person', personId);
  for (const openItemId of openItemIds) await deleteRecord(transaction, 'openItem', openItemId);
}
