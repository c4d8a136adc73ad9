import { once } from 'node:events';
import { readdirSync, rmSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { device } from '../../mobile/src/device/index.js';
import { killAppProcess, startAppProcess } from '../support/appProcess.js';
import { activateNativeState, createNativeState } from './nativeState.js';

let native;

beforeEach(() => {
  native = createNativeState();
  activateNativeState(native);
});

afterEach(() => rmSync(native.rootDirectory, { recursive: true }));

test('files reads a byte range', async () => {
  await device.files.writeBytes('media/nested/file', Uint8Array.of(1, 2, 3, 4));

  const bytes = await device.files.readBytes('media/nested/file', { offset: 1, length: 2 });

  expect(bytes).toEqual(Uint8Array.of(2, 3));
});

test('a kill rolls an open transaction back', async () => {
  const connection = await startAppProcess(device, native).database.open('test.db');
  await connection.exec('CREATE TABLE notes (text TEXT)');
  await new Promise((resolve) => {
    connection.withTransaction(async (transaction) => {
      await transaction.run('INSERT INTO notes VALUES (?)', ['uncommitted']);
      killAppProcess();
      resolve();
    });
  });

  const reopenedConnection = await device.database.open('test.db');

  expect(await reopenedConnection.getAll('SELECT * FROM notes')).toEqual([]);
});

async function openNotesDatabase() {
  const connection = await device.database.open('test.db');
  await connection.exec('PRAGMA journal_mode = WAL; CREATE TABLE notes (text TEXT)');
  return connection;
}

test('a query sees a commit that happened while an earlier query was open', async () => {
  const connection = await openNotesDatabase();
  let earlierQuery;
  const finalizeEarlierQuery = await new Promise((resolve) => {
    native.onQueryOpen = jest.fn().mockImplementationOnce(() => new Promise(resolve));
    earlierQuery = connection.getAll('SELECT * FROM notes');
  });
  await connection.withTransaction((transaction) =>
    transaction.run('INSERT INTO notes VALUES (?)', ['committed']),
  );

  const laterQuery = connection.getAll('SELECT * FROM notes');
  setImmediate(finalizeEarlierQuery);

  expect(await earlierQuery).toEqual([]);
  expect(await laterQuery).toEqual([{ text: 'committed' }]);
});

test('a transaction that SQLite rolls back automatically reports the full disk', async () => {
  const connection = await openNotesDatabase();

  const write = connection.withTransaction(async (transaction) => {
    await transaction.exec('PRAGMA max_page_count = 4');
    await transaction.run('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]);
  });

  await expect(write).rejects.toThrow('disk is full');
});

test('a lapsed one-time microphone permission is not a denial', async () => {
  native.permissions.microphone = 'lapsed';

  expect(await device.microphone.isPermissionDenied()).toBe(false);
});

test('Expo Go records in the foreground only', async () => {
  native.isExpoGo = true;

  expect(await device.microphone.requestPermission()).toEqual({
    isGranted: true,
    canRecordInBackground: false,
  });
});

test('clearCache removes the copies of picked and resized files', async () => {
  const iconPath = path.join(__dirname, '../../mobile/assets/notification-icon.png');
  native.pickerPaths.push(iconPath);
  await device.documents.pickFile(['*/*']);
  native.pickerPaths.push(iconPath);
  const [uri] = await device.pictures.pickFromLibrary();
  await device.pictures.createJpeg(uri, { maxEdgePixels: 10, quality: 0.8 });

  await device.files.clearCache();

  expect(readdirSync(native.cacheDirectory)).toHaveLength(0);
});

test('hashing returns a SHA-256 digest in hexadecimal', async () => {
  expect(await device.hashing.computeSha256(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('fetch carries binary bodies intact', async () => {
  const server = http.createServer((request, response) => request.pipe(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const body = Uint8Array.of(0, 255, 128);

  const response = await fetch(`http://127.0.0.1:${server.address().port}`, {
    method: 'PUT',
    body,
  });
  server.close();

  expect(await response.bytes()).toEqual(body);
});

test('pictures makes an upright, downscaled JPEG of a rotated photo', async () => {
  const photoPath = path.join(native.rootDirectory, 'rotated.jpg');
  await sharp({ create: { width: 400, height: 200, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .toFile(photoPath);
  native.pickerPaths.push(photoPath);
  const [uri] = await device.pictures.pickFromCamera();

  const jpeg = await device.pictures.createJpeg(uri, { maxEdgePixels: 100, quality: 0.8 });

  expect(jpeg).toMatchObject({ width: 50, height: 100 });
});

test('printer returns a PDF', async () => {
  const bytes = await device.printer.renderPdf({ html: '<p>Minutes</p>', width: 595, height: 842 });

  expect(Buffer.from(bytes).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('sharing keeps the umlauts of a file name', async () => {
  await device.files.writeBytes('media/key', Uint8Array.of(1));

  await device.sharing.shareFile('media/key', { fileName: 'Büro Süd.pdf' });

  expect(native.sharedFiles).toMatchObject([{ fileName: 'Büro Süd.pdf' }]);
});
