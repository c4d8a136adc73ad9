import { AppError } from '@chalkline/domain/errors';
import { MAX_LINE_LENGTH } from '@chalkline/domain/limits';
import { isMainSeries, isRecurringType } from '@chalkline/domain/series';
import { splitLines } from '@chalkline/domain/text';
import { carryOpenItems, markAsAwaitingItems } from './carriedItems.js';
import { assignUnreportedObjections } from './objections.js';
import { createRecord, getRecord } from './records.js';
import { findPreviousMinutes, getNextSequenceNumber, listLaterDrafts } from './series.js';

async function copyAttendees(transaction, sourceMinutesId, minutesId) {
  const attendees = await transaction.getAll(
    `SELECT personId, presence, "order" FROM attendees JOIN people ON people.id = personId
     WHERE minutesId = ? AND attendees.deletedAt IS NULL AND people.deletedAt IS NULL
     ORDER BY "order", attendees.rowid`,
    [sourceMinutesId],
  );
  for (const attendee of attendees) {
    await createRecord(transaction, 'attendee', { ...attendee, minutesId });
  }
}

async function createStandingAgenda(transaction, project, minutesId) {
  for (const [order, line] of splitLines(project.standingAgenda).entries()) {
    const heading = line.slice(0, MAX_LINE_LENGTH);
    await createRecord(transaction, 'agendaItem', { minutesId, order, heading });
  }
}

/**
 * Creates minutes in the phone's time zone, and returns their id. Those of a recurring type start
 * from the previous minutes of their series.
 */
export async function createMinutes(transaction, request) {
  const { projectId, type, heldAt = new Date().toISOString(), language, title } = request;
  const project = await getRecord(transaction, 'project', projectId);
  if (!project) throw new AppError('NOT_FOUND', `projectId (${projectId}) does not exist`);
  const isRecurring = isRecurringType(type);
  const previousMinutes = isRecurring
    ? await findPreviousMinutes(transaction, { projectId, type, heldAt })
    : null;

  const minutesId = await createRecord(transaction, 'minutes', {
    projectId,
    type,
    typeName: previousMinutes?.typeName,
    title,
    sequenceNumber: await getNextSequenceNumber(transaction, project, type),
    heldAt,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    language: language ?? project.language,
    place: previousMinutes?.place || project.siteAddress,
  });
  if (previousMinutes) await copyAttendees(transaction, previousMinutes.id, minutesId);
  if (isMainSeries(type)) await createStandingAgenda(transaction, project, minutesId);
  if (isRecurring) {
    const minutes = await getRecord(transaction, 'minutes', minutesId);
    await carryOpenItems(transaction, minutes);
    // An imported recording can predate drafts, which then wait for its items too.
    for (const { id } of [minutes, ...(await listLaterDrafts(transaction, minutes))]) {
      await markAsAwaitingItems(transaction, id);
    }
    await assignUnreportedObjections(transaction, minutes);
  }
  return minutesId;
}
