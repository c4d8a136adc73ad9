import { getCachedValue, setCachedValue } from '../db/cachedValues.js';
import { carryLateItems } from '../db/carriedItems.js';
import { applyChanges, applyServerRecords } from '../db/incomingChanges.js';
import { applyRemovals } from '../db/removals.js';
import { removeFiles } from './accountStorage.js';

const CURSOR_KEY = 'changesCursor';

// A cursor holds for one user, so the pull after a guest's merge begins at the start.
async function loadCursor(database, userId) {
  const stored = await getCachedValue(database, CURSOR_KEY);
  return stored && stored.userId === userId ? stored.cursor : null;
}

async function storePage({ database, device, mediaDirectory, accountStore }, page) {
  const { user } = accountStore.getAccount();
  const obsoletePaths = await database.write(async (transaction) => {
    await applyChanges(transaction, page.changes);
    await setCachedValue(transaction, CURSOR_KEY, { userId: user.id, cursor: page.cursor });
    return applyRemovals(transaction, page.removals, mediaDirectory);
  });
  await removeFiles(device, obsoletePaths);
}

/**
 * Stores every change that the server committed before this call, and returns their count.
 * It must not overlap a push: a page read before an entry was applied would undo that entry here.
 */
export async function pullChanges(context) {
  const { database, server, accountStore } = context;
  let page = await server.getChanges(
    await loadCursor(database, accountStore.getAccount().user?.id),
  );
  let changeCount = 0;
  while (page) {
    changeCount += page.changes.length + page.removals.length;
    // The next page downloads while this one is stored.
    const nextPage = page.hasMore ? server.getChanges(page.cursor) : null;
    [page] = await Promise.all([nextPage, storePage(context, page)]);
  }
  await database.write(applyServerRecords);
  await database.write(carryLateItems);
  return changeCount;
}
