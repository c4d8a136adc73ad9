import { randomUUID } from 'node:crypto';
import { MAX_BODY_LENGTH } from '@chalkline/domain/limits';
import { getComparisonKey } from '@chalkline/domain/openItems';
import { listLiveRecords } from '../repositories/records.js';
import { appendLines } from './draftLines.js';
import { addGeneratedFields } from './generatedRecords.js';

function joinContent(item, addedItem) {
  return {
    body: [item.body, addedItem.body].filter(Boolean).join('\n'),
    segmentIds: [...item.segmentIds, ...addedItem.segmentIds],
  };
}

function canJoin(item, addedItem) {
  return (
    getComparisonKey(item.heading) === getComparisonKey(addedItem.heading) &&
    joinContent(item, addedItem).body.length <= MAX_BODY_LENGTH
  );
}

/**
 * Stores generated agenda items, and returns the id that each one is stored under. One with the heading
 * of an existing item is appended to that item's text.
 */
export async function storeAgendaItems(target, generatedItems) {
  const { account, recordingId, minutes } = target;
  const storedItems = await listLiveRecords(account, 'agendaItem', { minutesId: minutes.id });
  const items = [...storedItems];
  const agendaItemIds = [];
  for (const generatedItem of generatedItems) {
    const itemIndex = items.findIndex((item) => canJoin(item, generatedItem));
    if (itemIndex === -1) {
      const id = randomUUID();
      items.push({ ...generatedItem, id });
      agendaItemIds.push(id);
    } else {
      items[itemIndex] = { ...items[itemIndex], ...joinContent(items[itemIndex], generatedItem) };
      agendaItemIds.push(items[itemIndex].id);
    }
  }

  for (const [itemIndex, storedItem] of storedItems.entries()) {
    if (items[itemIndex] === storedItem) continue;
    const { body, segmentIds } = items[itemIndex];
    await addGeneratedFields(account, recordingId, 'agendaItem', storedItem, { body, segmentIds });
  }
  await appendLines(target, 'agendaItem', items.slice(storedItems.length));
  return agendaItemIds;
}
