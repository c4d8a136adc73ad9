import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { closePrintBrowser } from '../../dev/printPdf.js';
import { upsertRows } from '../../mobile/src/db/rows.js';
import { readPdfPages } from '../support/pdfPages.js';
import { renderMinutesPdf } from '../support/renderMinutesPdf.js';
import { createDocumentContext } from './support/context.js';
import { createPlainPhoto } from './support/photos.js';

let context;
let minutesId;

beforeEach(async () => {
  context = await createDocumentContext();
  minutesId = await context.addMinutes();
  return () => context.dispose();
});

afterEach(() => vi.useRealTimers());
afterAll(closePrintBrowser);

async function printMinutes(id = minutesId) {
  const rendered = await renderMinutesPdf(context, id);
  const pages = await readPdfPages(rendered.bytes);
  const source = Buffer.from(rendered.bytes).toString('latin1');
  return { ...rendered, pages, source, text: pages.map(({ text }) => text).join(' ') };
}

async function addAttendee(name, presence) {
  const personId = await context.createRecord('person', { projectId: context.projectId, name });
  await context.createRecord('attendee', { minutesId, personId, presence });
}

test("German minutes have German labels and the site's time", async () => {
  await context.updateRecord('minutes', minutesId, { language: 'de' });

  expect((await printMinutes()).text).toMatch(
    /^Protokoll Baubesprechung Nr\. 1 .*Dienstag, 10\. März 2026, 09:30 Uhr .*Seite 1 von 1/,
  );
});

test('European names are set in the embedded typeface, in text and footer', async () => {
  const names = 'Weiß Żółć Dvořák Şahin Țăranu Ødegård Þór Παππά Ґудзь';
  await context.createRecord('decision', { minutesId, text: names });
  await context.updateCompany({ footerText: names });

  const { text, source } = await printMinutes();

  expect(text.split(names)).toHaveLength(3);
  expect(new Set(source.match(/(?<=\/BaseFont \/\w+\+)\w+/g))).toEqual(new Set(['IBMPlexSans']));
});

test("markup in the user's text is printed as text", async () => {
  const markup = '</style><img src="x"> <b>A &amp; B</b>';
  await context.createRecord('agendaItem', { minutesId, heading: markup, body: markup });
  await context.updateCompany({ name: markup, footerText: markup });

  expect((await printMinutes()).text.split(markup)).toHaveLength(5);
});

test('attendees are grouped by presence', async () => {
  await addAttendee('Cem', 'copy');
  await addAttendee('Ben', 'excused');
  await addAttendee('Anna', 'present');

  expect((await printMinutes()).text).toContain('Present Anna Excused Ben Copy to Cem');
});

test('a suggestion is not printed', async () => {
  const suggestion = { id: randomUUID(), minutesId, kind: 'decision', text: 'Perhaps slate' };
  await context.database.runTransaction((transaction) =>
    upsertRows(transaction, 'suggestion', [suggestion]),
  );

  expect((await printMinutes()).text).not.toContain('Perhaps slate');
});

test('the table sets overdue, carried, new and done items apart', async () => {
  await context.addOpenItem({ minutesId, title: 'Fence', dueDate: '2026-03-13' });
  await context.addOpenItem({ minutesId, title: 'Roof' });
  const doneItemId = await context.addOpenItem({ minutesId, title: 'Drain' });
  const nextMinutesId = await context.addMinutes({ heldAt: '2026-03-17T08:30:00.000Z' });
  await context.updateRecord('openItem', doneItemId, { doneAt: '2026-03-16T12:00:00.000Z' });
  await context.addOpenItem({ minutesId: nextMinutesId, title: 'Screed' });

  expect((await printMinutes(nextMinutesId)).text).toMatch(
    /Overdue 01.01 Fence .*Carried over 01.02 Roof .*New 02.01 Screed .*Done 01.03 Drain/,
  );
});

test('a carried item whose heading is not on the agenda is printed under that heading', async () => {
  const agendaItemId = await context.createRecord('agendaItem', { minutesId, heading: 'Roof' });
  await context.addOpenItem({ minutesId, agendaItemId, title: 'Reseal the outlet' });
  const nextMinutesId = await context.addMinutes({ heldAt: '2026-03-17T08:30:00.000Z' });
  await context.createRecord('agendaItem', { minutesId: nextMinutesId, heading: 'Safety' });
  expect((await printMinutes(nextMinutesId)).text).toContain(
    '1 Safety – 2 Roof 01.01 Reseal the outlet',
  );
});

test('the period for objections is printed as a date', async () => {
  vi.setSystemTime('2026-03-11T12:00:00Z');
  await context.updateRecord('project', context.projectId, { objectionPeriodDays: 7 });

  expect((await printMinutes()).text).toContain('Objections may be raised until 18 March 2026.');
});

test('reported objections precede the agenda', async () => {
  const nextMinutesId = await context.addMinutes({ heldAt: '2026-03-17T08:30:00.000Z' });
  await context.createRecord('agendaItem', { minutesId: nextMinutesId, heading: 'Roof' });
  await context.createRecord('objection', {
    minutesId,
    sentVersionId: randomUUID(),
    reportedInMinutesId: nextMinutesId,
    raisedBy: 'Ben',
    raisedOn: '2026-03-12',
    text: 'Friday was not agreed.',
  });

  expect((await printMinutes(nextMinutesId)).text).toMatch(
    /12 Mar 2026 Ben · Site meeting no\. 1 Friday was not agreed\. .* 1 Roof/,
  );
});

test('a photo is embedded without its metadata', async () => {
  await context.addAttachment(await createPlainPhoto(), { minutesId });

  const { pages, source } = await printMinutes();

  expect(pages[0].images).toEqual([{ width: 400, height: 300 }]);
  expect(source).not.toContain('Exif\0');
});

test('a photo that is not on the device is reported, also in the PDF', async () => {
  await context.addAttachment(await createPlainPhoto(), { minutesId, displayKey: randomUUID() });

  const { missingPictureCount, text } = await printMinutes();

  expect(missingPictureCount).toBe(1);
  expect(text).toContain('This picture was not available');
});

test('the file name has project, type and date, and keeps umlauts', async () => {
  await context.updateRecord('project', context.projectId, { name: 'Schule Süd/Ost: Größe' });

  expect((await printMinutes()).fileName).toBe(
    'Schule Süd Ost Größe - Site meeting no. 1 - 2026-03-10.pdf',
  );
});
