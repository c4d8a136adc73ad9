import { randomUUID } from 'node:crypto';
import { getBalance } from '@chalkline/backend/repositories/credit';
import { findTranscriptionOfMinutes } from '@chalkline/backend/repositories/transcriptions';
import { withAccountLock, withOwnerLock } from '@chalkline/backend/services/access';
import { storeDraft } from '@chalkline/backend/services/drafts';
import { buildMeetingContext } from '@chalkline/backend/services/meetingContext';
import { addCredit } from '@chalkline/backend/services/processing';
import { createRecord } from '@chalkline/backend/services/records';
import { recording } from '@chalkline/domain/entities/recording';

export async function setCredit({ database }, userId, minutes) {
  const users =
    userId === 'all' ? await database.selectFrom('users').select('id').execute() : [{ id: userId }];
  if (users.length === 0) throw new Error('setCredit found no account: wait for the first sync');
  for (const user of users) {
    await withAccountLock({ database, userId: user.id }, async (account) => {
      const addedMinutes = minutes - (await getBalance(account));
      await addCredit(account, { kind: 'grant', minutes: addedMinutes });
    });
  }
}

async function findOrCreateRecordingId(account, minutesId) {
  const transcription = await findTranscriptionOfMinutes(account.database, minutesId);
  if (transcription) return transcription.recordingId;
  const recordingId = randomUUID();
  await createRecord(account, recording, recordingId, {
    minutesId,
    createdAt: new Date().toISOString(),
  });
  return recordingId;
}

/** Returns `{ recordingId, meeting, draft }`. A recording that this creates has no audio. */
export async function seedDraft({ database }, { minutesId, transcript, draft: givenDraft }) {
  const withLock = (callback) => withOwnerLock(database, 'minutes', minutesId, callback);
  const meeting = await withLock((account) => buildMeetingContext(account, minutesId));
  if (!meeting) throw new Error(`minutes (${minutesId}) are not on the server: wait for the sync`);
  const { draftMinutes } = await import('@chalkline/engine/minutes/draftMinutes');
  const draft = {
    agendaItems: [],
    ...(givenDraft ?? (await draftMinutes({ transcript, meeting }))),
  };

  return withLock(async (account) => {
    const recordingId = await findOrCreateRecordingId(account, minutesId);
    await storeDraft(account, { recordingId, minutesId }, { transcript, ...draft });
    return { recordingId, meeting, draft };
  });
}
