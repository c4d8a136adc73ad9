import { listCheckpoints } from '../db/activeRecordings.js';
import { createChunkWriter } from './chunkWriter.js';
import { cancelNotifications } from './recordingNotifications.js';
import { enqueueRecording, estimateDurationSec } from './recordingRecords.js';
import { repairChunks } from './repairChunks.js';

async function recoverRecording(context, storedCheckpoint) {
  await repairChunks(context, storedCheckpoint);
  const chunkWriter = createChunkWriter(context, storedCheckpoint);
  await chunkWriter.closeSource();
  const checkpoint = chunkWriter.getCheckpoint();
  await enqueueRecording(context, checkpoint, estimateDurationSec(context, checkpoint));
}

/** Queues each recording that a kill cut off, and returns its `{ minutesId, reason }`. */
export async function recoverRecordings(context) {
  const outcomes = [];
  for (const checkpoint of await listCheckpoints(context.database)) {
    const { minutesId, recordingId } = checkpoint;
    await cancelNotifications(context.device);
    try {
      await recoverRecording(context, checkpoint);
      outcomes.push({ minutesId, reason: 'recovered' });
    } catch (error) {
      // A full disk must not block the launch. The checkpoint stays for the next one.
      console.warn(`Recovery of recordingId (${recordingId}) failed`, error);
      outcomes.push({ minutesId, reason: 'recoveryFailed' });
    }
  }
  return outcomes;
}
