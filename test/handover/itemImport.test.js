import { readFileSync } from 'node:fs';
import { MAX_IMPORT_ROW_COUNT } from '@chalkline/domain/limits';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { importOpenItems, revertItemImport } from '../../mobile/src/db/itemImport.js';
import { listOpenItems } from '../../mobile/src/db/openItemList.js';
import { updateRecord } from '../../mobile/src/db/records.js';
import { parseCellDate } from '../../mobile/src/spreadsheets/cellDates.js';
import { buildImportPreview } from '../../mobile/src/spreadsheets/importPreview.js';
import { detectMapping } from '../../mobile/src/spreadsheets/itemColumns.js';
import { readSheets } from '../../mobile/src/spreadsheets/readSheets.js';
import { useProjectDatabase } from '../support/useProjectDatabase.js';

const readFixture = (name) =>
  readFileSync(new URL(`../fixtures/spreadsheets/${name}`, import.meta.url));
const CSV_TEXT = readFixture('open-items.csv').toString();
const project = useProjectDatabase();

const listStoredItems = () => project.runQuery(listOpenItems, { includesDone: true });
const replaceDelimiter = (delimiter) => CSV_TEXT.replace(/,(?! )/g, delimiter);

async function previewFile(content, mappingChanges) {
  const sheets = readSheets(new Uint8Array(Buffer.from(content)));
  const mapping = { ...detectMapping(sheets), ...mappingChanges };
  return buildImportPreview({
    sheets,
    mapping,
    projectId: project.id,
    storedItems: await listStoredItems(),
  });
}

async function readItems(content, mappingChanges) {
  return (await previewFile(content, mappingChanges)).newRows.map(({ item }) => item);
}

async function importFile(content) {
  return project.runMutation(importOpenItems, {
    projectId: project.id,
    items: await readItems(content),
  });
}

