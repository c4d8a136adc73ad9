import { sql } from 'kysely';
import { getDatabaseTime } from '../core/database.js';

/** Serializes the transactions for `email`, and lists its codes, newest first. */
export async function lockSignInCodes(transaction, email) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .select(sql`extract(epoch from clock_timestamp() - "createdAt")`.as('ageSec'))
    .where('email', '=', email)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function insertSignInCode(database, signInCode) {
  return database.insertInto('signInCodes').values(signInCode).returning('id').executeTakeFirst();
}

export async function updateSignInCode(database, id, values) {
  await database.updateTable('signInCodes').set(values).where('id', '=', id).execute();
}

export async function deleteSignInCode(database, id) {
  await database.deleteFrom('signInCodes').where('id', '=', id).execute();
}

export async function deleteSignInCodesByEmail(database, email) {
  await database.deleteFrom('signInCodes').where('email', '=', email).execute();
}

export async function deleteOldSignInCodes(database, maxAgeSec) {
  await database
    .deleteFrom('signInCodes')
    .where('createdAt', '<', getDatabaseTime(-maxAgeSec))
    .execute();
}
