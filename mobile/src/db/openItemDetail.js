import { createRaisedEntry, getFirstDueDate } from '@chalkline/domain/itemHistory';
import { isDraftItem } from './itemChangeContext.js';
import { listItemEntries } from './itemEntries.js';
import { addDisplayTexts, resolvePreviousOwners } from './itemTexts.js';
import { getRecord, listRecords } from './records.js';

/** Groups `entries` into one event for each meeting, and one for each change between meetings. */
function groupIntoEvents(entries, liveMinutes) {
  const eventsByKey = new Map();
  for (const entry of entries) {
    const minutes = liveMinutes.find(({ id }) => id === entry.minutesId) ?? null;
    // Deleted minutes no longer list the item, but a move or completion made in them stays in force.
    if (!minutes && entry.kind === 'carried') continue;
    const key = minutes?.id ?? entry.id;
    if (!eventsByKey.has(key)) {
      eventsByKey.set(key, { key, minutes, createdAt: entry.createdAt, entries: [] });
    }
    eventsByKey.get(key).entries.push(entry);
  }
  return [...eventsByKey.values()];
}

/** Returns an item with its project, first due date and `events`, or null if it was deleted. */
export async function getOpenItemDetail(reader, openItemId) {
  const record = await getRecord(reader, 'openItem', openItemId);
  const project = record && (await getRecord(reader, 'project', record.projectId));
  if (!project || project.deletedAt || record.deletedAt) return null;

  const [openItem] = await addDisplayTexts(reader, [record]);
  const storedEntries = await listItemEntries(reader, openItemId);
  const entries = await resolvePreviousOwners(reader, openItem, storedEntries);
  const raisedEntry = createRaisedEntry(openItem, entries);
  const liveMinutes = await listRecords(reader, 'minutes', { projectId: project.id });
  const isDraft = await isDraftItem(reader, openItem, entries);
  return {
    ...openItem,
    // A new photo joins the raising minutes only while the item is a draft.
    draftMinutesId: isDraft ? openItem.minutesId : null,
    projectName: project.name,
    firstDueDate: getFirstDueDate(entries, openItem.dueDate),
    events: groupIntoEvents([raisedEntry, ...entries], liveMinutes),
  };
}
