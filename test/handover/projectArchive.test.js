import { hash, randomBytes, randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { collectArchive, writeArchive } from '../../mobile/src/archive/projectArchive.js';
import { setItemDueDate } from '../../mobile/src/db/itemChanges.js';
import { upsertRows } from '../../mobile/src/db/rows.js';
import { createDocumentContext } from '../pdf/support/context.js';
import { buildPhoto, buildSentVersion } from '../sync/support/records.js';

const MEGABYTE = 1024 * 1024;
const ZIP_PATH = 'archive.zip';
const PDF_BYTES = Buffer.from('%PDF-1.7 minutes');
const PDF_PATH = 'Minutes/2026-03-10 - Site meeting no. 1 - Issue 1.pdf';

let context, minutesId;

beforeEach(async () => {
  context = await createDocumentContext();
  context.sync.syncNow = async () => {};
  minutesId = await context.addMinutes();
});

afterEach(() => context.dispose());

const addServerRecord = (entityName, fields) =>
  context.database.runTransaction((transaction) =>
    upsertRows(transaction, entityName, [{ id: randomUUID(), ...fields }]),
  );

async function addVersion(fields) {
  const version = buildSentVersion(minutesId, await context.storeFile(PDF_BYTES));
  return context.createRecord('sentVersion', {
    ...version,
    pdfSha256: hash('sha256', PDF_BYTES),
    ...fields,
  });
}

function addPhoto(storageKey, caption) {
  const photo = buildPhoto({ projectId: context.projectId, minutesId, storageKey, caption });
  return context.createRecord('attachment', photo);
}

async function exportArchive() {
  const request = {
    projectId: context.projectId,
    today: '2026-03-17',
    onProgress() {},
    signal: new AbortController().signal,
  };
  const archive = await collectArchive(context, request);
  await writeArchive(context, { ...request, archive, path: ZIP_PATH });
  return unzipSync(await context.device.files.readBytes(ZIP_PATH));
}

const exportText = async (path) => strFromU8((await exportArchive())[path]);

test('SHA256SUMS holds the checksum of the archived PDF', async () => {
  await addVersion();

  const files = await exportArchive();

  expect(strFromU8(files.SHA256SUMS)).toBe(`${hash('sha256', files[PDF_PATH])}  ${PDF_PATH}\n`);
});

test('two PDFs of one issue are both kept', async () => {
  await addVersion();
  await addVersion();

  expect(Object.keys(await exportArchive()).filter((path) => path.endsWith('.pdf'))).toHaveLength(
    2,
  );
});

test('the deliveries say who got which PDF and when', async () => {
  const recipient = 'client@example.com';
  const attemptedAt = '2026-03-10T12:00:05.000Z';
  const sentVersionId = await addVersion({ kind: 'sent', sentTo: [recipient] });
  await addServerRecord('delivery', { sentVersionId, recipient, state: 'accepted', attemptedAt });

  expect(await exportText('Deliveries.csv')).toMatch(
    new RegExp([recipient, 'Accepted', attemptedAt, PDF_PATH].join('.*')),
  );
});

test('the history has the first due date of an item and its move', async () => {
  const openItemId = await context.addOpenItem({ minutesId, dueDate: '2026-03-13' });
  await context.database.runTransaction((transaction) =>
    setItemDueDate(transaction, { openItemId, dueDate: '2026-03-20' }),
  );

  expect(await exportText('Item history.csv')).toMatch(
    /"Raised",,"2026-03-13".*"Moved","2026-03-13","2026-03-20"/s,
  );
});

test('a corrected transcript keeps the recognized words', async () => {
  await addServerRecord('transcriptSegment', {
    minutesId,
    speakerLabel: 'Speaker 1',
    startSec: 65,
    endSec: 70,
    text: 'New glass',
    recognizedText: 'New blast',
  });

  expect(await exportText('Transcripts/2026-03-10 - Site meeting no. 1.txt')).toContain(
    '00:01:05 Speaker 1\nNew glass\n(Recognised as: New blast)',
  );
});

test('an original photo keeps its bytes and its format', async () => {
  const bytes = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic'), randomBytes(2 * MEGABYTE)]);
  await addPhoto(await context.storeFile(bytes), 'Tür');

  const files = await exportArchive();

  expect(hash('sha256', files['Photos/0001 - Tür.heic'])).toBe(hash('sha256', bytes));
});

test('a caption cannot cause path traversal', async () => {
  await addPhoto(await context.storeFile(randomBytes(20)), '../../Read me');

  expect(Object.keys(await exportArchive())).toContain('Photos/0001 - Read me.jpg');
});

test('a large photo is written in small chunks', async () => {
  await addPhoto(await context.storeFile(randomBytes(8 * MEGABYTE)));
  const appendBytes = vi.spyOn(context.device.files, 'appendBytes');

  await exportArchive();

  expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBe(MEGABYTE / 2);
});

test.each([
  [
    'a photo that cannot be fetched',
    () => addPhoto(randomUUID()),
    '- Photos/0001.jpg (NETWORK_UNAVAILABLE)',
  ],
  [
    'a damaged PDF',
    () => addVersion({ pdfSha256: '0'.repeat(64) }),
    `- ${PDF_PATH} (CHECKSUM_MISMATCH)`,
  ],
  ['minutes without a PDF', () => {}, '- Site meeting no. 1 · 2026-03-10'],
  [
    'a failed sync',
    () => vi.spyOn(context.sync, 'syncNow').mockRejectedValue(),
    'The server was not reached',
  ],
])('the read-me names %s', async (description, arrange, expectedText) => {
  await arrange();

  expect(await exportText('Read me.txt')).toContain(expectedText);
});

test('a full disk is reported, and leaves no partial file', async () => {
  await addPhoto(await context.storeFile(randomBytes(4 * MEGABYTE)));
  context.device.files.getFreeBytes = async () => 2 * MEGABYTE;

  await expect(exportArchive()).rejects.toMatchObject({ code: 'DEVICE_STORAGE_FULL' });
  expect(await context.device.files.getSize(ZIP_PATH)).toBeNull();
});
