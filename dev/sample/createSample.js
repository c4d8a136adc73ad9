import { findUserByEmail } from '@chalkline/backend/repositories/accounts';
import { listCreditEntries } from '@chalkline/backend/repositories/credit';
import { grantCredit } from '@chalkline/backend/services/purchases';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { convertToTimestamp } from '@chalkline/domain/localDateTime';
import { previousTuesday } from 'date-fns/previousTuesday';
import { importOpenItems } from '../../mobile/src/db/itemImport.js';
import {
  createRecord,
  deleteRecord,
  listRecords,
  updateRecord,
} from '../../mobile/src/db/records.js';
import { setCredit } from '../../test/support/testServer/seeds.js';
import { getDateAfter } from './buildDraft.js';
import { seedMeeting, MEETING_TIME } from './seedMeeting.js';
import { COMPANY, IMPORTED_ITEMS, MEETINGS, PROJECT, SAMPLE_EMAIL } from './project.js';
import { storeMediaFile } from './reviewMinutes.js';
import { withSamplePhone } from './samplePhone.js';

const SAMPLE_CREDIT_MINUTES = 600;

/** The last meeting was on the latest Tuesday before today. */
function getHeldAt(meetingIndex) {
  const weekOffset = meetingIndex - (MEETINGS.length - 1);
  return convertToTimestamp(
    `${getDateAfter(previousTuesday(new Date()), 7 * weekOffset)}T${MEETING_TIME}`,
  );
}

async function createProject(phone, transaction) {
  // An interrupted run leaves an unfinished project.
  for (const { id } of await listRecords(transaction, 'project', { name: PROJECT.name })) {
    await deleteRecord(transaction, 'project', id);
  }
  const logoKey = await storeMediaFile(phone, transaction, 'logo.png');
  await updateRecord(transaction, 'company', COMPANY_ID, { ...COMPANY, logoKey });

  const createdAt = getHeldAt(0);
  const projectId = await createRecord(transaction, 'project', { ...PROJECT, createdAt });
  const items = IMPORTED_ITEMS.map(({ dueInDays, ...item }) => ({
    ...item,
    raisedOn: getDateAfter(createdAt, -7),
    dueDate: getDateAfter(createdAt, dueInDays),
  }));
  await importOpenItems(transaction, { projectId, items });
  return projectId;
}

// The purchase is the last step, so it marks a complete sample.
async function hasSample({ database }) {
  const member = await findUserByEmail(database, SAMPLE_EMAIL);
  const entries = member ? await listCreditEntries({ database, userId: member.id }) : [];
  return entries.some(({ kind }) => kind === 'purchase');
}

/** Gives the sample member the sample project, once, through the API at `serverUrl`. */
export async function createSample({ serverContext, serverUrl }) {
  if (await hasSample(serverContext)) return;
  await withSamplePhone({ serverContext, serverUrl }, async (phone) => {
    const { id: userId } = await findUserByEmail(serverContext.database, SAMPLE_EMAIL);
    await setCredit(serverContext, userId, 0);
    await phone.sync.syncNow();
    const projectId = await phone.database.runTransaction((transaction) =>
      createProject(phone, transaction),
    );
    for (const [meetingIndex, meeting] of MEETINGS.entries()) {
      await seedMeeting(
        { phone, serverContext },
        { projectId, meeting, heldAt: getHeldAt(meetingIndex) },
      );
    }
    await grantCredit(serverContext, { userId, minutes: SAMPLE_CREDIT_MINUTES, kind: 'purchase' });
  });
}
