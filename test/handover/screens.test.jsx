import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { readSheets } from '../../mobile/src/spreadsheets/readSheets.js';
import { launchMember } from '../support/accountFlows.js';
import { pressAndReadSharedFile } from '../support/exportFlows.js';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import {
  enterText,
  pressButton,
  seedMinutes,
  seedProject,
  waitForRoute,
} from '../support/userFlows.js';

const WORKBOOK_PATH = path.join(__dirname, '../fixtures/spreadsheets/open-items.xlsx');
const PHOTO_PATH = path.join(__dirname, '../fixtures/pictures/quadrants.heic');

let phone, projectId;

describe('a guest without a network', () => {
  beforeEach(async () => {
    phone = createPhone();
    phone.setOnline(false);
    await phone.launchApp();
    projectId = await seedProject(phone);
  });

  async function seedDecision(text) {
    const minutesId = await seedMinutes(phone, { projectId, heldAt: '2025-01-06T09:00:00.000Z' });
    return { minutesId, lineId: await phone.createRecord('decision', { minutesId, text }) };
  }

  async function pickFile(filePath) {
    phone.native.pickerPaths.push(filePath);
    await phone.navigateToScreen('ImportOpenItems', { projectId });
    await pressButton('Choose a file');
  }

  function pickCsv(content) {
    const filePath = path.join(phone.native.rootDirectory, 'items.csv');
    writeFileSync(filePath, content);
    return pickFile(filePath);
  }

  async function importOneItem() {
    await pressButton('Import 1 item');
    await screen.findByText('1 item imported');
    return (await phone.listRecords('openItem'))[0];
  }

  test('a search result opens its line in the editor', async () => {
    const expected = await seedDecision('Clean the Façade');
    await phone.navigateToScreen('Search', { searchText: '' });

    await enterText('Search all projects', 'facade');
    await pressButton(/Façade/);

    expect(await waitForRoute(phone, 'MinutesEditor')).toEqual(expected);
  });

  test('Search continues indexing until it finds an old decision', async () => {
    await seedDecision('Use zinc');
    for (let index = 0; index < 110; index += 1)
      await seedMinutes(phone, { projectId, type: 'site_diary' });

    await phone.navigateToScreen('Search', { searchText: 'zinc' });

    expect(await screen.findByText('Use zinc')).toBeOnTheScreen();
  });

  test('Search shows an edit after going back to it', async () => {
    const { lineId } = await seedDecision('Use zinc');
    await phone.navigateToScreen('Search', { searchText: 'zinc' });
    await pressButton(/zinc/);
    await waitForRoute(phone, 'MinutesEditor');

    await phone.updateRecord('decision', lineId, { text: 'Use lead' });
    await phone.goBack();

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('a decision of the project opens its line in the editor', async () => {
    const expected = await seedDecision('Use zinc');
    await phone.navigateToScreen('ProjectDecisions', { projectId });

    await pressButton(/Use zinc/);

    expect(await waitForRoute(phone, 'MinutesEditor')).toEqual(expected);
  });

  test('the import of a workbook can be undone', async () => {
    await pickFile(WORKBOOK_PATH);
    await pressButton('Import 4 items');

    await pressButton('Undo');

    await waitFor(async () => expect(await phone.listRecords('openItem')).toEqual([]));
  });

  test('a CSV file from Windows keeps its umlauts', async () => {
    await pickCsv(Buffer.from('Nr;Aufgabe\r\n1;Tür ölen', 'latin1'));

    expect(await importOneItem()).toMatchObject({ title: 'Tür ölen' });
  });

  test('an ambiguous date blocks the import', async () => {
    await pickCsv('Task,Due\nPaint,03/04/2026');

    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeDisabled();
  });

  test('an ambiguous date is imported as the user answers', async () => {
    await pickCsv('Task,Due\nPaint,03/04/2026');

    await pressButton('3 Apr 2026', 'radio');

    expect(await importOneItem()).toMatchObject({ dueDate: '2026-04-03' });
  });

  test('the user maps a column that has no heading', async () => {
    await pickCsv('Hale;Order glass');

    await pressButton(/^Columns/);
    await pressButton(/^Task/);
    await pressButton(/^Column B/);
    await screen.findByText('Ready to import', { includeHiddenElements: true });
    await pressButton('Show preview');

    expect(await importOneItem()).toMatchObject({ title: 'Order glass' });
  });

  test('the preview names an unreadable row', async () => {
    await pickCsv('No;Task\n1;Paint\n2;');

    expect(await screen.findByText('Row 3 has no task.')).toBeOnTheScreen();
  });

  test.each(['ExportOpenItems', 'ExportProject'])(
    '%s offers only to sign in',
    async (routeName) => {
      await phone.navigateToScreen(routeName, { projectId, filters: { projectId } });
      await screen.findByText(/^Sign in with your e-mail address to export/);

      expect(screen.queryByRole('button', { name: /Share|Export/ })).not.toBeOnTheScreen();
    },
  );
});

describe('a member', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer({ hasWorker: false });
  });

  afterAll(() => server.stop());

  beforeEach(async () => {
    ({ phone } = await launchMember(server));
    projectId = await seedProject(phone);
  });

  function seedPhoto(key) {
    const picture = { kind: 'photo', storageKey: key, displayKey: key, width: 4, height: 3 };
    return phone.createRecord('attachment', {
      ...picture,
      projectId,
      createdAt: new Date().toISOString(),
    });
  }

  async function exportWithMissingPhoto() {
    await seedPhoto(randomUUID());
    await phone.navigateToScreen('ExportProject', { projectId });
    await pressButton('Export as ZIP');
    await screen.findByText('1 file is missing');
  }

  async function pressAndReadArchive(name) {
    return unzipSync(new Uint8Array((await pressAndReadSharedFile(phone, name)).bytes));
  }

  test('a firm’s row shares only the items of that firm', async () => {
    await phone.createRecord('person', { projectId, name: 'Priya Shah', firm: 'Hale Roofing' });
    const createdAt = new Date().toISOString();
    await phone.createRecord('openItem', {
      projectId,
      createdAt,
      number: '1',
      owner: 'Priya Shah',
    });
    await phone.createRecord('openItem', { projectId, createdAt, number: '2', owner: 'Novak' });
    await phone.navigateToScreen('ExportOpenItems', {
      filters: { firm: null, today: '2026-03-17' },
    });
    await pressButton('Excel', 'radio');

    const { bytes } = await pressAndReadSharedFile(phone, /^Hale Roofing/);

    const [{ rows }] = readSheets(new Uint8Array(bytes));
    expect(rows.map(({ cells }) => cells[0].text)).toEqual(['No.', '1']);
  });

  test('the archive fetches a photo that is only on the server', async () => {
    const key = randomUUID();
    const expected = new Uint8Array(readFileSync(PHOTO_PATH));
    await (await phone.getContext()).server.uploadPicture(key, expected);
    await seedPhoto(key);
    await phone.navigateToScreen('ExportProject', { projectId });

    const files = await pressAndReadArchive('Export as ZIP');

    expect(files['Photos/0001.heic']).toEqual(expected);
  });

  test('no archive is shared while a file is missing', async () => {
    await exportWithMissingPhoto();

    expect(phone.native.sharedFiles).toEqual([]);
  });

  test('an archive that is exported anyway names the missing file', async () => {
    await exportWithMissingPhoto();

    const files = await pressAndReadArchive('Export anyway');

    expect(strFromU8(files['Read me.txt'])).toContain('Photos/0001.jpg (NOT_FOUND)');
  });
});
