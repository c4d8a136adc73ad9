import { AppError } from '@chalkline/domain/errors';
import { insertCreditEntry } from '../repositories/credit.js';
import { enqueueJob } from '../repositories/jobs.js';
import {
  findTranscription,
  findTranscriptionOfMinutes,
  listTranscriptionsAwaitingCredit,
  listTranscriptionsAwaitingModel,
  updateTranscription,
} from '../repositories/transcriptions.js';
import {
  authorizeRecordAccess,
  createNotFoundError,
  withAccountLock,
  withOwnerLock,
} from './access.js';
import { chargeRecording } from './credit.js';
import { listAvailableLanguages } from './languages.js';
import { setMinutesStatus } from './minutes.js';
import { authorizeAudioAccess, getTranscription } from './recordings.js';
import { completeUpload } from './uploads.js';

// Paid recordings run shortest first, by their remaining minutes, and unpaid ones after them all.
const UNPAID_PRIORITY = 1000;

export function getPriority({ status, measuredDurationSec, processedSec }) {
  if (status !== 'processing') return UNPAID_PRIORITY;
  return Math.max(Math.ceil((measuredDurationSec - processedSec) / 60), 0);
}

export function enqueueTranscription(database, transcription, delaySec = 0) {
  const options = { priority: getPriority(transcription), delaySec };
  const payload = { recordingId: transcription.recordingId };
  return enqueueJob(database, 'transcribeRecording', payload, options);
}

/** Charges and enqueues a measured recording. Returns the AppError that makes it wait, if any. */
async function startProcessing(account, transcription) {
  const { recordingId, minutesId } = transcription;
  const { missingMinutes } = await chargeRecording(account, transcription);
  if (missingMinutes > 0) {
    await setMinutesStatus(account, minutesId, 'recorded', {
      statusReason: 'INSUFFICIENT_CREDIT',
      missingCreditMinutes: missingMinutes,
    });
    const message = `the cost exceeds the balance by missingMinutes (${missingMinutes})`;
    return new AppError('INSUFFICIENT_CREDIT', message, { missingMinutes });
  }
  await setMinutesStatus(account, minutesId, 'processing', { processingStep: 'queued' });
  await updateTranscription(account.database, recordingId, { attemptCount: 0 });
  await enqueueTranscription(account.database, { ...transcription, status: 'processing' });
  return null;
}

/** As `startProcessing`, unless the minutes' language has no model, or has a draft already. */
async function startProcessingIfSupported({ settings }, account, transcription) {
  const { minutesId, language } = transcription;
  if (language === transcription.draftLanguage) {
    await setMinutesStatus(account, minutesId, 'ready');
    return null;
  }
  const availableLanguages = await listAvailableLanguages(settings, account.database);
  if (availableLanguages.includes(language)) return startProcessing(account, transcription);
  await setMinutesStatus(account, minutesId, 'recorded', { statusReason: 'LANGUAGE_UNAVAILABLE' });
  const message = `language (${language}) has no active model`;
  return new AppError('LANGUAGE_UNAVAILABLE', message, { language });
}

async function authorizeProcessing(account, minutesId, recordingId) {
  await authorizeRecordAccess(account, 'minutes', minutesId);
  const transcription = recordingId
    ? await authorizeAudioAccess(account, recordingId)
    : await findTranscriptionOfMinutes(account.database, minutesId);
  if (!transcription) throw new AppError('AUDIO_DELETED', `minutes (${minutesId}) have no audio`);
  if (transcription.minutesId !== minutesId) throw createNotFoundError('recording', recordingId);
  return transcription;
}

/** With `parts`, completes the upload and processes it once. Without, processes it again. */
export async function requestProcessing(context, account, minutesId, { recordingId, parts }) {
  const upload = await authorizeProcessing(account, minutesId, recordingId);
  if (upload.measuredDurationSec === null) {
    await context.runSingleFlight(`upload:${upload.recordingId}`, () =>
      completeUpload(context, account, upload, parts),
    );
  }

  // The error is thrown after the commit, so that the minutes keep the reason why they wait.
  const { error, minutes } = await withAccountLock(account, async (lockedAccount) => {
    const transcription = await getTranscription(lockedAccount.database, upload.recordingId);
    const canStart = parts
      ? transcription.status === 'recorded'
      : transcription.status !== 'processing';
    return {
      error: canStart
        ? await startProcessingIfSupported(context, lockedAccount, transcription)
        : null,
      minutes: await authorizeRecordAccess(lockedAccount, 'minutes', minutesId),
    };
  });
  if (error) throw error;
  return minutes;
}

/** Starts the account's recordings that wait for credit, oldest first, within the balance. */
export async function startRecordingsAwaitingCredit(account) {
  for (const transcription of await listTranscriptionsAwaitingCredit(account)) {
    await startProcessing(account, transcription);
  }
}

export async function addCredit(account, entry) {
  await insertCreditEntry(account, entry);
  await startRecordingsAwaitingCredit(account);
}

/** Starts the recordings that have waited for a model of one of `languages`. */
export async function startRecordingsAwaitingModel(context, languages) {
  for (const { recordingId } of await listTranscriptionsAwaitingModel(
    context.database,
    languages,
  )) {
    await withOwnerLock(context.database, 'recording', recordingId, async (account) => {
      const transcription = await findTranscription(account.database, recordingId);
      if (transcription?.status !== 'recorded') return;
      await startProcessingIfSupported(context, account, transcription);
    });
  }
}
