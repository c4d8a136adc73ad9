import { AppError } from '@chalkline/domain/errors';
import { clampNumber } from '../core/clampNumber.js';
import { findUpload, listUnfinishedMinutes, updateUpload } from '../db/recordingUploads.js';
import { listRecords } from '../db/records.js';

const MIN_POLL_DELAY_MS = 500;
const MAX_POLL_DELAY_MS = 3000;
const DEFAULT_POLL_DELAY_MS = 1000;
const POLLS_PER_REMAINING_TIME = 10;
const STATUS_FIELD_NAMES = ['status', 'processingStep', 'progress', 'remainingSec'];

function getPollDelayMs({ remainingSec }) {
  if (remainingSec === null) return DEFAULT_POLL_DELAY_MS;
  const delayMs = (remainingSec * 1000) / POLLS_PER_REMAINING_TIME;
  return clampNumber(delayMs, MIN_POLL_DELAY_MS, MAX_POLL_DELAY_MS);
}

async function listProcessingMinutes(database) {
  return (await listUnfinishedMinutes(database)).filter(({ status }) => status === 'processing');
}

/** Returns null where no minutes are being processed. */
export async function getNextPollDelayMs({ database }) {
  const delaysMs = (await listProcessingMinutes(database)).map(getPollDelayMs);
  return delaysMs.length > 0 ? Math.min(...delaysMs) : null;
}

/** Polls the minutes that are being processed. It stores nothing: changes arrive by a pull. */
export async function hasStatusChanged({ database, server }) {
  for (const localMinutes of await listProcessingMinutes(database)) {
    const serverMinutes = await server.getMinutes(localMinutes.id);
    if (STATUS_FIELD_NAMES.some((name) => serverMinutes[name] !== localMinutes[name])) return true;
  }
  return false;
}

/** Resumes a failed upload, or has the server process the audio that it holds again. */
export async function retryProcessing(
  { database, server },
  { recordsTask, recordingsTask },
  minutesId,
) {
  await recordsTask.runTask();
  const upload = await findUpload(database, minutesId);
  if (upload && !upload.isSubmitted) {
    await database.runTransaction((transaction) =>
      updateUpload(transaction, upload.recordingId, { errorCode: null }),
    );
    recordingsTask.triggerRun();
    return;
  }
  const [recording] = await listRecords(database, 'recording', { minutesId });
  if (!recording) throw new AppError('AUDIO_DELETED', `minutesId (${minutesId}) has no recording`);
  try {
    await server.processMinutes(minutesId, { recordingId: recording.id });
  } finally {
    await recordsTask.triggerRun();
  }
}
