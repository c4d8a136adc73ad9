import { setCachedValue } from '../db/cachedValues.js';

function cacheValue(database, { key, tag }, value) {
  return database.runTransaction(async (transaction) => {
    await setCachedValue(transaction, key, value);
    transaction.markChanged(tag);
  });
}

/** Caches and returns the balance. It is stored first, since Recorder waits for it. */
export async function fetchCredit({ database, server }) {
  const credit = await server.getCredit();
  await cacheValue(database, { key: 'credit', tag: 'credit' }, credit);
  const [history, capabilities] = await Promise.all([
    server.getCreditHistory(),
    server.getCapabilities(),
  ]);
  await cacheValue(database, { key: 'creditHistory', tag: 'credit' }, history);
  await cacheValue(database, { key: 'capabilities', tag: 'capabilities' }, capabilities);
  return credit;
}
