import { MAX_CHUNK_BYTES } from '@chalkline/domain/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createGuest } from './support/apiClient.js';
import { storeDraft } from './support/drafts.js';
import {
  createRecording,
  createSilentAudio,
  describeParts,
  repeatAudio,
  requestProcessing,
  submitRecording,
  uploadChunk,
  uploadRecording,
} from './support/recordings.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer({ hasWorker: false });
const audio = createSilentAudio(61);
let guest;

beforeEach(async () => {
  guest = await createGuest(server);
});

describe('chunks', () => {
  test('a wrong offset returns OFFSET_MISMATCH with uploadedBytes', async () => {
    const { recordingId } = await uploadRecording(guest, [Buffer.alloc(100)]);
    const { body } = await uploadChunk(guest, recordingId, Buffer.alloc(100), { offset: 0 });
    expect(body.error).toMatchObject({ code: 'OFFSET_MISMATCH', details: { uploadedBytes: 100 } });
  });

  test('of concurrent uploads to one offset, one is stored', async () => {
    const { recordingId } = await createRecording(guest);
    const uploads = Array.from({ length: 3 }, () => uploadChunk(guest, recordingId, audio));
    expect((await Promise.all(uploads)).map(({ status }) => status).sort()).toEqual([
      200, 409, 409,
    ]);
  });

  test.each([
    ['an empty chunk', 'VALIDATION_FAILED', 0, 0],
    ['a skipped part', 'VALIDATION_FAILED', 10, 1],
    ['a chunk past the limit', 'PAYLOAD_TOO_LARGE', MAX_CHUNK_BYTES + 1, 0],
  ])('%s is refused with %s', async (_description, expectedCode, sizeBytes, partIndex) => {
    const { recordingId } = await createRecording(guest);
    const response = await uploadChunk(guest, recordingId, Buffer.alloc(sizeBytes), { partIndex });
    expect(response.errorCode).toBe(expectedCode);
  });

  test('the connection stays open after a chunk past the limit', async () => {
    const { recordingId } = await createRecording(guest);
    const { headers } = await uploadChunk(guest, recordingId, Buffer.alloc(MAX_CHUNK_BYTES + 1));
    expect(headers.get('connection')).not.toBe('close');
  });

  test('a second recording of the same minutes is refused', async () => {
    const { minutesId } = await createRecording(guest);
    await expect(guest.createRecord('recording', { minutesId })).rejects.toThrow('already have');
  });
});

describe('the check of an upload', () => {
  test('refuses missing bytes', async () => {
    const recording = await uploadRecording(guest, [audio]);
    const { body } = await requestProcessing(guest, {
      ...recording,
      parts: describeParts([audio, audio]),
    });
    expect(body.error).toMatchObject({
      code: 'UPLOAD_INCOMPLETE',
      details: { uploadedBytes: audio.length },
    });
  });

  test('drops a corrupt part, so that it can be uploaded again', async () => {
    const upload = await uploadRecording(guest, [audio, Buffer.alloc(audio.length)]);
    const recording = { ...upload, parts: describeParts([audio, audio]) };
    const { code, details } = (await requestProcessing(guest, recording)).body.error;
    await uploadChunk(guest, recording.recordingId, audio, {
      offset: details.uploadedBytes,
      partIndex: 1,
    });
    expect(code).toBe('CHECKSUM_MISMATCH');
    expect((await requestProcessing(guest, recording)).status).toBe(202);
  });

  describe.each([
    ['AUDIO_EMPTY', []],
    ['AUDIO_UNREADABLE', [Buffer.from('This is no audio.')]],
    ['AUDIO_TOO_LONG', [repeatAudio(audio, 270)]],
  ])('that finds %s', (expectedCode, parts) => {
    test('fails the minutes with that code', async () => {
      const { minutesId, response } = await submitRecording(guest, parts);
      expect(response.errorCode).toBe(expectedCode);
      expect(await guest.getMinutes(minutesId)).toMatchObject({
        status: 'failed',
        statusReason: expectedCode,
      });
    });

    test('charges nothing', async () => {
      await submitRecording(guest, parts);
      expect(await guest.getBalance()).toBe(30);
    });
  });
});

