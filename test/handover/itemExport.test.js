import { strFromU8, unzipSync } from 'fflate';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { buildImportPreview } from '../../mobile/src/spreadsheets/importPreview.js';
import { detectMapping } from '../../mobile/src/spreadsheets/itemColumns.js';
import { readSheets } from '../../mobile/src/spreadsheets/readSheets.js';
import { renderItemFile } from '../../mobile/src/store/itemExport.js';
import { createDocumentContext } from '../pdf/support/context.js';
import { readPdfPages } from '../support/pdfPages.js';

let context;

beforeEach(async () => {
  context = await createDocumentContext({ language: 'de' });
  await context.createRecord('person', {
    projectId: context.projectId,
    name: 'Jürgen Weiß',
    firm: 'Weiß Dach',
  });
});

afterEach(() => context.dispose());

const exportItems = (format, filters) =>
  renderItemFile(context, {
    format,
    filters: { today: '2026-03-17', ...filters },
    appLanguage: 'en',
  });

async function exportPdfText(filters) {
  const pages = await readPdfPages((await exportItems('pdf', filters)).bytes);
  return pages.map(({ text }) => text).join(' ');
}

test('the PDF of a firm holds no item of another', async () => {
  await context.addOpenItem({ title: 'Ablauf abdichten', owner: 'Jürgen Weiß' });
  await context.addOpenItem({ title: 'Kabel verlegen', owner: 'Novak' });

  const text = await exportPdfText({ firm: 'Weiß Dach' });

  expect(text.match(/Ablauf abdichten|Kabel verlegen/g)).toEqual(['Ablauf abdichten']);
});

test('the PDF sets overdue items apart', async () => {
  await context.addOpenItem({ number: '1', title: 'Streichen', dueDate: '2026-03-17' });
  await context.addOpenItem({ number: '2', title: 'Schleifen', dueDate: '2026-03-16' });

  expect(await exportPdfText()).toMatch(/Überfällig 2 Schleifen.*Offen 1 Streichen/i);
});

test('the file is named after the project and the firm, in the project’s language', async () => {
  await context.addOpenItem({ title: 'Ablauf abdichten', owner: 'Jürgen Weiß' });

  const { fileName } = await exportItems('xlsx', { firm: 'Weiß Dach' });

  expect(fileName).toBe('Harbour School - Offene Punkte - Weiß Dach - 2026-03-17.xlsx');
});

test.each(['xlsx', 'csv'])('an exported %s file imports as the same item', async (format) => {
  const item = {
    number: '07.10',
    title: '-1,20 m; "Sohle"\nprüfen',
    owner: 'Jürgen Weiß',
    location: 'Küche',
    dueDate: '2026-03-29',
  };
  await context.addOpenItem(item);
  const sheets = readSheets((await exportItems(format)).bytes);

  const { newRows } = buildImportPreview({
    sheets,
    mapping: detectMapping(sheets),
    projectId: context.projectId,
    storedItems: [],
  });

  expect(newRows).toMatchObject([{ item, warnings: [] }]);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+\n1'])(
  'the CSV escapes %j',
  async (title) => {
    await context.addOpenItem({ title });

    expect(strFromU8((await exportItems('csv')).bytes)).toContain(`;"'${title}";`);
  },
);

test('the workbook stores a formula as text', async () => {
  await context.addOpenItem({ title: '=1+1' });

  const files = unzipSync((await exportItems('xlsx')).bytes);

  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toMatch(/<c r="B2"[^>]* t="s"[^>]*><v>/);
});
