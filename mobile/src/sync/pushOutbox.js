import { AppError } from '@chalkline/domain/errors';
import { getFileTransfer, resetFileTransfers } from '../db/files.js';
import {
  listEntries,
  listReferencedIds,
  markEntryAttempted,
  removeEntry,
  setEntryError,
} from '../db/outbox.js';
import { isRefusal } from './httpClient.js';

// One entry that crashes the server must not block the rest. Several mean that it is down.
const MAX_SERVER_ERROR_COUNT = 3;

/** Throws the refusal of the PDF's upload, which becomes the refusal of its version. */
async function isPdfUploaded(database, pdfKey) {
  const transfer = await getFileTransfer(database, pdfKey);
  if (transfer?.direction !== 'upload') return true;
  if (transfer.errorCode) {
    const error = new AppError(transfer.errorCode, `upload of pdfKey (${pdfKey}) failed`);
    if (isRefusal(error)) throw error;
    // A PDF has no retry control, so its backoff is reset here.
    await database.runTransaction((transaction) => resetFileTransfers(transaction, pdfKey));
  }
  return false;
}

/** Returns whether the server accepted the entry. */
async function pushEntry({ database, server }, { id, entityName, fields }) {
  try {
    if (fields.pdfKey && !(await isPdfUploaded(database, fields.pdfKey))) return false;
    const entry = await database.runTransaction((transaction) =>
      markEntryAttempted(transaction, id),
    );
    if (entry) await server.sendMutation(entry);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await database.runTransaction((transaction) => setEntryError(transaction, id, error));
    return false;
  }
  await database.runTransaction(async (transaction) => {
    await removeEntry(transaction, id);
    // The recording's chunks wait for this confirmation.
    if (entityName === 'recording') transaction.markChanged('recordingChunk');
  });
  return true;
}

/**
 * Sends the outbox in order. An entry that stays blocks its own record and, if it is a create,
 * the entries that reference it. Returns `{ pushedCount, serverError }`.
 */
export async function pushOutbox(context) {
  const blockedIds = new Set();
  const uncreatedIds = new Set();
  const serverErrors = [];
  let pushedCount = 0;

  function collectServerError(error) {
    if (error.code !== 'INTERNAL_ERROR') throw error;
    serverErrors.push(error);
    return false;
  }

  for (const entry of await listEntries(context.database)) {
    if (serverErrors.length === MAX_SERVER_ERROR_COUNT) break;
    const canSend =
      !entry.errorCode &&
      !blockedIds.has(entry.recordId) &&
      !listReferencedIds(entry).some((id) => uncreatedIds.has(id));
    if (canSend && (await pushEntry(context, entry).catch(collectServerError))) {
      pushedCount += 1;
    } else {
      blockedIds.add(entry.recordId);
      if (entry.operation === 'create') uncreatedIds.add(entry.recordId);
    }
  }
  return { pushedCount, serverError: serverErrors[0] };
}
