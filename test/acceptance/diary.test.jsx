import { getSectionValueId } from '@chalkline/domain/sections';
import { screen, waitFor } from '@testing-library/react-native';
import { previewMinutes, readShownPdf, sharePreview } from '../support/exportFlows.js';
import { createPhone } from '../support/phone.jsx';
import { readPdfPages, readPdfText } from '../support/readPdf.js';
import { draftGermanMinutes, recordFixture } from '../support/sectionFlows.js';
import { startTestServer } from '../support/testServer.js';
import {
  enterText,
  pressButton,
  seedMinutes,
  seedProject,
  waitForRoute,
} from '../support/userFlows.js';

const type = 'site_diary';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

describe('a diary dictated in English', () => {
  let phone, minutesId, pdfText;

  beforeAll(async () => {
    ({ phone, minutesId } = await recordFixture(server, {
      type,
      fixtureName: 'site-diary.opus',
      durationSec: 40,
    }));
    pdfText = await readPdfText(await previewMinutes(phone, minutesId));
  });

  test.each([
    ['the low', /Low −3 °C/],
    ['the high', /High 6 °C/],
    ['the working hours', /Start 07:00 Finish 16:00/],
    ['the head counts and their total', /Roofing 4 Electricians 5 People in total 9/],
    ['the plant', /Plant The tower crane/],
    ['the delivery', /Deliveries The windows were delivered/],
    ['the work done', /Work done We finished the walls/],
    ['the instruction', /Instructions The architect instructed us/],
  ])('prints %s', (description, expected) => {
    expect(pdfText).toMatch(expected);
  });

  test('prints a head count as it was corrected in the editor', async () => {
    await phone.launchApp();
    await phone.navigateToScreen('MinutesEditor', { minutesId });
    await enterText('People: Electricians', '6');
    await screen.findByText('Total 10');

    expect(await readPdfText(await previewMinutes(phone, minutesId))).toContain('Electricians 6');
  });
});

describe('a German diary drafted from a transcript', () => {
  const turns = [
    'Wetter: bedeckt. Morgens minus zwei Grad, mittags sieben Grad.',
    'Arbeitszeit von halb acht bis sechzehn Uhr.',
    'Firma Rehbein mit acht, nein, mit neun Mann. Elektro Sauter war zu zweit.',
    'Morgen kommen vier Dachdecker.',
    'Die Decke über dem Erdgeschoss wurde betoniert.',
  ].map((text) => [1, text]);
  let phone, projectId, minutesId, laterMinutesId, pdfText;

  beforeAll(async () => {
    const heldAt = '2026-03-10T12:00:00.000Z';
    ({ phone, projectId, minutesId } = await draftGermanMinutes(server, { type, heldAt, turns }));
    laterMinutesId = await seedMinutes(phone, {
      projectId,
      type,
      heldAt: '2026-03-12T12:00:00.000Z',
    });
    pdfText = await readPdfText(await previewMinutes(phone, minutesId));
  });

  test.each([
    ['the temperatures', /Tiefstwert −2 °C Höchstwert 7 °C/],
    ['the working hours', /Beginn 07:30 Ende 16:00/],
    ['the corrected head counts of the day', /Rehbein 9 Elektro Sauter 2 Personen insgesamt 11/],
    ['the work done', /Die Decke über dem Erdgeschoss wurde betoniert/],
    ['a dash for a section that was not spoken', /Lieferungen –/],
  ])('prints %s', (description, expected) => {
    expect(pdfText).toMatch(expected);
  });

  test('offers its firms to the next diary', async () => {
    await phone.launchApp();
    await phone.navigateToScreen('MinutesEditor', { minutesId: laterMinutesId });
    await pressButton(/^Copy from/);

    expect(await screen.findByDisplayValue('Elektro Sauter')).toBeOnTheScreen();
  });

  describe('exported in a date range', () => {
    let pages, noticeText;

    beforeAll(async () => {
      await phone.launchApp();
      const address = {
        minutesId: laterMinutesId,
        sectionKey: 'weather',
        rowKey: '',
        fieldKey: 'maxTemperature',
      };
      await phone.createRecord('sectionValue', {
        ...address,
        id: getSectionValueId(address),
        value: '41',
        isProposed: true,
      });
      await phone.navigateToScreen('DiaryExport', {
        projectId,
        fromDate: '2026-03-09',
        toDate: '2026-03-13',
      });
      await readShownPdf();
      noticeText = screen.getByText(/not confirmed/).props.children;
      pages = await readPdfPages((await sharePreview(phone)).bytes);
      await phone.syncNow();
    });

    test('names the day whose proposed figure is left out', () => {
      expect(noticeText).toMatch(/not confirmed are left out: .*12/);
    });

    test('has its own page after the overview', () => {
      expect(pages.map(({ text }) => text.includes('betoniert'))).toEqual([false, true, false]);
    });

    test('is listed beside the days without an entry', () => {
      expect(pages[0].text).toMatch(/Bedeckt.*Kein Eintrag/);
    });

    test('gets a version on the server, like every diary in the range', async () => {
      const rows = await server.runQuery('select "minutesId" from "sentVersions"');
      expect(rows.map((row) => row.minutesId).sort()).toEqual([minutesId, laterMinutesId].sort());
    });
  });
});

describe('the calendar of the previous month', () => {
  let phone, projectId;

  beforeEach(async () => {
    phone = createPhone();
    await phone.launchApp();
    projectId = await seedProject(phone);
    const now = new Date();
    const heldAt = new Date(now.getFullYear(), now.getMonth() - 1, 10, 12).toISOString();
    await seedMinutes(phone, { projectId, type, heldAt });
    await phone.navigateToScreen('DiaryCalendar', { projectId });
    await pressButton('Previous month');
  });

  async function writeFirstMissingDay() {
    const [day] = await screen.findAllByRole('button', { name: /entry missing$/ });
    const label = day.props.accessibilityLabel;
    await pressButton(label);
    await pressButton('Write it yourself');
    return { label, ...(await waitForRoute(phone, 'MinutesEditor')) };
  }

  test('marks a missing day as entered once its diary is written', async () => {
    const { label } = await writeFirstMissingDay();
    await phone.goBack();

    const name = label.replace('entry missing', 'has an entry');
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('leads to an empty diary that keeps what is typed', async () => {
    const { minutesId } = await writeFirstMissingDay();
    await enterText('Work done', 'Kerbs laid');

    await waitFor(async () =>
      expect(await phone.listRecords('sectionValue', { minutesId })).toMatchObject([
        { sectionKey: 'workDone', value: 'Kerbs laid' },
      ]),
    );
  });
});
