import { ENTITIES } from '@chalkline/domain/entities';
import { buildSnapshot } from '../db/snapshot.js';
import { listVersionsWithDeliveries } from '../db/versions.js';
import { baseApi } from './baseApi.js';
import { createVersion } from './createVersion.js';
import { renderSnapshotPdf } from './documents.js';

/** Writes the one PDF on screen under a name that viewers accept. Without `bytes` it is stored. */
async function prepareViewerFile({ device, mediaDirectory, sync }, { pdfKey, bytes }) {
  const pdfBytes = bytes ?? (await device.files.readBytes(await sync.ensureLocalFile(pdfKey)));
  const viewerDirectory = `${mediaDirectory}/viewer`;
  const path = `${viewerDirectory}/${pdfKey}.pdf`;
  await device.files.removeDirectory(viewerDirectory);
  await device.files.writeBytes(path, pdfBytes);
  return device.files.getUri(path);
}

export async function shareVersion({ device, sync }, { pdfKey, fileName }) {
  const path = await sync.ensureLocalFile(pdfKey);
  await device.sharing.shareFile(path, { fileName, mimeType: 'application/pdf' });
}

export const {
  useGetSnapshotQuery,
  useRenderPdfQuery,
  useGetViewerUriQuery,
  useListVersionsQuery,
  useSendMinutesMutation,
  useShareMinutesMutation,
  useShareVersionMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSnapshot: build.query({
      query: (minutesId) => (context) => buildSnapshot(context.database, minutesId),
      providesTags: Object.keys(ENTITIES),
      keepUnusedDataFor: 0,
    }),
    renderPdf: build.query({
      query: (snapshot) => (context) => renderSnapshotPdf(context, snapshot),
      providesTags: (pdf) => (pdf?.missingPictureCount || pdf?.isLogoMissing ? ['file'] : []),
      keepUnusedDataFor: 0,
    }),
    getViewerUri: build.query({
      query: (pdf) => (context) => prepareViewerFile(context, pdf),
      serializeQueryArgs: ({ queryArgs }) => ({ pdfKey: queryArgs.pdfKey }),
      keepUnusedDataFor: 0,
    }),
    listVersions: build.query({
      query: (minutesId) => (context) => listVersionsWithDeliveries(context.database, minutesId),
      providesTags: ['sentVersion', 'delivery', 'outbox'],
    }),
    sendMinutes: build.mutation({
      query: (mail) => (context) => createVersion(context, { ...mail, kind: 'sent' }),
    }),
    // The version comes first, because the share sheet does not report whether the file left.
    shareMinutes: build.mutation({
      query: (rendered) => async (context) =>
        shareVersion(context, await createVersion(context, { rendered, kind: 'shared' })),
    }),
    shareVersion: build.mutation({
      query: (version) => (context) => shareVersion(context, version),
    }),
  }),
});
