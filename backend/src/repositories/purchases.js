/** Returns false if the purchase is already stored. */
export async function insertPurchase(database, purchase) {
  const row = await database
    .insertInto('purchases')
    .values(purchase)
    .onConflict((conflict) => conflict.doNothing())
    .returning('purchaseId')
    .executeTakeFirst();
  return Boolean(row);
}