describe('reading a file', () => {
  test('German headings fill the fields of an item', async () => {
    expect((await readItems(CSV_TEXT))[2]).toMatchObject({
      number: '03.10',
      title: 'Gerüst umbauen',
      owner: 'Köhler Gerüstbau',
      location: 'Hof',
      dueDate: '2026-03-20',
      isDone: true,
    });
  });

  test.each([
    ['semicolons', replaceDelimiter(';')],
    ['a title above the header', `Offene Punkte, Schule, Stand März\n\n${replaceDelimiter(';')}`],
    ['a separator hint', `sep=;\r\n${replaceDelimiter(';')}`],
    ['German dates', CSV_TEXT.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['a byte order mark', `\uFEFF${CSV_TEXT}`],
    ['Windows-1252', iconv.encode(replaceDelimiter(';'), 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(replaceDelimiter('\t'), 'utf-16')],
    ['a repeated header', `${CSV_TEXT}${CSV_TEXT.split('\n')[0]}`],
    ['a cover sheet, a title and Excel dates', readFixture('open-items.xlsx')],
    ['the date system of 1904', readFixture('open-items-1904.xlsx')],
  ])('a file with %s gives the same items', async (description, content) => {
    expect(await readItems(content)).toEqual(await readItems(CSV_TEXT));
  });

  test.each([
    ['MS-DOS umlauts', iconv.encode(CSV_TEXT, 'cp850'), 'CSV_ENCODING_UNKNOWN'],
    ['Macintosh umlauts', iconv.encode(CSV_TEXT, 'macintosh'), 'CSV_ENCODING_UNKNOWN'],
    ['an unclosed quote', 'No;Task\n1;"Order glass\n2;Paint', 'CSV_QUOTE_UNCLOSED'],
    ['no content', '', 'SPREADSHEET_EMPTY'],
    ['binary content', [0xd0, 0xcf, 0x11, 0xe0, 0, 0], 'SPREADSHEET_UNREADABLE'],
    ['half a workbook', readFixture('open-items.xlsx').subarray(0, 900), 'SPREADSHEET_UNREADABLE'],
  ])('a file with %s is refused with its cause', async (description, content, code) => {
    await expect(previewFile(content)).rejects.toMatchObject({ code });
  });

  test('"Item" is the number where another column holds the description', async () => {
    const items = await readItems('Item,Description of work,Action by\n4.1,Order glass,Hale');

    expect(items).toMatchObject([{ number: '4.1', title: 'Order glass', owner: 'Hale' }]);
  });

  test.each(['Verantw.', 'Zust.', 'Bearbeiter'])('"%s" heads the owners', async (heading) => {
    expect(await readItems(`Aufgabe;${heading}\nGlas bestellen;Hale`)).toMatchObject([
      { owner: 'Hale' },
    ]);
  });

  test.each([
    ['Erledigt', true],
    ['Stand', false],
    ['Status date', false],
  ])('a date under "%s" sets isDone to %s', async (heading, isDone) => {
    expect(await readItems(`Task;${heading}\nOrder glass;05.03.2026`)).toMatchObject([{ isDone }]);
  });

  test('a list of one column keeps its commas', async () => {
    expect(await readItems('Task\nOrder glass, frames')).toMatchObject([
      { title: 'Order glass, frames' },
    ]);
  });

  test('a file without a header is read by the columns that the user maps', async () => {
    const items = await readItems('Hale;Order glass\nLind;Paint', { columns: { title: 1 } });

    expect(items).toMatchObject([{ title: 'Order glass' }, { title: 'Paint' }]);
  });

  test('a task that contains a heading word is not taken for the header', () => {
    const sheets = readSheets(Buffer.from('Hale;Order glass\nLind;Paint the plant room'));

    expect(detectMapping(sheets).headerRowNumber).toBe(0);
  });

  test.each([
    ['missingTitle', '2;'],
    ['extraCells', '2;Paint; twice'],
    ['tooLong', `${'9'.repeat(21)};Paint`],
  ])('a row with the error %s is named by its number in the file', async (code, rowText) => {
    const { unreadableRows } = await previewFile(`List\n\nNo;Task\n1;Order glass\n${rowText}`);

    expect(unreadableRows).toMatchObject([{ rowNumber: 5, error: { code } }]);
  });

  test('a list beyond the row limit is refused and not cut off', async () => {
    const preview = await previewFile(`Task${'\nPaint'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`);

    expect(preview).toMatchObject({ problem: 'tooManyRows', newRows: [] });
  });
});

describe('dates', () => {
  test.each([
    '5.3.26',
    '05. 03. 2026',
    'Do., 05.03.2026',
    'bis 05.03.2026',
    '05.03.2026 00:00',
    '5. März 2026',
    '05. Mrz 26',
    '5-Mar-26',
    'Thursday 5th March 2026',
    'Mar 5, 2026',
    '2026-03-05T00:00:00',
    '46086',
  ])('"%s" is 5 March 2026', (text) => {
    expect(parseCellDate({ text }, null)).toBe('2026-03-05');
  });

  test.each(['31.02.2026', '13.03.', 'KW 12', '12345'])(
    '"%s" is reported as no date',
    async (value) => {
      const { newRows } = await previewFile(`Task;Due\nPaint;${value}`);

      expect(newRows).toMatchObject([
        { item: { dueDate: null }, warnings: [{ code: 'unreadableDate', value }] },
      ]);
    },
  );

  test('an ambiguous date is asked about', async () => {
    const { ambiguousCell } = await previewFile('Task,Due\nPaint,03/04/2026');

    expect(ambiguousCell.text).toBe('03/04/2026');
  });

  test.each([
    [null, null],
    ['dayFirst', '2026-04-03'],
    ['monthFirst', '2026-03-04'],
  ])('with the answer %s, 03/04/2026 is %s', async (dateOrder, dueDate) => {
    expect(await readItems('Task,Due\nPaint,03/04/2026', { dateOrder })).toMatchObject([
      { dueDate },
    ]);
  });

  test('one date with a single reading determines the order of the others', async () => {
    const [item] = await readItems('Task,Due\nPaint,03/04/2026\nSand,03/20/2026');

    expect(item.dueDate).toBe('2026-03-04');
  });
});

describe('importing', () => {
  test('items without a number get unused ones', async () => {
    await importFile('No;Task\n;Paint\nI1;Sand');

    expect(await listStoredItems()).toMatchObject([
      { number: 'I1' },
      { number: 'I2', title: 'Paint' },
    ]);
  });

  test('a column of firms assigns each item to its firm', async () => {
    await importFile(
      'Aufgabe;Zuständig;Firma\nStreichen;Herr Weiß;Weiß Maler\nSchleifen;;Köhler Bau',
    );

    expect(await listStoredItems()).toMatchObject([{ firm: 'Weiß Maler' }, { firm: 'Köhler Bau' }]);
  });

  test('the next site meeting carries the open ones', async () => {
    await importFile('Task;Raised on;Done on\nPaint;1.1.2025;\nSand;1.1.2025;2.1.2025');

    expect(await project.listItems(await project.addMinutes(1))).toMatchObject([
      { title: 'Paint' },
    ]);
  });

  test('a second import skips an item, even one that was edited since', async () => {
    const [openItemId] = (await importFile('Task\nPaint')).openItemIds;
    await project.runMutation(updateRecord, 'openItem', openItemId, { title: 'Paint the hall' });

    expect(await previewFile('Task\nPaint\nSand')).toMatchObject({
      knownRowCount: 1,
      newRows: [{ item: { title: 'Sand' } }],
    });
  });

  test('a row with the number and task of a typed item is skipped', async () => {
    await project.addItem({ number: 'A-1', title: 'Paint' });

    expect(await readItems('No;Task\na-1;paint')).toEqual([]);
  });

  test('a row that only shares its number with an item gets a warning', async () => {
    await project.addItem({ number: 'A-1', title: 'Paint' });

    const { newRows } = await previewFile('No;Task\nA-1;Sand');

    expect(newRows).toMatchObject([{ warnings: [{ code: 'duplicateNumber' }] }]);
  });

  test('an import that was undone can be repeated', async () => {
    await project.runMutation(revertItemImport, await importFile(CSV_TEXT));

    await importFile(CSV_TEXT);

    expect(await listStoredItems()).toHaveLength(4);
  });
});
