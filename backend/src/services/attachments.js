import { listLiveRecords, updateRecord } from '../repositories/records.js';

/** Lists the start of each transcript segment that an agenda item cites, in order of time. */
async function buildAgendaTimeline(account, minutesId, agendaItems) {
  const agendaItemIds = new Map(
    agendaItems.flatMap((item) => item.segmentIds.map((segmentId) => [segmentId, item.id])),
  );
  const segments = await listLiveRecords(account, 'transcriptSegment', { minutesId });
  return segments
    .filter(({ id }) => agendaItemIds.has(id))
    .map(({ id, startSec }) => ({ startSec, agendaItemId: agendaItemIds.get(id) }))
    .sort((first, second) => first.startSec - second.startSec);
}

async function linkPhotos(account, minutesId, attachments) {
  const agendaItems = await listLiveRecords(account, 'agendaItem', { minutesId });
  const unlinkedPhotos = attachments
    .filter(({ offsetSec, openItemId }) => offsetSec !== null && !openItemId)
    .filter(({ agendaItemId }) => !agendaItems.some(({ id }) => id === agendaItemId));
  if (unlinkedPhotos.length === 0) return;
  const timeline = await buildAgendaTimeline(account, minutesId, agendaItems);
  if (timeline.length === 0) return;
  for (const { id, offsetSec } of unlinkedPhotos) {
    const { agendaItemId } =
      timeline.findLast(({ startSec }) => startSec <= offsetSec) ?? timeline[0];
    await updateRecord(account, 'attachment', id, { agendaItemId });
  }
}

/** Links each photo that was taken during the recording to the agenda item under discussion. */
export async function linkRecordedPhotos(account, minutesId) {
  await linkPhotos(account, minutesId, await listLiveRecords(account, 'attachment', { minutesId }));
}

/** Links a photo that reaches the server after the draft. */
export async function linkNewPhoto(account, attachment) {
  if (attachment.minutesId) await linkPhotos(account, attachment.minutesId, [attachment]);
}
