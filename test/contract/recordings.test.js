import { hash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { TIMESTAMP } from '../sync/support/records.js';
import { openAccount } from './account.js';
import { describeEachBackend } from './backends.js';

const AUDIO = readFileSync(new URL('../fixtures/audio/site-meeting.opus', import.meta.url));

describeEachBackend((backend) => {
  async function uploadAudio(bytes) {
    const account = await openAccount(backend);
    const { server, minutesId } = account;
    const recordingId = randomUUID();
    const fields = { minutesId, durationSec: 55, createdAt: TIMESTAMP };
    await account.sendMutation('create', 'recording', recordingId, { fields });
    await server.uploadChunk(recordingId, { offset: 0, partIndex: 0, bytes });
    const parts = [{ sizeBytes: AUDIO.length, sha256: hash('sha256', AUDIO) }];
    const processMinutes = () => server.processMinutes(minutesId, { recordingId, parts });
    return { ...account, recordingId, processMinutes };
  }

  test('the upload status counts the stored bytes', async () => {
    const { server, recordingId } = await uploadAudio(AUDIO);
    expect(await server.getUploadStatus(recordingId)).toEqual({ uploadedBytes: AUDIO.length });
  });

  test('a chunk at another offset gets a 409 with uploadedBytes', async () => {
    const { server, recordingId } = await uploadAudio(AUDIO.subarray(0, 100));
    await expect(
      server.uploadChunk(recordingId, { offset: 0, partIndex: 0, bytes: AUDIO }),
    ).rejects.toMatchObject({ code: 'OFFSET_MISMATCH', details: { uploadedBytes: 100 } });
  });

  test('an incomplete upload is not processed', async () => {
    const { processMinutes } = await uploadAudio(AUDIO.subarray(0, 100));
    await expect(processMinutes()).rejects.toMatchObject({
      code: 'UPLOAD_INCOMPLETE',
      details: { uploadedBytes: 100 },
    });
  });

  test('a part with a wrong checksum is dropped', async () => {
    const { processMinutes } = await uploadAudio(Buffer.alloc(AUDIO.length));
    await expect(processMinutes()).rejects.toMatchObject({
      code: 'CHECKSUM_MISMATCH',
      details: { uploadedBytes: 0 },
    });
  });

  test('a complete upload makes the minutes "processing"', async () => {
    const { processMinutes, minutesId } = await uploadAudio(AUDIO);
    expect(await processMinutes()).toMatchObject({ id: minutesId, status: 'processing' });
  });

  test('a repeated request is charged once', async () => {
    const { server, processMinutes, minutesId } = await uploadAudio(AUDIO);
    await processMinutes();
    await processMinutes();
    expect((await server.getCreditHistory()).entries).toMatchObject([
      { kind: 'charge', minutes: -1, minutesId },
      { kind: 'trial' },
    ]);
  });

  test('insufficient credit gets a 402 with the missing minutes', async () => {
    const { processMinutes } = await uploadAudio(AUDIO);
    await backend.setCredit('all', 0);
    await expect(processMinutes()).rejects.toMatchObject({
      status: 402,
      details: { missingMinutes: 1 },
    });
  });

  test('new credit starts a waiting recording', async () => {
    const { server, processMinutes, minutesId } = await uploadAudio(AUDIO);
    await backend.setCredit('all', 0);
    await expect(processMinutes()).rejects.toThrow();
    await backend.setCredit('all', 5);
    expect((await server.getMinutes(minutesId)).status).toBe('processing');
  });

  test('deleting the recording leaves the minutes "ready"', async () => {
    const { server, sendMutation, minutesId, recordingId } = await uploadAudio(AUDIO);
    await sendMutation('delete', 'recording', recordingId);
    expect((await server.getMinutes(minutesId)).status).toBe('ready');
  });
});
