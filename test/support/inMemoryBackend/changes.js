import { ENTITIES } from '@chalkline/domain/entities';
import { listContainers } from '@chalkline/domain/mergeFields';
import { listRecords, saveRow } from './accountData.js';

/** Erases the project and all that it contains, as the server does 30 days after its deletion. */
export function purgeProject(account, projectId) {
  const erasedIds = new Set([projectId]);
  for (const entity of Object.values(ENTITIES)) {
    for (const record of listRecords(account, entity.name)) {
      if (![record, ...listContainers(entity, record)].some(({ id }) => erasedIds.has(id)))
        continue;
      erasedIds.add(record.id);
      saveRow(account, { entityName: entity.name, id: record.id, record: null });
    }
  }
}

// A cursor names a stored position: the ids still to send, and the sequence that they end at.
function startPass(account, since) {
  const entityNames = Object.keys(ENTITIES);
  const ids = [...account.rows.values()]
    .filter(({ sequence }) => sequence > since)
    .sort(
      (first, second) =>
        entityNames.indexOf(first.entityName) - entityNames.indexOf(second.entityName),
    )
    .map(({ id }) => id);
  return { ids, until: account.sequence };
}

export function registerChangeRoutes(app, { pageSize }) {
  const positions = [];
  app.get('/changes', ({ account, query }) => {
    const position = positions[query.since] ?? { ids: [], until: 0 };
    const { ids, until } = position.ids.length > 0 ? position : startPass(account, position.until);
    const rows = ids.slice(0, pageSize).map((id) => account.rows.get(id));
    positions.push({ ids: ids.slice(pageSize), until });
    return {
      changes: rows
        .filter((row) => row.record)
        .map(({ entityName, record }) => ({ entityName, record })),
      removals: rows.filter((row) => !row.record).map(({ entityName, id }) => ({ entityName, id })),
      cursor: String(positions.length - 1),
      hasMore: ids.length > pageSize || account.sequence > until,
    };
  });
}
