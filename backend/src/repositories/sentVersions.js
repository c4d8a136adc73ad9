import { sql } from 'kysely';

/** Returns 0 for minutes without a version. */
export async function getLatestSentRevision(database, minutesId) {
  const { revision } = await database
    .selectFrom('sentVersions')
    .select(sql`coalesce(max(revision), 0)`.as('revision'))
    .where('minutesId', '=', minutesId)
    .executeTakeFirst();
  return revision;
}

/** Lets this one transaction delete versions, which a trigger otherwise refuses. */
export async function allowVersionPurge(transaction) {
  await sql`select set_config('chalkline.is_purging', 'true', true)`.execute(transaction);
}
