import { sql } from 'kysely';

const selectUsers = (database) => database.selectFrom('users').select(['id', 'email']);

export function findUser(database, userId) {
  return selectUsers(database).where('id', '=', userId).executeTakeFirst();
}

export function findUserByEmail(database, email) {
  return selectUsers(database).where('email', '=', email).executeTakeFirst();
}

export function lockUser(transaction, userId) {
  return selectUsers(transaction).where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();
}

export function insertUser(database, email) {
  return database
    .insertInto('users')
    .values({ email })
    .returning(['id', 'email'])
    .executeTakeFirst();
}

export async function deleteUser(database, userId) {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

/** Returns the number of records that the account's devices have created, this one included. */
export async function incrementRecordCount({ database, userId }) {
  const { recordCount } = await database
    .updateTable('users')
    .set({ recordCount: sql`"recordCount" + 1` })
    .where('id', '=', userId)
    .returning('recordCount')
    .executeTakeFirst();
  return recordCount;
}

export async function getStoredBytes({ database, userId }) {
  const { rows } = await sql`
    select (select coalesce(sum("sizeBytes"), 0) from files where "ownerId" = ${userId})
      + coalesce(sum("uploadedBytes"), 0) as "storedBytes"
    from transcriptions
    join recordings on recordings.id = "recordingId"
    join minutes on minutes.id = "minutesId"
    join projects on projects.id = "projectId"
    where "ownerId" = ${userId}
  `.execute(database);
  return rows[0].storedBytes;
}

export async function transferOwnership({ database, userId }, sourceUserId) {
  for (const table of ['projects', 'conflicts', 'files']) {
    await database
      .updateTable(table)
      .set({ ownerId: userId })
      .where('ownerId', '=', sourceUserId)
      .execute();
  }
}
