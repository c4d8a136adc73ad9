import { getComparisonKey } from '@chalkline/domain/openItems';
import { sortNaturally, splitSearchWords } from '@chalkline/domain/searchText';
import { refreshOpenItemIndex } from './openItemIndex.js';
import { decodeRow } from './rows.js';

const NO_LIMIT = -1;
const FILTER_COLUMNS = {
  owner: { keyColumn: 'ownerKey', nameColumn: 'ownerName' },
  firm: { keyColumn: 'firmKey', nameColumn: 'firm' },
};

/**
 * `filters` is `{ projectId, owner, firm, isOverdue, today, searchText, includesDone }`, all
 * optional. The items of `retainedIds` count as open, so that a completed one stays in view.
 */
function buildCondition(filters) {
  const { projectId, owner, firm, isOverdue, today, searchText, includesDone } = filters;
  const retainedIds = JSON.stringify(filters.retainedIds ?? []);
  const isOpenOnly = isOverdue || !includesDone;
  const conditions = [
    projectId && ['items.projectId = ?', projectId],
    owner && ['ownerKey = ?', getComparisonKey(owner)],
    firm && ['firmKey = ?', getComparisonKey(firm)],
    isOverdue && ['items.dueDate < ?', today],
    isOpenOnly && ['(NOT isDone OR openItemId IN (SELECT value FROM json_each(?)))', retainedIds],
    ...splitSearchWords(searchText ?? '').map((word) => ['instr(searchText, ?)', word]),
  ].filter(Boolean);
  return {
    sql: conditions.map(([sql]) => sql).join(' AND ') || 'TRUE',
    params: conditions.map(([, param]) => param),
  };
}

/** Lists the projects that have items matching `filters`, by name, each with its `itemCount`. */
export async function countItemsByProject(database, filters) {
  await refreshOpenItemIndex(database);
  const { sql, params } = buildCondition(filters);
  const projects = await database.getAll(
    `SELECT id, name, itemCount FROM projects JOIN (
       SELECT projectId, COUNT(*) AS itemCount FROM openItemIndex AS items
       WHERE ${sql} GROUP BY projectId
     ) ON projectId = id WHERE deletedAt IS NULL`,
    params,
  );
  return sortNaturally(projects, 'name');
}

async function listProjectItems(database, { filters, projects, limit }) {
  const { sql, params } = buildCondition(filters);
  const rows = await database.getAll(
    `SELECT openItems.*, displayTitle, ownerName, firm, projects.name AS projectName,
       (SELECT id FROM minutes WHERE id = minutesId AND deletedAt IS NULL) AS liveMinutesId
     FROM json_each(?) AS projectIds
     CROSS JOIN projects ON projects.id = projectIds.value
     CROSS JOIN openItemIndex AS items ON items.projectId = projects.id
     CROSS JOIN openItems ON openItems.id = openItemId
     WHERE ${sql} ORDER BY projectIds.key, numberKey, openItemId LIMIT ?`,
    [JSON.stringify(projects.map(({ id }) => id)), ...params, limit],
  );
  return rows.map((row) => decodeRow('openItem', row));
}

/**
 * Lists all items that match `filters`, by project and number. Each is its record with
 * `displayTitle`, `ownerName`, `firm` and `projectName`.
 */
export async function listOpenItems(database, filters = {}) {
  const projects = await countItemsByProject(database, filters);
  return listProjectItems(database, { filters, projects, limit: NO_LIMIT });
}

/** Returns the first `limit` items of `listOpenItems`, their `projects`, and the `totalCount`. */
export async function getOpenItemPage(database, { filters, limit }) {
  const projects = [];
  let totalCount = 0;
  for (const project of await countItemsByProject(database, filters)) {
    if (totalCount < limit) projects.push(project);
    totalCount += project.itemCount;
  }
  const openItems = await listProjectItems(database, { filters, projects, limit });
  return { openItems, projects, totalCount };
}

/** Lists `{ value, name, itemCount }` for `filterName`, under the other `filters`. */
export async function listFilterOptions(database, { filterName, filters }) {
  const otherFilters = { ...filters, [filterName]: null };
  if (filterName === 'projectId') {
    const projects = await countItemsByProject(database, otherFilters);
    return projects.map(({ id, ...project }) => ({ ...project, value: id }));
  }
  await refreshOpenItemIndex(database);
  const { keyColumn, nameColumn } = FILTER_COLUMNS[filterName];
  const { sql, params } = buildCondition(otherFilters);
  // MIN prefers the capitalized spelling.
  const options = await database.getAll(
    `SELECT MIN(${nameColumn}) AS name, COUNT(*) AS itemCount FROM openItemIndex AS items
     WHERE ${keyColumn} IS NOT NULL AND ${sql}
       AND projectId NOT IN (SELECT id FROM projects WHERE deletedAt IS NOT NULL)
     GROUP BY ${keyColumn}`,
    params,
  );
  return sortNaturally(options, 'name').map((option) => ({ ...option, value: option.name }));
}
