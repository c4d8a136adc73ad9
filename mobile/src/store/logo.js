import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { AppError } from '@chalkline/domain/errors';
import { enqueueFileUpload, getFilePath } from '../db/files.js';
import { updateRecord } from '../db/records.js';
import { baseApi } from './baseApi.js';
import { LOGO_OPTIONS } from './documentPictures.js';

// A logo is stored as a PNG, which keeps its edges and its transparency.
async function storeLogo({ database, device, mediaDirectory }, uri) {
  const { bytes } = await device.printer.encodePicture(uri, LOGO_OPTIONS).catch((error) => {
    throw new AppError('IMAGE_UNREADABLE', `uri (${uri}) cannot be decoded: ${error.message}`);
  });
  const logoKey = device.random.createUuid();
  await device.files.writeBytes(getFilePath(mediaDirectory, logoKey), bytes);
  await database.runTransaction(async (transaction) => {
    await enqueueFileUpload(transaction, { key: logoKey, kind: 'picture' });
    await updateRecord(transaction, 'company', COMPANY_ID, { logoKey });
  });
}

export const { usePickLogoMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    pickLogo: build.mutation({
      query: () => async (context) => {
        const [uri] = await context.device.pictures.pickFromLibrary({ isMultiple: false });
        if (uri) await storeLogo(context, uri);
      },
    }),
  }),
});
