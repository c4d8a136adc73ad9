import { PURGE_AFTER_DAYS } from '@chalkline/domain/limits';
import { subDays } from 'date-fns/subDays';

const OPEN_ITEMS_OF_PROJECT = `openItems
  WHERE projectId = projects.id AND openItems.deletedAt IS NULL AND doneAt IS NULL`;

// Its one parameter is today's calendar day.
const SELECT_PROJECT_SUMMARIES = `
  SELECT id, name, clientName, siteAddress, lat, lng,
    (SELECT COUNT(*) FROM ${OPEN_ITEMS_OF_PROJECT}) AS openItemCount,
    (SELECT COUNT(*) FROM ${OPEN_ITEMS_OF_PROJECT} AND dueDate < ?) AS overdueCount,
    (SELECT MAX(heldAt) FROM minutes
     WHERE projectId = projects.id AND minutes.deletedAt IS NULL) AS lastHeldAt
  FROM projects WHERE deletedAt IS NULL`;

/** Lists the projects with their counts, the most recently active first. */
export function listProjects(reader, { today }) {
  return reader.getAll(
    `${SELECT_PROJECT_SUMMARIES} ORDER BY MAX(createdAt, COALESCE(lastHeldAt, '')) DESC, name`,
    [today],
  );
}

/** Returns null for a deleted project. */
export function getProjectSummary(reader, { projectId, today }) {
  return reader.getFirst(`${SELECT_PROJECT_SUMMARIES} AND id = ?`, [today, projectId]);
}

export function listProjectMinutes(reader, projectId) {
  return reader.getAll(
    `SELECT id, projectId, type, typeName, sequenceNumber, title, heldAt, timeZone, status,
       (SELECT MAX(revision) FROM sentVersions WHERE minutesId = minutes.id) AS issueNumber
     FROM minutes WHERE projectId = ? AND deletedAt IS NULL
     ORDER BY heldAt DESC, sequenceNumber DESC`,
    [projectId],
  );
}

/** Lists the deleted projects that are not yet due to be purged. */
export function listDeletedProjects(reader) {
  return reader.getAll(
    'SELECT id, name, deletedAt FROM projects WHERE deletedAt > ? ORDER BY deletedAt DESC',
    [subDays(new Date(), PURGE_AFTER_DAYS).toISOString()],
  );
}
