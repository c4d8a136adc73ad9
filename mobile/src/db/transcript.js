import { decodeRow } from './rows.js';

const decodeSegment = (row) => decodeRow('transcriptSegment', row);

// Deleting the recording hides the transcript at once. The rows go when the server has erased them.
const IS_VISIBLE = `segments.deletedAt IS NULL AND EXISTS (
  SELECT 1 FROM recordings
  WHERE recordings.minutesId = segments.minutesId AND recordings.deletedAt IS NULL)`;

async function listSegmentsWhere(reader, condition, params) {
  const rows = await reader.getAll(
    `SELECT * FROM transcriptSegments AS segments
     WHERE ${condition} AND ${IS_VISIBLE} ORDER BY startSec`,
    params,
  );
  return rows.map(decodeSegment);
}

export function listTranscript(reader, minutesId) {
  return listSegmentsWhere(reader, 'minutesId = ?', [minutesId]);
}

export function listCitedSegments(reader, segmentIds) {
  const condition = 'id IN (SELECT value FROM json_each(?))';
  return listSegmentsWhere(reader, condition, [JSON.stringify(segmentIds)]);
}

/** Lists the segments that were not understood, and whose words nobody has typed yet. */
export function listUnclearSegments(reader, minutesId) {
  const condition = "minutesId = ? AND NOT isUnderstood AND trim(text) = ''";
  return listSegmentsWhere(reader, condition, [minutesId]);
}

/** Returns a function from a position in the audio to the id of the agenda item then discussed. */
export async function createAgendaItemLocator(reader, minutesId) {
  const topicChanges = await reader.getAll(
    `SELECT agendaItemId, startSec FROM (
       SELECT agendaItems.id AS agendaItemId, startSec,
         LAG(agendaItems.id) OVER (ORDER BY startSec) AS previousId
       FROM agendaItems, json_each(agendaItems.segmentIds) AS citation
       JOIN transcriptSegments AS segments ON segments.id = citation.value
       WHERE agendaItems.minutesId = ? AND agendaItems.deletedAt IS NULL
     ) WHERE previousId IS NOT agendaItemId ORDER BY startSec`,
    [minutesId],
  );
  return (positionSec) => {
    const topicChange = topicChanges.findLast(({ startSec }) => startSec <= positionSec);
    return (topicChange ?? topicChanges[0])?.agendaItemId ?? null;
  };
}
