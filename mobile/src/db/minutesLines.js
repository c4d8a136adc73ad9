import { deriveId } from '@chalkline/domain/ids';
import { MAX_LINE_LENGTH } from '@chalkline/domain/limits';
import { removeRaisedItem } from './itemRemoval.js';
import { createOpenItem } from './openItems.js';
import { applyChanges, describeDelete, describeUpdate, getNextOrder } from './recordChanges.js';
import { createRecord, getRecord, listRecords } from './records.js';
import { mapSegmentsToAgendaItems } from './transcript.js';

// A line is an agenda item, a decision or an open item.

/** Appends a line to the minutes, and returns its id. */
export async function createLine(transaction, { entityName, minutesId, ...fields }) {
  if (entityName === 'openItem') {
    const { projectId } = await getRecord(transaction, 'minutes', minutesId);
    return createOpenItem(transaction, { ...fields, projectId, minutesId });
  }
  const order = getNextOrder(await listRecords(transaction, entityName, { minutesId }));
  return createRecord(transaction, entityName, { ...fields, minutesId, order });
}

/** Creates a decision or an open item that reads `text`, and returns the change that undoes it. */
async function createLineWithText(transaction, entityName, { text, ...fields }) {
  const textFieldName = entityName === 'openItem' ? 'title' : 'text';
  const line = { ...fields, entityName, [textFieldName]: text.slice(0, MAX_LINE_LENGTH) };
  return describeDelete(entityName, await createLine(transaction, line));
}

// Each of the following functions returns the changes that undo it.

/** Turns a decision into an open item, or an open item into a decision. */
export async function convertLine(transaction, { entityName, id }) {
  const { minutesId, agendaItemId, segmentIds, text, title } = await getRecord(
    transaction,
    entityName,
    id,
  );
  const targetEntityName = entityName === 'decision' ? 'openItem' : 'decision';
  const content = { minutesId, agendaItemId, segmentIds, text: text ?? title };
  const undoCreation = await createLineWithText(transaction, targetEntityName, content);

  if (entityName === 'decision') {
    return [...(await applyChanges(transaction, [describeDelete(entityName, id)])), undoCreation];
  }

  const undoRemoval = await removeRaisedItem(transaction, id);
  // A decision has no photos of its own, so those of a deleted item go to its agenda item.
  const { deletedAt } = await getRecord(transaction, 'openItem', id);
  const photos = deletedAt ? await listRecords(transaction, 'attachment', { openItemId: id }) : [];
  const link = { openItemId: null, minutesId, agendaItemId };
  const undoLinks = await applyChanges(
    transaction,
    photos.map((photo) => describeUpdate('attachment', photo.id, link)),
  );
  return [...undoRemoval, ...undoLinks, undoCreation];
}

export async function acceptSuggestion(transaction, suggestionId) {
  const suggestion = await getRecord(transaction, 'suggestion', suggestionId);
  const { kind, minutesId, agendaItemId, segmentIds, text, owner, dueDate, duePhrase } = suggestion;
  // With a derived id, a double tap or a second device makes no second line.
  const id = deriveId(suggestionId, kind);
  const number = (await getRecord(transaction, 'openItem', id))?.number;
  const itemFields = kind === 'openItem' ? { number, owner, dueDate, duePhrase } : {};
  const content = { id, minutesId, agendaItemId, segmentIds, text, ...itemFields };
  const undoCreation = await createLineWithText(transaction, kind, content);
  const acceptance = describeUpdate('suggestion', suggestionId, { state: 'accepted' });
  return [...(await applyChanges(transaction, [acceptance])), undoCreation];
}

/** The new line cites the segment, and is placed under the agenda item that was being discussed. */
export async function createLineFromSegment(transaction, { entityName, segmentId }) {
  const { minutesId, text } = await getRecord(transaction, 'transcriptSegment', segmentId);
  const agendaItems = await listRecords(transaction, 'agendaItem', { minutesId });
  const agendaItemIds = await mapSegmentsToAgendaItems(transaction, minutesId, agendaItems);
  const content = {
    minutesId,
    agendaItemId: agendaItemIds.get(segmentId),
    segmentIds: [segmentId],
    text,
  };
  return [await createLineWithText(transaction, entityName, content)];
}
