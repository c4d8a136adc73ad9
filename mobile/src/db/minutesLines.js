import { deriveId } from '@chalkline/domain/ids';
import { MAX_LINE_LENGTH } from '@chalkline/domain/limits';
import { createOpenItem } from './openItems.js';
import { applyChanges, describeDelete, describeUpdate, getNextOrder } from './recordChanges.js';
import { createRecord, getRecord, listRecords } from './records.js';
import { createAgendaItemLocator } from './transcript.js';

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

  // A decision has no photos of its own, so those of the item go to its agenda item.
  const attachments = await listRecords(transaction, 'attachment', { openItemId: id });
  const undoChanges = await applyChanges(transaction, [
    ...attachments.map((attachment) =>
      describeUpdate('attachment', attachment.id, { openItemId: null, minutesId, agendaItemId }),
    ),
    describeDelete(entityName, id),
  ]);
  return [...undoChanges, undoCreation];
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

/** The new line cites the segment, and lands under the agenda item that was being discussed. */
export async function createLineFromSegment(transaction, { entityName, segmentId }) {
  const { minutesId, startSec, text } = await getRecord(
    transaction,
    'transcriptSegment',
    segmentId,
  );
  const locateAgendaItem = await createAgendaItemLocator(transaction, minutesId);
  const content = {
    minutesId,
    agendaItemId: locateAgendaItem(startSec),
    segmentIds: [segmentId],
    text,
  };
  return [await createLineWithText(transaction, entityName, content)];
}
