import { collectArchive, writeArchive } from '../archive/projectArchive.js';
import { countArchiveContents } from '../db/projectArchive.js';
import { baseApi } from './baseApi.js';
import { prepareExportPath, shareExport } from './exportFiles.js';

/** Shares nothing while a file is missing that the user has not listed in `omittableKeys`. */
async function shareArchive(context, { omittableKeys, ...request }) {
  const path = await prepareExportPath(context);
  const archive = await collectArchive(context, request);
  const { fileName, missingFiles, isSynced } = archive;
  if (missingFiles.some(({ key }) => !omittableKeys.includes(key))) {
    return { isShared: false, missingFiles };
  }
  await writeArchive(context, { ...request, archive, path });
  await shareExport(context, path, { fileName, mimeType: 'application/zip' });
  return { isShared: true, isComplete: isSynced && missingFiles.length === 0 };
}

export const { useCountArchiveContentsQuery, useShareArchiveMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    countArchiveContents: build.query({
      query: (projectId) => (context) => countArchiveContents(context.database, projectId),
      providesTags: ['minutes', 'sentVersion', 'openItem', 'transcriptSegment', 'attachment'],
    }),
    shareArchive: build.mutation({
      query: (request) => (context) => shareArchive(context, request),
    }),
  }),
});
