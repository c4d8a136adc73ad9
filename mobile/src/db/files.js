export function getFilePath(mediaDirectory, key) {
  return `${mediaDirectory}/files/${key}`;
}

/** Queues the file at `getFilePath(mediaDirectory, key)`. `kind` is "picture" or "pdf". */
export async function enqueueFileUpload(transaction, { key, kind }) {
  await transaction.run(
    "INSERT OR REPLACE INTO fileTransfers (key, direction, kind) VALUES (?, 'upload', ?)",
    [key, kind],
  );
  transaction.markChanged('file');
}

export async function enqueueFileDownload(transaction, key) {
  await transaction.run(
    "INSERT OR IGNORE INTO fileTransfers (key, direction) VALUES (?, 'download')",
    [key],
  );
}

export function getFileTransfer(reader, key) {
  return reader.getFirst('SELECT * FROM fileTransfers WHERE key = ?', [key]);
}

/** Lists the transfers that have not failed. PDFs come first, since a mail waits for each. */
export function listPendingTransfers(reader, direction) {
  return reader.getAll(
    `SELECT * FROM fileTransfers WHERE direction = ? AND errorCode IS NULL
     ORDER BY kind IS 'pdf' DESC, rowid`,
    [direction],
  );
}

export async function incrementRetryCount(transaction, key) {
  await transaction.run('UPDATE fileTransfers SET retryCount = retryCount + 1 WHERE key = ?', [
    key,
  ]);
}

export async function markTransferFailed(transaction, key, errorCode) {
  await transaction.run('UPDATE fileTransfers SET errorCode = ? WHERE key = ?', [errorCode, key]);
  transaction.markChanged('file');
}

/** Restarts the backoff of the transfer with `key`, or of all transfers without one. */
export async function resetFileTransfers(transaction, key = null) {
  await transaction.run(
    'UPDATE fileTransfers SET retryCount = 0, errorCode = NULL WHERE key = coalesce(?, key)',
    [key],
  );
  transaction.markChanged('file');
}

export async function removeFileTransfer(transaction, key) {
  await transaction.run('DELETE FROM fileTransfers WHERE key = ?', [key]);
  transaction.markChanged('file');
}

export function listFileUploads(reader) {
  return reader.getAll("SELECT * FROM fileTransfers WHERE direction = 'upload' ORDER BY rowid");
}
