import { getCachedValue, setCachedValue } from '../db/cachedValues.js';
import { carryLateItems } from '../db/carriedItems.js';
import { applyIncomingChanges, applyServerRecords } from '../db/incomingChanges.js';
import { recreateMissingRecords } from '../db/missingRecords.js';
import { hasSendableEntry } from '../db/outbox.js';
import { applyRemovals } from '../db/removals.js';
import { removeFiles } from './accountStorage.js';
import { pushOutbox } from './pushOutbox.js';

const CURSOR_KEY = 'changesCursor';

// A cursor holds for one user, so the pull after a guest's merge begins at the start.
async function loadCursor(database, userId) {
  const stored = await getCachedValue(database, CURSOR_KEY);
  return stored && stored.userId === userId ? stored.cursor : null;
}

async function storePage({ database, device, mediaDirectory, accountStore }, page) {
  const { user } = accountStore.getAccount();
  const obsoletePaths = await database.runTransaction(async (transaction) => {
    await applyIncomingChanges(transaction, page.changes);
    await setCachedValue(transaction, CURSOR_KEY, { userId: user.id, cursor: page.cursor });
    return applyRemovals(transaction, page.removals, mediaDirectory);
  });
  await removeFiles(device, obsoletePaths);
}

/** Returns the next page, or null after the last one. */
async function storePageAndFetchNext(context, page) {
  const { database, server } = context;
  // New edits and recordings are sent between two pages, so that they need not wait for a long pull.
  if (page.hasMore && (await hasSendableEntry(database))) {
    await storePage(context, page);
    await pushOutbox(context);
    return server.getChanges(page.cursor);
  }
  const [nextPage] = await Promise.all([
    page.hasMore ? server.getChanges(page.cursor) : null,
    storePage(context, page),
  ]);
  return nextPage;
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
    page = await storePageAndFetchNext(context, page);
  }
  await database.runTransaction(applyServerRecords);
  await database.runTransaction(recreateMissingRecords);
  await database.runTransaction(carryLateItems);
  return changeCount;
}
