import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildSentVersion, PDF_BYTES } from '../sync/support/records.js';
import { openAccount } from './account.js';
import { describeEachBackend } from './backends.js';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

describeEachBackend((backend) => {
  async function prepareVersion({ isMember = true } = {}) {
    const account = await openAccount(backend, { isMember });
    const versionId = randomUUID();
    const fields = buildSentVersion(account.minutesId, randomUUID());
    return {
      ...account,
      uploadPdf: () => account.server.uploadPdf(fields.pdfKey, PDF_BYTES),
      sendVersion: () => account.sendMutation('create', 'sentVersion', versionId, { fields }),
    };
  }

  test('an uploaded picture is downloaded byte for byte', async () => {
    const { server } = await openAccount(backend);
    const key = randomUUID();
    await server.uploadPicture(key, ONE_PIXEL_PNG);
    expect(Buffer.from(await server.downloadFile(key))).toEqual(ONE_PIXEL_PNG);
  });

  test('a file that is not uploaded gets a 404', async () => {
    const { server } = await openAccount(backend);
    await expect(server.downloadFile(randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  test('a guest cannot send', async () => {
    const { sendVersion } = await prepareVersion({ isMember: false });
    await expect(sendVersion()).rejects.toMatchObject({ code: 'MEMBER_REQUIRED' });
  });

  test('a version needs its PDF', async () => {
    const { sendVersion } = await prepareVersion();
    await expect(sendVersion()).rejects.toMatchObject({ code: 'UPLOAD_INCOMPLETE' });
  });

  test('a repeated send makes one version', async () => {
    const { uploadPdf, sendVersion, fetchRecords } = await prepareVersion();
    await uploadPdf();
    await sendVersion();
    await sendVersion();
    expect(await fetchRecords('sentVersion')).toHaveLength(1);
  });

  test('minutes that have a version cannot be deleted', async () => {
    const { uploadPdf, sendVersion, sendMutation, minutesId } = await prepareVersion();
    await uploadPdf();
    await sendVersion();
    await expect(sendMutation('delete', 'minutes', minutesId)).rejects.toMatchObject({
      code: 'MINUTES_HAVE_VERSIONS',
    });
  });
});
