import { sql } from 'kysely';

export function listGeneratedRecords(database, recordingId) {
  return database
    .selectFrom('generatedRecords')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .execute();
}

export async function markRecordsAsGenerated(
  database,
  { recordingId, entityName, ids, originalFields },
) {
  await sql`
    insert into "generatedRecords" ("recordId", "recordingId", "entityName", "originalFields")
    select unnest(${ids}::uuid[]), ${recordingId}::uuid, ${entityName}, ${originalFields ?? null}::json
    on conflict ("recordId") do update set "originalFields" = excluded."originalFields"
  `.execute(database);
}

export async function unmarkRecordsAsGenerated(database, ids) {
  await database
    .deleteFrom('generatedRecords')
    .where('recordId', '=', sql`any(${ids}::uuid[])`)
    .execute();
}
