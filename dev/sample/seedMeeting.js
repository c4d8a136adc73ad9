import { getObjectionDeadline } from '@chalkline/domain/series';
import { addHours } from 'date-fns/addHours';
import { createObjection } from '../../mobile/src/db/objections.js';
import { getRecord, updateRecord } from '../../mobile/src/db/records.js';
import { buildSnapshot } from '../../mobile/src/db/snapshot.js';
import { importRecording } from '../../mobile/src/recording/importRecording.js';
import { createVersion } from '../../mobile/src/store/createVersion.js';
import { renderSnapshotPdf } from '../../mobile/src/store/documents.js';
import { seedDraft } from '../../test/support/testServer/seeds.js';
import { buildDraft, getDateAfter } from './buildDraft.js';
import { getMediaUrl, PEOPLE, PROJECT } from './project.js';
import { reviewMinutes } from './reviewMinutes.js';

export const MEETING_TIME = '09:30';
const HOURS_UNTIL_SENT = 2;
const DAYS_UNTIL_OBJECTION = 2;

// `flush` also sends the media, and `syncNow` reports a failure.
async function syncPhone({ sync }) {
  await sync.flush();
  await sync.syncNow();
}

/** Mails the minutes, backdated to the day of their meeting. */
async function sendMinutes(phone, { id, heldAt }) {
  const snapshot = await buildSnapshot(phone.database, id);
  const issuedOn = getDateAfter(heldAt, 0);
  const rendered = await renderSnapshotPdf(phone, {
    ...snapshot,
    issue: { ...snapshot.issue, issuedOn },
    objectionDeadline: getObjectionDeadline(issuedOn, PROJECT.objectionPeriodDays),
  });
  await createVersion(phone, {
    rendered,
    kind: 'sent',
    sentTo: Object.values(PEOPLE).flatMap(({ email }) => email ?? []),
    sentAt: addHours(heldAt, HOURS_UNTIL_SENT).toISOString(),
  });
}

/** Takes `meeting` from its upload to its sent minutes. The account must have no credit. */
export async function seedMeeting({ phone, serverContext }, { projectId, meeting, heldAt }) {
  const { database } = phone;
  const file = { uri: getMediaUrl(`${meeting.name}.opus`) };
  const minutesId = await importRecording(phone, { file, projectId, type: 'site_meeting', heldAt });
  await database.runTransaction((transaction) =>
    updateRecord(transaction, 'minutes', minutesId, { nextMeetingTime: MEETING_TIME }),
  );
  await syncPhone(phone);
  // Without credit the audio stays unprocessed, and the fixed draft replaces the engine's.
  await seedDraft(serverContext, { minutesId, draft: await buildDraft(meeting, heldAt) });
  await syncPhone(phone);

  const minutes = await getRecord(database, 'minutes', minutesId);
  await reviewMinutes(phone, minutes, meeting);
  if (!meeting.isUnsent) await sendMinutes(phone, minutes);
  if (meeting.objection) {
    const raisedOn = getDateAfter(heldAt, DAYS_UNTIL_OBJECTION);
    await database.runTransaction((transaction) =>
      createObjection(transaction, { ...meeting.objection, minutesId, raisedOn }),
    );
  }
  await syncPhone(phone);
}
