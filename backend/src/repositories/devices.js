/** Registers the device if it is new, and locks its row. */
export async function lockDevice(transaction, deviceHash) {
  const insertedRow = await transaction
    .insertInto('devices')
    .values({ deviceHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('deviceHash')
    .executeTakeFirst();
  const { guestId } = await transaction
    .selectFrom('devices')
    .select('guestId')
    .where('deviceHash', '=', deviceHash)
    .forUpdate()
    .executeTakeFirst();
  return { guestId, isNew: Boolean(insertedRow) };
}

export async function setDeviceGuest(database, deviceHash, guestId) {
  await database
    .updateTable('devices')
    .set({ guestId })
    .where('deviceHash', '=', deviceHash)
    .execute();
}
