import { getErrorCode } from '@chalkline/domain/errors';
import { getCachedValue, setCachedValue } from '../db/cachedValues.js';
import { enqueueFileUpload } from '../db/files.js';
import { createRecord } from '../db/records.js';
import { importPicture } from './pictureFiles.js';

// A `target` holds the fields that place an attachment: projectId and, where they apply,
// minutesId, agendaItemId, openItemId and offsetSec. For an open item that is not saved yet, the
// target is `{ formValues }`.
const PICKER_TARGET_KEY = 'pickerTarget';

async function addPhoto(context, uri, target) {
  const picture = await importPicture(context, uri);
  return context.database.runTransaction(async (transaction) => {
    await enqueueFileUpload(transaction, { key: picture.displayKey, kind: 'picture' });
    await enqueueFileUpload(transaction, { key: picture.storageKey, kind: 'picture' });
    const createdAt = new Date().toISOString();
    return createRecord(transaction, 'attachment', {
      ...target,
      ...picture,
      kind: 'photo',
      createdAt,
    });
  });
}

/** Returns `{ attachmentIds, errorCodes }`. A file that fails does not block the others. */
export async function addPhotos(context, { uris, target }) {
  const attachmentIds = [];
  const errorCodes = [];
  // One at a time, since a decoded photo takes 50 MB or more.
  for (const uri of uris) {
    try {
      attachmentIds.push(await addPhoto(context, uri, target));
    } catch (error) {
      errorCodes.push(getErrorCode(error));
    }
  }
  return { attachmentIds, errorCodes };
}

function setPickerTarget({ database }, target) {
  return database.runTransaction((transaction) =>
    setCachedValue(transaction, PICKER_TARGET_KEY, target),
  );
}

/** Returns the URIs picked from `source`. Android may kill the app meanwhile, so `target` is stored. */
export async function pickPhotos(context, { source, isMultiple, target }) {
  const { pictures } = context.device;
  await setPickerTarget(context, target);
  try {
    return await (source === 'camera'
      ? pictures.pickFromCamera()
      : pictures.pickFromLibrary({ isMultiple }));
  } finally {
    await setPickerTarget(context, null);
  }
}

/**
 * Adds the photos of a picker that outlived the app's previous process. For a form it returns
 * `{ formValues }` instead, with those photos included.
 */
export async function recoverPickedPhotos(context) {
  const target = await getCachedValue(context.database, PICKER_TARGET_KEY);
  const uris = target ? await context.device.pictures.consumePendingUris() : [];
  if (uris.length > 0 && target.formValues) {
    const photoUris = [...new Set([...target.formValues.photoUris, ...uris])];
    return { formValues: { ...target.formValues, photoUris } };
  }
  return addPhotos(context, { uris, target });
}
