import { getFileTransfer } from '../db/files.js';
import { addPhotos, pickPhotos, recoverPickedPhotos } from '../pictures/photos.js';
import { prepareScan, restorePhoto, saveScan } from '../pictures/scans.js';
import { baseApi } from './baseApi.js';

/** Returns the state of the displayed file, which is "loaded" only once the original has uploaded too. */
async function getPicture({ database, sync }, { displayKey, storageKey }) {
  const file = await sync.requestFile(displayKey);
  const transfer = await getFileTransfer(database, storageKey);
  if (file.loadState !== 'loaded' || transfer?.direction !== 'upload') return file;
  const { errorCode } = transfer;
  return { uri: file.uri, loadState: errorCode ? 'failed' : 'pending', errorCode };
}

async function retryPicture({ sync }, { displayKey, storageKey }) {
  await sync.retryFile(displayKey);
  await sync.retryFile(storageKey);
}

const withContext = (operation) => (argument) => (context) => operation(context, argument);

export const {
  useGetPictureSourcesQuery,
  usePickPhotosMutation,
  useAddPhotosMutation,
  useRecoverPickedPhotosMutation,
  useGetPictureQuery,
  useRetryPictureMutation,
  usePrepareScanQuery,
  useSaveScanMutation,
  useRestorePhotoMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPictureSources: build.query({
      query: () => (context) => context.device.pictures.getAvailableSources(),
      keepUnusedDataFor: 0,
    }),
    pickPhotos: build.mutation({ query: withContext(pickPhotos) }),
    addPhotos: build.mutation({ query: withContext(addPhotos) }),
    recoverPickedPhotos: build.mutation({ query: withContext(recoverPickedPhotos) }),
    getPicture: build.query({ query: withContext(getPicture), providesTags: ['file'] }),
    retryPicture: build.mutation({ query: withContext(retryPicture) }),
    prepareScan: build.query({ query: withContext(prepareScan) }),
    saveScan: build.mutation({ query: withContext(saveScan) }),
    restorePhoto: build.mutation({ query: withContext(restorePhoto) }),
  }),
});
