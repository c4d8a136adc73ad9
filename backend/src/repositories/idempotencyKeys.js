import { sql } from 'kysely';

/** Returns false if the account has used `key` before. */
export async function claimIdempotencyKey({ database, userId }, key) {
  const row = await database
    .insertInto('idempotencyKeys')
    .values({ ownerId: userId, key })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return Boolean(row);
}

export async function copyIdempotencyKeys({ database, userId }, sourceUserId) {
  await sql`
    insert into "idempotencyKeys" ("ownerId", key)
    select ${userId}::uuid, key from "idempotencyKeys" where "ownerId" = ${sourceUserId}
    on conflict do nothing
  `.execute(database);
}
