import { expect } from 'vitest';
import { createRecording, deleteRecording } from '../../mobile/src/recording/recordingRecords.js';
import { test as syncTest } from '../sync/support/fixtures.js';
import { createSentVersion, TIMESTAMP } from '../sync/support/records.js';

const test = syncTest.extend({
  recording: async ({ phone, meeting: { projectId } }, use) => {
    const context = { ...(await phone.getContext()), device: phone.device };
    const checkpoint = await createRecording(context, { projectId, type: 'meeting' });
    await use({ ...checkpoint, projectId, discard: () => deleteRecording(context, checkpoint) });
  },
});

test('discarding deletes the items typed during the meeting', async ({ phone, recording }) => {
  const { projectId, minutesId } = recording;
  await phone.createRecord('openItem', { projectId, minutesId, number: '1', createdAt: TIMESTAMP });
  await recording.discard();
  expect(await phone.listRecords('openItem')).toEqual([]);
});

test('discarding keeps minutes that were shared meanwhile', async ({ phone, recording }) => {
  await createSentVersion(phone, recording.minutesId);
  await recording.discard();
  expect((await phone.getRecord('minutes', recording.minutesId)).deletedAt).toBeNull();
});
