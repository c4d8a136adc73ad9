import { sql } from 'kysely';
import { getDatabaseTime } from '../core/database.js';

export async function countRecentDeliveries({ database, userId }, periodSec) {
  const { deliveryCount } = await database
    .selectFrom('deliveries')
    .innerJoin('sentVersions', 'sentVersions.id', 'sentVersionId')
    .innerJoin('minutes', 'minutes.id', 'minutesId')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(sql`count(*)`.as('deliveryCount'))
    .where('ownerId', '=', userId)
    .where('receivedAt', '>', getDatabaseTime(-periodSec))
    .executeTakeFirst();
  return deliveryCount;
}

function filterDueDeliveries(query) {
  return query.where('state', '=', 'waiting').where('nextAttemptAt', '<=', getDatabaseTime());
}

export function listDueDeliveries(database) {
  return database.selectFrom('deliveries').select('id').$call(filterDueDeliveries).execute();
}

/** Returns the delivery if it is due, and leases it for `leaseSec`. */
export function claimDelivery(database, id, leaseSec) {
  return database
    .updateTable('deliveries')
    .set({ nextAttemptAt: getDatabaseTime(leaseSec), attemptCount: sql`"attemptCount" + 1` })
    .where('id', '=', id)
    .$call(filterDueDeliveries)
    .returningAll()
    .executeTakeFirst();
}

export async function postponeDelivery(database, id, delaySec) {
  await database
    .updateTable('deliveries')
    .set({ nextAttemptAt: getDatabaseTime(delaySec) })
    .where('id', '=', id)
    .execute();
}
