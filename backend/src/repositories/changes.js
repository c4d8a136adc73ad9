import { sql } from 'kysely';

export async function recordChanges({ database, userId }, entityName, recordIds) {
  if (recordIds.length === 0) return;
  await sql`
    insert into changes ("ownerId", "entityName", "recordId")
    select ${userId}::uuid, ${entityName}, unnest(${recordIds}::uuid[])
    on conflict ("ownerId", "entityName", "recordId") do update set sequence = excluded.sequence
  `.execute(database);
}

/** Adds a change for every record of `sourceUserId`, so that the account's devices pull it. */
export async function copyChanges({ database, userId }, sourceUserId) {
  await sql`
    insert into changes ("ownerId", "entityName", "recordId")
    select ${userId}::uuid, "entityName", "recordId" from changes where "ownerId" = ${sourceUserId}
    on conflict do nothing
  `.execute(database);
}

export async function getLatestSequence({ database, userId }) {
  const { sequence } = await database
    .selectFrom('changes')
    .select(sql`coalesce(max(sequence), 0)`.as('sequence'))
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  return sequence;
}

/**
 * Lists the changes after `since` to records that existed at `until`, sorted by the order of
 * `entityNames` and then by sequence. Those of the first entity start after `afterSequence`.
 */
export async function listChanges(
  { database, userId },
  { entityNames, afterSequence, since, until, limit },
) {
  const { rows } = await sql`
    select entity.name as "entityName", change."recordId", change.sequence
    from unnest(${entityNames}::text[]) with ordinality as entity (name, position)
    cross join lateral (
      select "recordId", sequence from changes
      where "ownerId" = ${userId} and "entityName" = entity.name and "firstSequence" <= ${until}
        and sequence > case entity.position when 1 then ${afterSequence}::bigint else ${since} end
      order by sequence limit ${limit}
    ) as change
    order by entity.position, change.sequence limit ${limit}
  `.execute(database);
  return rows;
}
