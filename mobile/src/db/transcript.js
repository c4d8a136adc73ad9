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

/**
 * Returns a Map from each segment's id to the id of the one of `agendaItems` then discussed.
 * A segment that none cites belongs to the agenda item before it, or else to the first.
 */
export async function mapSegmentsToAgendaItems(reader, minutesId, agendaItems) {
  const agendaItemIds = new Map();
  for (const { id, segmentIds } of agendaItems) {
    for (const segmentId of segmentIds) agendaItemIds.set(segmentId, id);
  }
  // One row crosses the native bridge far faster than thousands.
  const { segmentIdsJson } = await reader.getFirst(
    `SELECT json_group_array(id) AS segmentIdsJson
     FROM (SELECT id FROM transcriptSegments WHERE minutesId = ? ORDER BY startSec)`,
    [minutesId],
  );
  const segmentIds = JSON.parse(segmentIdsJson);
  let currentId = agendaItemIds.get(segmentIds.find((id) => agendaItemIds.has(id))) ?? null;
  for (const segmentId of segmentIds) {
    currentId = agendaItemIds.get(segmentId) ?? currentId;
    agendaItemIds.set(segmentId, currentId);
  }
  return agendaItemIds;
}
