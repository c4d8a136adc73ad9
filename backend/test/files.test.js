import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { MAX_PICTURE_BYTES } from '@chalkline/domain/limits';
import { beforeAll, expect, test } from 'vitest';
import { createGuest, signInMember } from './support/apiClient.js';
import { createPicture, PDF_BYTES, uploadPicture } from './support/files.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer({ hasWorker: false, settings: { GUEST_STORAGE_MEGABYTES: 1 } });
let member;

beforeAll(async () => {
  member = await signInMember(server);
});

/** Returns a small PNG whose header claims `sideLength` by `sideLength` pixels. */
async function createOversizedPng(sideLength) {
  const bytes = await createPicture('png');
  bytes.writeUInt32BE(sideLength, 16);
  bytes.writeUInt32BE(sideLength, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

test.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'])(
  'a %s picture is returned unchanged, with its type',
  async (format) => {
    const bytes = await createPicture(format);
    const { key } = await uploadPicture(member, bytes);
    const { body, headers } = await member.sendRequest('GET', `/files/${key}`);
    expect(body).toEqual(bytes);
    expect(headers.get('content-type')).toBe(`image/${format}`);
  },
);

test("a key's bytes never change", async () => {
  const firstBytes = await createPicture('png', 'red');
  const { key } = await uploadPicture(member, firstBytes);
  await uploadPicture(member, await createPicture('png', 'blue'), key);
  expect((await member.sendRequest('GET', `/files/${key}`)).body).toEqual(firstBytes);
});

test.each([
  ['text', 'IMAGE_UNREADABLE', () => Buffer.from('No picture')],
  ['an empty file', 'IMAGE_UNREADABLE', () => Buffer.alloc(0)],
  [
    'an SVG file',
    'IMAGE_UNREADABLE',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['400 megapixels', 'IMAGE_TOO_LARGE', () => createOversizedPng(20_000)],
  ['a file past the limit', 'PAYLOAD_TOO_LARGE', () => Buffer.alloc(2 * MAX_PICTURE_BYTES)],
])('%s is refused with %s', async (_description, expectedCode, createBytes) => {
  const { response } = await uploadPicture(member, await createBytes());
  expect(response.errorCode).toBe(expectedCode);
});

test('a file that is not uploaded is not found', async () => {
  expect((await member.sendRequest('GET', `/files/${randomUUID()}`)).status).toBe(404);
});

test("another user's file is not found", async () => {
  const { key } = await uploadPicture(member);
  const guest = await createGuest(server);
  expect((await guest.sendRequest('GET', `/files/${key}`)).status).toBe(404);
});

test('a guest cannot upload a PDF', async () => {
  const guest = await createGuest(server);
  expect((await guest.sendRequest('PUT', `/pdfs/${randomUUID()}`, PDF_BYTES)).errorCode).toBe(
    'MEMBER_REQUIRED',
  );
});

test('a picture is refused as a PDF', async () => {
  const response = await member.sendRequest('PUT', `/pdfs/${randomUUID()}`, await createPicture());
  expect(response.errorCode).toBe('VALIDATION_FAILED');
});

test('an account past its storage quota cannot upload', async () => {
  const guest = await createGuest(server);
  await uploadPicture(guest, Buffer.concat([await createPicture(), Buffer.alloc(2_000_000)]));
  expect((await uploadPicture(guest)).response.errorCode).toBe('LIMIT_EXCEEDED');
});
