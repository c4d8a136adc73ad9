import { submitRecording } from '../../../backend/test/support/recordings.js';
import { waitUntil } from '../../../backend/test/support/waitUntil.js';

/** Returns the id of the minutes. No worker may run meanwhile. */
export async function submitWithOneAttemptLeft(server, client, audio) {
  const { minutesId, recordingId } = await submitRecording(client, [audio]);
  await server.runQuery(
    `update transcriptions set "attemptCount" = 5, "checkpointLanguage" = 'en'
    where "recordingId" = $1`,
    [recordingId],
  );
  return minutesId;
}

export function waitForFinalStatus(client, minutesId) {
  return waitUntil(async () => {
    const { status } = await client.getMinutes(minutesId);
    return status !== 'processing' && status;
  });
}
