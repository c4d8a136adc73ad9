import { beforeAll, describe, expect, test } from 'vitest';
import { createGuest } from './support/apiClient.js';
import {
  createSilentAudio,
  createSpeechAudio,
  requestProcessing,
  submitRecording,
  uploadRecording,
  waitForStatus,
  waitUntilQueueIsIdle,
} from './support/recordings.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const speech = createSpeechAudio();

async function findTranscription(recordingId) {
  const [row] = await server.runQuery('select * from transcriptions where "recordingId" = $1', [
    recordingId,
  ]);
  return row;
}

describe('a spoken meeting', () => {
  let guest;
  let recording;

  beforeAll(async () => {
    guest = await createGuest(server);
    recording = await submitRecording(guest, [speech]);
    await waitForStatus(guest, recording.minutesId, 'ready');
  });

  test.each(['agendaItem', 'openItem'])(
    'yields %s records that cite the transcript',
    async (entityName) => {
      const segmentIds = (await guest.listRecords('transcriptSegment')).map(({ id }) => id);
      const [line] = await guest.listRecords(entityName);
      expect(segmentIds).toContain(line.segmentIds[0]);
    },
  );

  test('records which models transcribed it', async () => {
    const { models } = await guest.findRecord('recording', recording.recordingId);
    expect(models.speech).toEqual(expect.any(String));
  });

  test('stays ready when the request to process it is repeated', async () => {
    expect((await requestProcessing(guest, recording)).body.status).toBe('ready');
  });

  test('has its checkpoints deleted', async () => {
    expect(await server.runQuery('select id from checkpoints')).toEqual([]);
  });
});

describe('silence', () => {
  let guest;
  let minutes;

  beforeAll(async () => {
    guest = await createGuest(server);
    const { minutesId } = await submitRecording(guest, [createSilentAudio(5)]);
    minutes = await waitForStatus(guest, minutesId, 'failed');
  });

  test('fails with NO_SPEECH', () => {
    expect(minutes.statusReason).toBe('NO_SPEECH');
  });

  test('is refunded', async () => {
    expect(await guest.getBalance()).toBe(30);
  });

  test('can be retried', async () => {
    const response = await requestProcessing(guest, { minutesId: minutes.id });
    expect(response.body.status).toBe('processing');
  });
});

describe('a meeting that is still running', () => {
  test('is transcribed as its chunks arrive', async () => {
    const { recordingId } = await uploadRecording(await createGuest(server), [speech]);
    await waitUntilQueueIsIdle(server);
    expect((await findTranscription(recordingId)).processedSec).toBeGreaterThan(0);
  });

  test('shows nothing before it is paid for', async () => {
    const guest = await createGuest(server);
    const { minutesId } = await uploadRecording(guest, [speech]);
    await waitUntilQueueIsIdle(server);
    expect(await guest.listRecords('transcriptSegment')).toEqual([]);
    expect(await guest.getMinutes(minutesId)).toMatchObject({ status: 'recorded', progress: null });
  });

  test('is transcribed only up to the balance, over all recordings', async () => {
    const guest = await createGuest(server);
    await server.setCredit(guest.userId, 1);
    const first = await uploadRecording(guest, [speech, speech]);
    const second = await uploadRecording(guest, [speech, speech]);
    await waitUntilQueueIsIdle(server);
    const firstSec = (await findTranscription(first.recordingId)).processedSec;
    const secondSec = (await findTranscription(second.recordingId)).processedSec;
    expect(firstSec + secondSec).toBeLessThanOrEqual(60);
  });
});
