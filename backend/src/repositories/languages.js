import { sql } from 'kysely';
import { getDatabaseTime } from '../core/database.js';

export async function reportWorkerLanguages(database, languages) {
  await sql`
    insert into "workerLanguages" (language) select unnest(${languages}::text[])
    on conflict (language) do update set "reportedAt" = now()
  `.execute(database);
}

export async function listWorkerLanguages(database, maxAgeSec) {
  const rows = await database
    .selectFrom('workerLanguages')
    .select('language')
    .where('reportedAt', '>', getDatabaseTime(-maxAgeSec))
    .execute();
  return rows.map(({ language }) => language);
}

export async function listProjectLanguages(database) {
  const { rows } = await sql`
    select language from projects where "deletedAt" is null
    union select language from minutes where status = 'recorded'
  `.execute(database);
  return rows.map(({ language }) => language);
}