describe('the charge', () => {
  test('is the measured duration, rounded up to minutes', async () => {
    await submitRecording(guest, [audio]);
    expect(await guest.getBalance()).toBe(28);
  });

  test('is made once for concurrent requests', async () => {
    const recording = await uploadRecording(guest, [audio]);
    const responses = await Promise.all(
      Array.from({ length: 3 }, () => requestProcessing(guest, recording)),
    );
    expect(responses.map(({ status }) => status)).toEqual([202, 202, 202]);
    expect(await guest.getBalance()).toBe(28);
  });

  test('cannot spend the same credit on two recordings', async () => {
    await server.setCredit(guest.userId, 3);
    const recordings = [
      await uploadRecording(guest, [audio]),
      await uploadRecording(guest, [audio]),
    ];
    await Promise.all(recordings.map((recording) => requestProcessing(guest, recording)));
    expect(await guest.getBalance()).toBe(1);
  });

  test('is refunded when the recording is deleted before its draft', async () => {
    const { recordingId } = await submitRecording(guest, [audio]);
    await guest.deleteRecord('recording', recordingId);
    expect(await guest.getBalance()).toBe(30);
  });

  test('is kept when the recording is deleted after its draft', async () => {
    const { minutesId, recordingId } = await submitRecording(guest, [audio]);
    await storeDraft(server, minutesId);
    await guest.deleteRecord('recording', recordingId);
    expect(await guest.getBalance()).toBe(28);
  });

  test('is not repeated for a corrected language', async () => {
    const { minutesId } = await submitRecording(guest, [audio]);
    await guest.patchRecord('minutes', minutesId, { language: 'de' });
    await storeDraft(server, minutesId);
    await guest.patchRecord('minutes', minutesId, { language: 'en' });
    expect((await requestProcessing(guest, { minutesId })).body.status).toBe('processing');
    expect(await guest.getBalance()).toBe(28);
  });
});

describe('with too little credit', () => {
  beforeEach(() => server.setCredit(guest.userId, 1));

  test('the response names the missing minutes', async () => {
    const { response } = await submitRecording(guest, [audio]);
    expect(response).toMatchObject({
      status: 402,
      body: { error: { details: { missingMinutes: 1 } } },
    });
  });

  test('the minutes wait with their reason', async () => {
    const { minutesId } = await submitRecording(guest, [audio]);
    expect(await guest.getMinutes(minutesId)).toMatchObject({
      status: 'recorded',
      statusReason: 'INSUFFICIENT_CREDIT',
      missingCreditMinutes: 1,
    });
  });

  test('processing starts automatically once credit arrives', async () => {
    const { minutesId } = await submitRecording(guest, [audio]);
    await server.setCredit(guest.userId, 2);
    expect(await guest.getMinutes(minutesId)).toMatchObject({
      status: 'processing',
      statusReason: null,
    });
  });

  test('processing starts automatically after a refund', async () => {
    await server.setCredit(guest.userId, 2);
    const paid = await submitRecording(guest, [audio]);
    const waiting = await submitRecording(guest, [audio]);
    await guest.deleteRecord('recording', paid.recordingId);
    expect((await guest.getMinutes(waiting.minutesId)).status).toBe('processing');
  });

  test('new credit is not spent on a deleted project', async () => {
    const { projectId } = await submitRecording(guest, [audio]);
    await guest.deleteRecord('project', projectId);
    await server.setCredit(guest.userId, 2);
    expect(await guest.getBalance()).toBe(2);
  });

  test('processing starts when a project is restored after credit arrived', async () => {
    const { projectId, minutesId } = await submitRecording(guest, [audio]);
    await guest.deleteRecord('project', projectId);
    await server.setCredit(guest.userId, 2);
    await guest.restoreRecord('project', projectId);
    expect((await guest.getMinutes(minutesId)).status).toBe('processing');
  });
});

test('a retry does not change ready minutes', async () => {
  const { minutesId } = await submitRecording(guest, [audio]);
  await storeDraft(server, minutesId);
  expect((await requestProcessing(guest, { minutesId })).body.status).toBe('ready');
});
