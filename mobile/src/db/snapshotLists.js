import { isSuggestedItemNumber } from '@chalkline/domain/openItems';
import { listAttendees } from './attendees.js';
import { listMeetingItems } from './meetingItems.js';
import { listRecords } from './records.js';
import { decodeRow } from './rows.js';

async function listObjections(reader, minutesId, formatTexts) {
  const rows = await reader.getAll(
    `SELECT objections.id, type, typeName, sequenceNumber, raisedOn, raisedBy, point, text, outcome
     FROM objections JOIN minutes ON minutes.id = minutesId
     WHERE reportedInMinutesId = ? AND objections.deletedAt IS NULL
     ORDER BY raisedOn, objections.id`,
    [minutesId],
  );
  return rows.map(({ id, type, typeName, sequenceNumber, raisedOn, ...texts }) => ({
    id,
    minutes: { type, typeName, sequenceNumber },
    raisedOn,
    ...formatTexts(texts),
  }));
}

async function listDecisions(reader, minutesId, formatTexts) {
  const decisions = await listRecords(reader, 'decision', { minutesId });
  return decisions
    .map(({ id, agendaItemId, text }) => ({ id, agendaItemId, ...formatTexts({ text }) }))
    .filter(({ text }) => text);
}

async function listOpenItems(reader, minutesId, formatTexts) {
  const meetingItems = await listMeetingItems(reader, minutesId);
  return meetingItems.map(({ id, agendaItemId, state, ...item }) => ({
    id,
    agendaItemId,
    status: state.status,
    dueDate: state.dueDate,
    firstDueDate: state.firstDueDate,
    // Their speaker labels are those of the raising minutes, and are resolved already.
    title: item.displayTitle.trim(),
    owner: item.ownerName ?? '',
    ...formatTexts({
      number: item.number,
      heading: agendaItemId ? null : item.heading,
      location: item.location,
      note: state.note,
    }),
  }));
}

/** Includes the pictures that `openItems` received before the meeting, on site or in minutes. */
async function listAttachments(reader, minutesId, formatTexts, openItems) {
  const rows = await reader.getAll(
    `SELECT attachments.* FROM attachments LEFT JOIN minutes ON minutes.id = minutesId
     WHERE attachments.deletedAt IS NULL AND (minutesId = ? OR (
       openItemId IN (SELECT value FROM json_each(?))
       AND COALESCE(heldAt, createdAt) <= (SELECT heldAt FROM minutes WHERE id = ?)))
     ORDER BY createdAt, attachments.id`,
    [minutesId, JSON.stringify(openItems.map(({ id }) => id)), minutesId],
  );
  return rows.map((row) => {
    const attachment = decodeRow('attachment', row);
    const { id, agendaItemId, openItemId, kind, caption } = attachment;
    const { displayKey, width, height, annotations } = attachment;
    const picture = { displayKey, width, height, annotations };
    return { id, agendaItemId, openItemId, kind, ...picture, ...formatTexts({ caption }) };
  });
}

/** False for an item that was added and left empty, with only its suggested number. */
function hasContent({ id, number, title, owner, dueDate, location, note }, attachments) {
  const hasPicture = attachments.some(({ openItemId }) => openItemId === id);
  const isNamed = !isSuggestedItemNumber(number);
  return hasPicture || isNamed || [title, owner, dueDate, location, note].some(Boolean);
}

async function listAgendaItems(reader, minutesId, formatTexts, children) {
  const agendaItems = await listRecords(reader, 'agendaItem', { minutesId });
  const parentIds = new Set(children.map(({ agendaItemId }) => agendaItemId));
  return agendaItems
    .map(({ id, heading, body }) => ({ id, ...formatTexts({ heading, body }) }))
    .filter(({ id, heading, body }) => heading || body || parentIds.has(id));
}

/** Returns the lists of a snapshot. `formatTexts` prepares an object of texts for printing. */
export async function loadSnapshotLists(reader, minutesId, formatTexts) {
  const attendees = (await listAttendees(reader, minutesId)).map(
    ({ id, presence, name, firm, role }) => ({
      id,
      presence,
      ...formatTexts({ name, firm, role }),
    }),
  );
  const objections = await listObjections(reader, minutesId, formatTexts);
  const decisions = await listDecisions(reader, minutesId, formatTexts);
  const allItems = await listOpenItems(reader, minutesId, formatTexts);
  const attachments = await listAttachments(reader, minutesId, formatTexts, allItems);
  const openItems = allItems.filter((openItem) => hasContent(openItem, attachments));
  const children = [...decisions, ...openItems, ...attachments];
  const agendaItems = await listAgendaItems(reader, minutesId, formatTexts, children);
  return { attendees, objections, agendaItems, decisions, openItems, attachments };
}

/** Lists the signatures that were given for the wording with the hash `contentSha256`. */
export async function listValidSignatures(reader, minutesId, contentSha256) {
  const signatures = await listRecords(reader, 'signature', { minutesId, contentSha256 });
  return signatures.map(({ id, name, capacity, pathData, signedAt }) => ({
    id,
    name,
    capacity,
    pathData,
    signedAt,
  }));
}
