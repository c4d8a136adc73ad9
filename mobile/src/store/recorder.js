import { importRecording } from '../recording/importRecording.js';
import { baseApi } from './baseApi.js';

// Four hours of audio, stored twice until Stop, with room left for photos and the database.
const LOW_STORAGE_BYTES = 250 * 1024 * 1024;

async function isStorageLow({ device }) {
  return (await device.files.getFreeBytes()) < LOW_STORAGE_BYTES;
}

export const {
  useStartRecordingMutation,
  usePauseRecordingMutation,
  useResumeRecordingMutation,
  useStopRecordingMutation,
  useDiscardRecordingMutation,
  useAddMarkerMutation,
  useImportRecordingMutation,
  useIsMicrophoneDeniedQuery,
  useIsStorageLowQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    startRecording: build.mutation({
      query: (request) => (context) => context.recorder.startRecording(request),
    }),
    pauseRecording: build.mutation({ query: () => (context) => context.recorder.pauseRecording() }),
    resumeRecording: build.mutation({
      query: () => (context) => context.recorder.resumeRecording(),
    }),
    stopRecording: build.mutation({ query: () => (context) => context.recorder.stopRecording() }),
    discardRecording: build.mutation({
      query: () => (context) => context.recorder.discardRecording(),
    }),
    addMarker: build.mutation({ query: () => (context) => context.recorder.addMarker() }),
    importRecording: build.mutation({
      query: (request) => (context) => importRecording(context, request),
    }),
    isMicrophoneDenied: build.query({
      query: () => (context) => context.device.microphone.isPermissionDenied(),
      keepUnusedDataFor: 0,
    }),
    isStorageLow: build.query({ query: () => isStorageLow, keepUnusedDataFor: 0 }),
  }),
});
