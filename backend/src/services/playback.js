import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { AppError } from '@chalkline/domain/errors';
import { appendChunks, listParts } from '../core/audioParts.js';
import { storeLocalFile, withTemporaryDirectory } from '../core/localFiles.js';
import { getRecordingPrefix } from '../core/objectKeys.js';
import { writePlaybackFile } from '../core/playbackFile.js';
import { listChunks } from '../repositories/chunks.js';
import { findTranscription, setPlaybackFile } from '../repositories/transcriptions.js';
import { authorizeAudioAccess } from './recordings.js';
import { authenticateToken } from './sessions.js';

const LINK_TTL_SEC = 12 * 60 * 60;

const getLinkAudience = (recordingId) => `audio:${recordingId}`;

/** Stores the playback file of a complete recording, unless it has one or is deleted. */
export async function preparePlayback({ database, storage, settings }, recordingId, signal) {
  const transcription = await findTranscription(database, recordingId);
  if (!transcription || transcription.playbackKey) return;
  await withTemporaryDirectory(async (directory) => {
    const chunks = await listChunks(database, recordingId);
    await appendChunks(storage, chunks, directory);
    const outputPath = path.join(directory, 'playback.m4a');
    const { ffmpegPath } = settings;
    await writePlaybackFile(listParts(chunks, directory), { outputPath, ffmpegPath, signal });

    const playbackKey = `${getRecordingPrefix(recordingId)}playback-${randomUUID()}.m4a`;
    const playbackBytes = await storeLocalFile(storage, playbackKey, outputPath);
    const isStored = await setPlaybackFile(database, recordingId, { playbackKey, playbackBytes });
    if (!isStored) await storage.removeObjects(playbackKey);
  });
}

/** Returns a path that plays without a header, until it expires or `session` ends. */
export async function createAudioLink(context, session, recordingId) {
  const account = { database: context.database, userId: session.userId };
  const { measuredDurationSec, uploadedBytes } = await authorizeAudioAccess(account, recordingId);
  if (measuredDurationSec === null) {
    const message = `recording (${recordingId}) has no complete, readable audio`;
    throw new AppError('UPLOAD_INCOMPLETE', message, { uploadedBytes });
  }
  // A worker has usually prepared the file. If not, concurrent requests share one conversion.
  await context.runSingleFlight(`playback:${recordingId}`, () =>
    preparePlayback(context, recordingId),
  );
  const token = await context.tokens.signToken(
    { sid: session.id },
    { audience: getLinkAudience(recordingId), ttlSec: LINK_TTL_SEC },
  );
  return { path: `/recordings/${recordingId}/audio?token=${token}` };
}

export async function getLinkedAudio(context, recordingId, token) {
  const { userId } = await authenticateToken(context, token, getLinkAudience(recordingId));
  const account = { database: context.database, userId };
  const { playbackKey, playbackBytes } = await authorizeAudioAccess(account, recordingId);
  return { objectKey: playbackKey, sizeBytes: playbackBytes, contentType: 'audio/mp4' };
}
