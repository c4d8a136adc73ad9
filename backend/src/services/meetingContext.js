import { isMainSeries } from '@chalkline/domain/series';
import { isSpeakerLabel } from '@chalkline/domain/speakers';
import { splitLines } from '@chalkline/domain/text';
import { findRecord, listLiveRecords } from '../repositories/records.js';

/** Lists the project's people, present ones first. A task can go to someone who is absent. */
async function listPeople(account, minutes) {
  const people = await listLiveRecords(account, 'person', { projectId: minutes.projectId });
  const attendees = await listLiveRecords(account, 'attendee', {
    minutesId: minutes.id,
    presence: 'present',
  });
  const presentIds = new Set(attendees.map(({ personId }) => personId));
  return people
    .map(({ id, name, role, firm }) => ({
      name,
      role: role ?? undefined,
      company: firm ?? undefined,
      isPresent: presentIds.has(id),
    }))
    .sort((first, second) => Number(second.isPresent) - Number(first.isPresent));
}

/** Lists the items of the project that were raised before `minutes` and are still open. */
export async function listPreviousOpenItems(account, minutes) {
  const { id: minutesId, projectId, heldAt } = minutes;
  const openItems = await listLiveRecords(account, 'openItem', { projectId, doneAt: null });
  const entries = await listLiveRecords(account, 'openItemEntry', { minutesId, kind: 'carried' });
  const carriedIds = new Set(entries.map(({ openItemId }) => openItemId));
  const liveMinutes = await listLiveRecords(account, 'minutes', { projectId });
  const otherMinutesIds = new Set(liveMinutes.map(({ id }) => id).filter((id) => id !== minutesId));
  const wasRaisedEarlier = (item) =>
    item.createdAt <= heldAt && (!item.minutesId || otherMinutesIds.has(item.minutesId));
  return openItems.filter((item) => carriedIds.has(item.id) || wasRaisedEarlier(item));
}

/** A speaker label is local to its meeting, so it is replaced by its person's name or null. */
async function resolveOwner(account, { owner, minutesId }) {
  if (!isSpeakerLabel(owner)) return owner;
  const [speaker] = await listLiveRecords(account, 'speaker', { minutesId, label: owner });
  const person = speaker?.personId && (await findRecord(account, 'person', speaker.personId));
  return person?.name ?? null;
}

async function describePreviousOpenItems(account, minutes) {
  const descriptions = [];
  for (const item of await listPreviousOpenItems(account, minutes)) {
    const { number, title, dueDate } = item;
    descriptions.push({ number, title, dueDate, owner: await resolveOwner(account, item) });
  }
  return descriptions;
}

/** Returns the engine's `meeting` parameter. */
export async function buildMeetingContext(account, minutesId) {
  const minutes = await findRecord(account, 'minutes', minutesId);
  const project = await findRecord(account, 'project', minutes.projectId);
  const markers = await listLiveRecords(account, 'marker', { minutesId });
  return {
    language: minutes.language,
    type: minutes.type,
    heldAt: minutes.heldAt,
    timeZone: minutes.timeZone,
    sequenceNumber: minutes.sequenceNumber,
    attendees: await listPeople(account, minutes),
    glossary: splitLines(project.glossary),
    standingAgenda: isMainSeries(minutes.type) ? splitLines(project.standingAgenda) : [],
    previousOpenItems: await describePreviousOpenItems(account, minutes),
    markerOffsetsSec: markers
      .map(({ offsetSec }) => offsetSec)
      .sort((first, second) => first - second),
  };
}
