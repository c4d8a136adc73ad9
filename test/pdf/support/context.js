import { randomUUID } from 'node:crypto';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import sharp from 'sharp';
import { createMinutes } from '../../../mobile/src/db/createMinutes.js';
import { openDatabase } from '../../../mobile/src/db/database.js';
import { getFilePath } from '../../../mobile/src/db/files.js';
import { createOpenItem } from '../../../mobile/src/db/openItems.js';
import { createRecord, updateRecord } from '../../../mobile/src/db/records.js';
import { AppError } from '@chalkline/domain/errors';
import { createNodeDevice } from '../../support/nodeDevice.js';
import { createNodePrinter } from '../../support/nodePrinter.js';

const MEDIA_DIRECTORY = 'media';

function createOfflineSync({ files }) {
  return {
    async ensureLocalFile(key) {
      const path = getFilePath(MEDIA_DIRECTORY, key);
      if ((await files.getSize(path)) !== null) return path;
      throw new AppError('NETWORK_UNAVAILABLE', `key (${key}) cannot be downloaded`);
    },
  };
}

/** Returns the store's context on an offline device, with functions that fill its one project. */
export async function createDocumentContext({ language = 'en', platform } = {}) {
  const device = { ...createNodeDevice(), printer: createNodePrinter(platform) };
  const database = await openDatabase(device, 'documents.db');
  const bindToTransaction =
    (mutateRecords) =>
    (...parameters) =>
      database.runTransaction((transaction) => mutateRecords(transaction, ...parameters));
  const insertRecord = bindToTransaction(createRecord);
  const changeRecord = bindToTransaction(updateRecord);
  const createdAt = '2026-01-05T08:00:00.000Z';
  const projectId = await insertRecord('project', { name: 'Harbour School', language, createdAt });

  async function addMinutes({ heldAt = '2026-03-10T08:30:00.000Z', ...fields } = {}) {
    const id = await bindToTransaction(createMinutes)({ projectId, type: 'site_meeting', heldAt });
    await changeRecord('minutes', id, { timeZone: 'Europe/Berlin', ...fields });
    return id;
  }

  async function storeFile(bytes) {
    const key = randomUUID();
    await device.files.writeBytes(getFilePath(MEDIA_DIRECTORY, key), bytes);
    return key;
  }

  async function addAttachment(bytes, fields) {
    const key = await storeFile(bytes);
    const { width, height } = (await sharp(bytes).metadata()).autoOrient;
    const picture = { kind: 'photo', storageKey: key, displayKey: key, width, height };
    return insertRecord('attachment', { projectId, createdAt, ...picture, ...fields });
  }

  return {
    database,
    device,
    mediaDirectory: MEDIA_DIRECTORY,
    sync: createOfflineSync(device),
    projectId,
    createRecord: insertRecord,
    updateRecord: changeRecord,
    updateCompany: (fields) => changeRecord('company', COMPANY_ID, fields),
    addOpenItem: (fields) => bindToTransaction(createOpenItem)({ projectId, ...fields }),
    addMinutes,
    addAttachment,
    storeFile,
    async dispose() {
      await database.close();
      device.dispose();
    },
  };
}
