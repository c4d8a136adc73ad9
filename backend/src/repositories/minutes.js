import { sql } from 'kysely';
import { getDatabaseTime } from '../core/database.js';

export function listExpiredMinutes(database, maxTombstoneAgeSec) {
  return database
    .selectFrom('minutes')
    .select(['id', 'deletedAt'])
    .where('deletedAt', '<', getDatabaseTime(-maxTombstoneAgeSec))
    .where(sql`("purgedAt" is null or "purgedAt" < "deletedAt")`)
    .execute();
}
