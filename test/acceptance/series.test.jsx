import { createHash } from 'node:crypto';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { changeHeldAt } from '../../mobile/src/db/changeHeldAt.js';
import { launchMember } from '../support/accountFlows.js';
import { createEmail } from '../support/createEmail.js';
import { pressAndReadSharedFile, previewMinutes, sendPreview } from '../support/exportFlows.js';
import { readPdfText } from '../support/readPdf.js';
import { startTestServer } from '../support/testServer.js';
import {
  pressButton,
  recordMeeting,
  seedProject,
  waitForMinutesStatus,
  waitForRoute,
} from '../support/userFlows.js';

// Week 1 raises the roof repair for Friday, and the plans for Wednesday, which stay open.
// Week 2 moves the repair to 20 March, and week 3 reports it done.
const WEEKS = [
  { weekNumber: 1, heldAt: '2026-03-10T11:00:00.000Z', durationSec: 33 },
  {
    weekNumber: 2,
    heldAt: '2026-03-17T11:00:00.000Z',
    durationSec: 20,
    proposal: '01.01 moved to 20 Mar 2026',
  },
  {
    weekNumber: 3,
    heldAt: '2026-03-24T11:00:00.000Z',
    durationSec: 16,
    proposal: '01.01 reported done',
  },
];

const clientEmail = createEmail();
const meetings = [];
let server, phone, projectId;

/** Records offline and dates the minutes back, so that spoken dates count from `heldAt`. */
async function recordWeek({ weekNumber, heldAt, durationSec }) {
  phone.setOnline(false);
  phone.microphone.setInput(
    path.join(__dirname, `../fixtures/audio/series-week-${weekNumber}.opus`),
  );
  const minutesId = await recordMeeting(phone, { projectId, durationSec });
  await phone.writeDatabase((transaction) => changeHeldAt(transaction, minutesId, heldAt));
  phone.setOnline(true);
  await waitForMinutesStatus(phone, minutesId, 'ready');
  return minutesId;
}

async function getRoofItem() {
  const [openItem] = await phone.listRecords('openItem', { projectId, number: '01.01' });
  return openItem;
}

async function holdMeeting(week) {
  await phone.launchApp();
  const minutesId = await recordWeek(week);
  const itemBeforeReview = await getRoofItem();
  if (week.proposal) {
    await screen.findByText(week.proposal);
    await pressButton('Accept');
    await screen.findByText('Item updated');
  }
  await previewMinutes(phone, minutesId);
  await sendPreview(phone, clientEmail);
  const [pdf, calendarFile] = (await server.waitForMail({ to: clientEmail })).attachments;
  return {
    minutesId,
    itemBeforeReview,
    pdf,
    calendarFile,
    pdfText: await readPdfText(pdf.content),
  };
}

beforeAll(async () => {
  server = await startTestServer();
  ({ phone } = await launchMember(server));
  projectId = await seedProject(phone);
});

for (const week of WEEKS) {
  beforeAll(async () => {
    meetings.push(await holdMeeting(week));
  });
}

afterAll(() => server.stop());

test('the first PDF lists the repair as new, due on the Friday', () => {
  expect(meetings[0].pdfText).toMatch(
    /01\.01 Repair the roof\D*New · Speaker 2 · due 13 Mar 2026/i,
  );
});

test('the second PDF carries the repair with its new and its first due date', () => {
  expect(meetings[1].pdfText).toMatch(
    /Carried over 01\.01 Repair the roof.* 20 Mar 2026 first due 13 Mar 2026/i,
  );
});

test('the third PDF lists the repair as done', () => {
  expect(meetings[2].pdfText).toMatch(/Done 01\.01 Repair the roof/i);
});

test.each([2, 3])('PDF %i lists the item that nobody mentioned as overdue', (weekNumber) => {
  expect(meetings[weekNumber - 1].pdfText).toMatch(/Overdue 01\.02 Send .* 11 Mar 2026/i);
});

test.each([1, 2, 3])('PDF %i has its number in the series', (weekNumber) => {
  expect(meetings[weekNumber - 1].pdfText).toContain(`Site meeting no. ${weekNumber}`);
});

test('a proposal changes nothing until it is accepted', () => {
  expect(meetings.slice(1).map(({ itemBeforeReview }) => itemBeforeReview)).toMatchObject([
    { dueDate: '2026-03-13', doneAt: null },
    { dueDate: '2026-03-20', doneAt: null },
  ]);
});

test('the first mail carries the spoken next meeting as an .ics file', () => {
  const calendarText = Buffer.from(meetings[0].calendarFile.content).toString();

  expect(calendarText).toContain('DTSTART;VALUE=DATE:20260317');
});

describe('after the third meeting', () => {
  beforeEach(() => phone.launchApp());

  test('the later meetings make no copies of the items', async () => {
    const openItems = await phone.listRecords('openItem', { projectId });

    expect(openItems.map(({ number }) => number)).toEqual(['01.01', '01.02']);
  });

  test('the first minutes still print as they were sent', async () => {
    const pdfBytes = await previewMinutes(phone, meetings[0].minutesId);

    expect(await readPdfText(pdfBytes)).toBe(meetings[0].pdfText);
  });

  test('the history of the repair leads through all three meetings', async () => {
    await phone.navigateToScreen('OpenItemDetail', { openItemId: (await getRoofItem()).id });

    expect(await screen.findAllByText(/Mar 2026 · Site meeting no\. \d/)).toHaveLength(3);
  });

  test('a spoken word leads from Search to the transcript of its meeting', async () => {
    await phone.navigateToScreen('Search', { searchText: 'kitchen' });
    await pressButton(/Speaker \d · 00:\d\d/);

    expect(await waitForRoute(phone, 'Transcript')).toMatchObject({
      minutesId: meetings[0].minutesId,
    });
  });

  test('the archive holds the three mailed PDFs', async () => {
    const computeChecksum = (bytes) => createHash('sha256').update(bytes).digest('hex');
    await phone.navigateToScreen('ExportProject', { projectId });

    const { bytes } = await pressAndReadSharedFile(phone, 'Export as ZIP');

    const pdfs = unzipSync(new Uint8Array(bytes), { filter: ({ name }) => name.endsWith('.pdf') });
    expect(Object.values(pdfs).map(computeChecksum)).toEqual(
      meetings.map(({ pdf }) => computeChecksum(pdf.content)),
    );
  });
});
