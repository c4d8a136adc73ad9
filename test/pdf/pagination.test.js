import { createDataUri } from '@chalkline/domain/pdf/document';
import { html } from '@chalkline/domain/pdf/html';
import { renderMinutes } from '@chalkline/domain/pdf/minutes';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { closePrintBrowser } from '../../dev/printPdf.js';
import { buildSnapshot } from '../../mobile/src/db/snapshot.js';
import { renderDocument } from '../../mobile/src/store/documents.js';
import { readPdfPages } from '../support/pdfPages.js';
import { createDocumentContext } from './support/context.js';
import { createPlainPhoto } from './support/photos.js';

const createList = (length, createEntry) =>
  Array.from({ length }, (_, index) => createEntry(index));
const createAgenda = (body) => ({ agendaItems: [{ id: 'roof', heading: 'Roof', body }] });
const createParagraphs = (count) => createAgenda('Content\n'.repeat(count));
const createPhotos = (count) =>
  createList(count, () => ({
    kind: 'photo',
    displayKey: 'photo',
    width: 400,
    height: 300,
    caption: 'Content',
    annotations: [],
  }));
const createItems = (count) =>
  createList(count, (index) => ({
    id: index,
    number: `${index}`,
    title: 'Content',
    status: 'new',
  }));

// Each list holds minutes of growing length, whose end moves across the bottom of the first page.
const VARIANTS = {
  paragraphs: createList(8, (index) => createParagraphs(22 + index)),
  'one long paragraph': createList(10, (index) =>
    createAgenda('Content '.repeat(350 + index * 11)),
  ),
  'a table': createList(8, (index) => ({ openItems: createItems(20 + index) })),
  photos: createList(12, (index) => ({
    ...createParagraphs(10 + index),
    attachments: createPhotos(2),
  })),
};

afterAll(closePrintBrowser);

describe.each(['android', 'ios'])('with the print features of %s', (platform) => {
  let context;
  let snapshot;
  let pictures;

  beforeAll(async () => {
    context = await createDocumentContext({ platform });
    const minutesId = await context.addMinutes({ approvalText: 'Approved', authorLine: 'Author' });
    snapshot = await buildSnapshot(context.database, minutesId);
    const dataUri = createDataUri('image/jpeg', await createPlainPhoto());
    pictures = { photo: { dataUri, width: 400, height: 300 } };
    return () => context.dispose();
  });

  async function printVariants(variants) {
    const bodyHtml = variants.map((variant, index) => [
      index > 0 && html`<div class="new-page"></div>`,
      renderMinutes({ ...snapshot, ...variant }, pictures),
    ]);
    return readPdfPages(
      await renderDocument(context, { bodyHtml, title: 'Footer', language: 'en' }),
    );
  }

  test.each(Object.keys(VARIANTS))(
    'the closing shares its page with the end of %s',
    async (name) => {
      const pages = await printVariants(VARIANTS[name]);

      const closingPages = pages.filter(({ text }) => /Content.*Approved Author/.test(text));
      expect(closingPages).toHaveLength(VARIANTS[name].length);
      expect(pages.length).toBeGreaterThan(closingPages.length);
      expect(pages.length).toBeLessThan(closingPages.length * 2);
    },
  );

  test('no page is empty', async () => {
    const variants = VARIANTS.paragraphs.map((variant) => ({
      ...variant,
      approvalText: '',
      authorLine: '',
    }));

    const pages = await printVariants(variants);

    expect(pages.filter(({ text }) => !text.includes('Content'))).toEqual([]);
  });

  test('no photo is split or separated from its caption', async () => {
    const pages = await printVariants(VARIANTS.photos);

    const captionCounts = pages.map(({ text }) => text.match(/Photo \d/g)?.length ?? 0);
    expect(pages.map(({ images }) => images.length)).toEqual(captionCounts);
  });

  test('each page of a long table has its head once', async () => {
    const pages = await printVariants([{ openItems: createItems(80) }]);

    expect(pages.map(({ text }) => text.match(/No\. Item Action by Due/g)?.length)).toEqual([
      1, 1, 1,
    ]);
  });

  test('no page ends with a heading', async () => {
    const lastTopic = { id: 'last', heading: 'Heading', body: 'Content' };
    const variants = VARIANTS.paragraphs.map(({ agendaItems }) => ({
      agendaItems: [...agendaItems, lastTopic],
      approvalText: '',
      authorLine: '',
    }));

    const pages = await printVariants(variants);

    expect(pages.filter(({ text }) => text.includes('Heading Content'))).toHaveLength(
      variants.length,
    );
  });

  test('each page has the footer and its number', async () => {
    const pages = await printVariants([createParagraphs(70)]);

    expect(pages.map(({ text }) => text.match(/Footer.*/)[0])).toEqual([
      'Footer Page 1 of 3',
      'Footer Page 2 of 3',
      'Footer Page 3 of 3',
    ]);
  });

  test('a tall scan fills one page, and leaves no empty last page', async () => {
    pictures.scan = { ...pictures.photo, width: 1000, height: 3000 };
    const attachments = [{ ...createPhotos(1)[0], kind: 'scan', displayKey: 'scan' }];

    const pages = await printVariants([{ attachments }]);

    expect(pages.map(({ images }) => images.length)).toEqual([0, 1]);
  });
});
