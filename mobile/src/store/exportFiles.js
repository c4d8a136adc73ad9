import { AppError } from '@chalkline/domain/errors';

/** Refuses a guest, removes the previous export, and returns the path for the next. */
export async function prepareExportPath({ session, device, mediaDirectory }) {
  if (session.getState().isGuest)
    throw new AppError('MEMBER_REQUIRED', 'an export requires a member, but isGuest is true');
  const exportDirectory = `${mediaDirectory}/exports`;
  await device.files.removeDirectory(exportDirectory);
  return `${exportDirectory}/${device.random.createUuid()}`;
}

/** Shares the export at `path`. The share sheet's own copy stays, as other apps read it later. */
export async function shareExport({ device }, path, { fileName, mimeType }) {
  try {
    await device.sharing.shareFile(path, { fileName, mimeType });
  } finally {
    await device.files.removeFile(path);
  }
}
