import { MINUTES_TYPES } from '@chalkline/domain/minutesTypes';
import { getRecord } from './records.js';

// Its parameters are projectId and type.
export const IS_IN_SERIES =
  'minutes.projectId = ? AND minutes.type = ? AND minutes.deletedAt IS NULL';

/** Returns the minutes of the same project and type that were held last before `minutes`. */
export function findPreviousMinutes(reader, { id = null, projectId, type, heldAt }) {
  return reader.getFirst(
    `SELECT * FROM minutes WHERE ${IS_IN_SERIES} AND heldAt <= ? AND id IS NOT ?
     ORDER BY heldAt DESC, sequenceNumber DESC LIMIT 1`,
    [projectId, type, heldAt, id],
  );
}

/** Lists the later minutes of the series that were never sent, shared or signed. */
export function listLaterDrafts(reader, { projectId, type, heldAt }) {
  return reader.getAll(
    `SELECT * FROM minutes WHERE ${IS_IN_SERIES} AND heldAt > ?
       AND NOT EXISTS (SELECT 1 FROM sentVersions WHERE minutesId = minutes.id)
     ORDER BY heldAt`,
    [projectId, type, heldAt],
  );
}

export async function hasEarlierUnprocessedMinutes(reader, { projectId, type, heldAt }) {
  const sql = `SELECT 1 FROM minutes WHERE ${IS_IN_SERIES} AND heldAt < ? AND status != 'ready'`;
  return Boolean(await reader.getFirst(sql, [projectId, type, heldAt]));
}

async function getSeriesNumbers(reader, project, type) {
  const { highestNumber } = await reader.getFirst(
    `SELECT MAX(sequenceNumber) AS highestNumber FROM minutes WHERE ${IS_IN_SERIES}`,
    [project.id, type],
  );
  const minNumber = highestNumber === null ? 0 : highestNumber + 1;
  const nextNumber = Math.max(minNumber, project.firstSequenceNumbers[type] ?? 1);
  return { type, minNumber, nextNumber };
}

/** Minutes are counted on from the highest number in use, or from the project's starting number. */
export async function getNextSequenceNumber(reader, project, type) {
  return (await getSeriesNumbers(reader, project, type)).nextNumber;
}

/** Lists each type's `nextNumber`, and the `minNumber` to which the user can set it. */
export async function listSeriesNumbers(reader, projectId) {
  const project = await getRecord(reader, 'project', projectId);
  return Promise.all(MINUTES_TYPES.map((type) => getSeriesNumbers(reader, project, type)));
}
