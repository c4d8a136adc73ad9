import { sql } from 'kysely';

const HISTORY_LIMIT = 1000;

export async function getBalance({ database, userId }) {
  const { balance } = await database
    .selectFrom('creditEntries')
    .select(sql`coalesce(sum(minutes), 0)`.as('balance'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return balance;
}

export function listCreditEntries({ database, userId }) {
  return database
    .selectFrom('creditEntries')
    .select(['id', 'kind', 'minutes', 'minutesId', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(HISTORY_LIMIT)
    .execute();
}

export async function insertCreditEntry({ database, userId }, entry) {
  await database
    .insertInto('creditEntries')
    .values({ ...entry, userId })
    .execute();
}

export function findCharge(database, recordingId) {
  return database
    .selectFrom('charges')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .executeTakeFirst();
}

export async function insertCharge(database, charge) {
  await database.insertInto('charges').values(charge).execute();
}

/** Returns the deleted charge, if there was one. */
export function deleteCharge(database, recordingId) {
  return database
    .deleteFrom('charges')
    .where('recordingId', '=', recordingId)
    .returningAll()
    .executeTakeFirst();
}
