import { AppError } from '@chalkline/domain/errors';
import { MAX_IMPORT_BYTES } from '@chalkline/domain/limits';
import { importOpenItems, revertItemImport } from '../db/itemImport.js';
import { listOpenItems } from '../db/openItemList.js';
import { readSheets } from '../spreadsheets/readSheets.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

async function readPickedFile({ device: { files }, mediaDirectory }, uri) {
  const path = `${mediaDirectory}/import`;
  try {
    await files.importFile(uri, path);
    const sizeBytes = await files.getSize(path);
    if (sizeBytes > MAX_IMPORT_BYTES) {
      throw new AppError(
        'SPREADSHEET_TOO_LARGE',
        `sizeBytes (${sizeBytes}) exceeds ${MAX_IMPORT_BYTES}`,
      );
    }
    return await files.readBytes(path);
  } finally {
    await files.removeFile(path);
  }
}

export const {
  useReadSpreadsheetMutation,
  useListProjectItemsQuery,
  useImportOpenItemsMutation,
  useRevertItemImportMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    readSpreadsheet: build.mutation({
      query: (uri) => async (context) => readSheets(await readPickedFile(context, uri)),
    }),
    listProjectItems: build.query({
      query: (projectId) => (context) =>
        listOpenItems(context.database, { projectId, includesDone: true }),
      providesTags: ['openItem'],
      keepUnusedDataFor: 0,
    }),
    importOpenItems: build.mutation({ query: runInTransaction(importOpenItems) }),
    revertItemImport: build.mutation({ query: runInTransaction(revertItemImport) }),
  }),
});
