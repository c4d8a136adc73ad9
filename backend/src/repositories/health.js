import { sql } from 'kysely';

export async function pingDatabase(database) {
  await sql`select 1`.execute(database);
}
