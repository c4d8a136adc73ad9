import { getCachedValue, setCachedValue } from '../db/cachedValues.js';
import { applyChanges, applyServerRecords } from '../db/incomingChanges.js';
import { getRecord } from '../db/records.js';
import { applyRemovals } from '../db/removals.js';
import { removeFiles } from './accountStorage.js';

const POSITION_KEY = 'changesPosition';
const START_POSITION = { cursor: null, hasMore: false };

// A cursor holds for one user, so the pull after a guest's merge begins at the start.
async function loadPosition(database, userId) {
  const position = await getCachedValue(database, POSITION_KEY);
  return position && position.userId === userId ? position : START_POSITION;
}

// A device that missed a project's deletion may also have missed minutes moving out of it. It
// erases those with the project, and only a pull from the start brings their content back.
async function hasMissedDeletion(reader, removals) {
  for (const { id } of removals.filter(({ entityName }) => entityName === 'project')) {
    const project = await getRecord(reader, 'project', id);
    if (project && !project.deletedAt) return true;
  }
  return false;
}

async function storePage({ database, device, mediaDirectory }, page, userId) {
  const { position, obsoletePaths } = await database.write(async (transaction) => {
    const position = (await hasMissedDeletion(transaction, page.removals))
      ? { userId, cursor: null, hasMore: true }
      : { userId, cursor: page.cursor, hasMore: page.hasMore };
    const obsoletePaths = await applyRemovals(transaction, page.removals, mediaDirectory);
    await applyChanges(transaction, page.changes);
    await setCachedValue(transaction, POSITION_KEY, position);
    return { position, obsoletePaths };
  });
  await removeFiles(device, obsoletePaths);
  return position;
}

/**
 * Stores every change that the server committed before this call, and returns their count.
 * It must not overlap a push: a page read before an entry was applied would undo that entry here.
 */
export async function pullChanges(context) {
  const { database, server, accountStore } = context;
  const getUserId = () => accountStore.getAccount().user?.id;
  let position = await loadPosition(database, getUserId());
  const isResumed = position.hasMore;
  let changeCount = 0;
  do {
    const page = await server.getChanges(position.cursor);
    position = await storePage(context, page, getUserId());
    changeCount += page.changes.length + page.removals.length;
  } while (position.hasMore);
  // The pages of an interrupted pull may end at the moment of its first request.
  if (isResumed) return changeCount + (await pullChanges(context));
  await database.write(applyServerRecords);
  return changeCount;
}
