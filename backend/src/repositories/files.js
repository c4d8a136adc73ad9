import { sql } from 'kysely';
import { getDatabaseTime } from '../core/database.js';

export function findFile(database, key) {
  return database.selectFrom('files').selectAll().where('key', '=', key).executeTakeFirst();
}

export function listFiles({ database, userId }) {
  return database.selectFrom('files').select('key').where('ownerId', '=', userId).execute();
}

export async function insertFile({ database, userId }, file) {
  await database
    .insertInto('files')
    .values({ ...file, ownerId: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Deletes and returns the files older than `minAgeSec` that no record references. */
export function deleteUnreferencedFiles(database, minAgeSec) {
  return database
    .deleteFrom('files')
    .where('createdAt', '<', getDatabaseTime(-minAgeSec))
    .where(sql`not exists (select from attachments where "storageKey" = files.key)`)
    .where(sql`not exists (select from attachments where "displayKey" = files.key)`)
    .where(sql`not exists (select from "sentVersions" where "pdfKey" = files.key)`)
    .where(sql`not exists (select from companies where "logoKey" = files.key)`)
    .returning('key')
    .execute();
}
