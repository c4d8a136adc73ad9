import { assertFreeSpace } from '../core/assertions.js';
import {
  enqueueFileDownload,
  getFilePath,
  getFileTransfer,
  removeFileTransfer,
  resetFileTransfers,
} from '../db/files.js';
import { isRefusal } from './httpClient.js';
import { createTransferQueue } from './transferQueue.js';

/** Uploads and downloads pictures and PDFs. */
export function createFileTransfers(context, { canUpload, onPdfUploaded }) {
  const { database, device, mediaDirectory, server } = context;
  const runningDownloads = new Map();
  const getPath = (key) => getFilePath(mediaDirectory, key);
  const hasFile = async (key) => (await device.files.getSize(getPath(key))) !== null;

  async function uploadFile({ key, kind }) {
    if (await hasFile(key)) {
      const bytes = await device.files.readBytes(getPath(key));
      await (kind === 'pdf' ? server.uploadPdf(key, bytes) : server.uploadPicture(key, bytes));
    }
    await database.runTransaction((transaction) => removeFileTransfer(transaction, key));
    if (kind === 'pdf') onPdfUploaded();
  }

  async function fetchAndStoreFile(key) {
    const bytes = await server.downloadFile(key);
    await assertFreeSpace(device.files, bytes.length);
    await device.files.writeBytes(getPath(key), bytes);
    await database.runTransaction((transaction) => removeFileTransfer(transaction, key));
  }

  function downloadFile({ key }) {
    if (!runningDownloads.has(key)) {
      const download = fetchAndStoreFile(key).finally(() => runningDownloads.delete(key));
      runningDownloads.set(key, download);
    }
    return runningDownloads.get(key);
  }

  const uploads = createTransferQueue(context, {
    direction: 'upload',
    transferFile: uploadFile,
    // The user asked for the mail, so its PDF does not wait for Wi-Fi.
    canTransfer: ({ kind }) => kind === 'pdf' || canUpload(),
    isRetryable: (error) => !isRefusal(error),
  });
  const downloads = createTransferQueue(context, {
    direction: 'download',
    transferFile: downloadFile,
    canTransfer: () => true,
    // A 404 lasts only until the device that took the picture has uploaded it.
    isRetryable: () => true,
  });

  /** Queues the download of a missing file. One whose download has not ended may be cut off. */
  async function prepareFile(key) {
    const transfer = await getFileTransfer(database, key);
    const isLocal = transfer?.direction !== 'download' && (await hasFile(key));
    if (!isLocal && !transfer) {
      await database.runTransaction((transaction) => enqueueFileDownload(transaction, key));
    }
    return { isLocal, transfer };
  }

  async function requestFile(key) {
    const { isLocal, transfer } = await prepareFile(key);
    if (!isLocal) downloads.triggerRun();
    const uri = isLocal ? await device.files.getUri(getPath(key)) : null;
    if (transfer?.errorCode) return { uri, loadState: 'failed', errorCode: transfer.errorCode };
    return { uri, loadState: isLocal && !transfer ? 'loaded' : 'pending', errorCode: null };
  }

  async function ensureLocalFile(key) {
    const { isLocal } = await prepareFile(key);
    if (!isLocal) await downloadFile({ key });
    return getPath(key);
  }

  /** Tries the transfer of `key` again at once, or all transfers without a `key`. */
  async function retryTransfers(key) {
    await database.runTransaction((transaction) => resetFileTransfers(transaction, key));
    for (const queue of [uploads, downloads]) {
      if (key) queue.cancelRetryTimer(key);
      else queue.cancelRetryTimers();
      queue.triggerRun();
    }
  }

  return { uploads, downloads, requestFile, ensureLocalFile, retryTransfers };
}
