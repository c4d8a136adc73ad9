import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { hashBytes, HELD_AT } from './apiClient.js';

export const PDF_BYTES = Buffer.from('%PDF-1.7\nMinutes\n%%EOF');

export function createPicture(format = 'jpeg', background = 'grey') {
  return sharp({ create: { width: 16, height: 16, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}

export async function uploadPicture(client, bytes, key = randomUUID()) {
  const response = await client.sendRequest(
    'POST',
    `/attachments?key=${key}`,
    bytes ?? (await createPicture()),
  );
  return { key, response };
}

export async function createPhoto(client, fields) {
  const { key } = await uploadPicture(client);
  return {
    key,
    id: await client.createRecord('attachment', { storageKey: key, displayKey: key, ...fields }),
  };
}

/** Uploads a PDF and sends a version of the minutes with it. */
export async function sendVersion(member, minutesId, { id = randomUUID(), ...overrides } = {}) {
  const pdfKey = randomUUID();
  await member.sendRequest('PUT', `/pdfs/${pdfKey}`, PDF_BYTES);
  const fields = {
    minutesId,
    kind: 'shared',
    revision: 1,
    contentSha256: hashBytes('content'),
    pdfKey,
    pdfSha256: hashBytes(PDF_BYTES),
    fileName: 'Minutes.pdf',
    sentAt: HELD_AT,
    snapshot: { title: 'Week 1' },
    ...overrides,
  };
  return {
    id,
    pdfKey,
    response: await member.sendRequest('POST', `/minutes/${minutesId}/send`, { id, fields }),
  };
}

/** Tells whether the storage directory holds an object of the recording or file `id`. */
export async function hasStoredObject(server, id) {
  try {
    const paths = await readdir(server.environment.STORAGE_DIRECTORY, { recursive: true });
    return paths.some((path) => path.includes(id));
  } catch (error) {
    // The worker removed a directory during the listing.
    if (error.code === 'ENOENT') return hasStoredObject(server, id);
    throw error;
  }
}
