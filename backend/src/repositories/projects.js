import { getDatabaseTime } from '../core/database.js';

export function listExpiredProjects(database, maxTombstoneAgeSec) {
  return database
    .selectFrom('projects')
    .select(['id', 'deletedAt'])
    .where('deletedAt', '<', getDatabaseTime(-maxTombstoneAgeSec))
    .execute();
}
