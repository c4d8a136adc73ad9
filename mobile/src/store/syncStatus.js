import { createSlice } from '@reduxjs/toolkit';
import { listRefusedEntries } from '../db/outbox.js';
import { getUploadProgress } from '../db/recordingUploads.js';
import { baseApi } from './baseApi.js';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: { isOnline: true, isSyncing: false, isServerUrlMissing: false },
  reducers: {
    mergeSyncStatus(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { mergeSyncStatus } = syncStatusSlice.actions;
export const selectSyncStatus = (state) => state.syncStatus;

export const {
  useSyncNowMutation,
  useListRefusedEntriesQuery,
  useRetryEntryMutation,
  useDiscardEntryMutation,
  useGetUploadProgressQuery,
  useRetryProcessingMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    syncNow: build.mutation({ query: () => (context) => context.sync.syncNow() }),
    listRefusedEntries: build.query({
      query: () => (context) => listRefusedEntries(context.database),
      providesTags: ['outbox'],
    }),
    retryEntry: build.mutation({
      query: (entryId) => (context) => context.sync.retryEntry(entryId),
    }),
    discardEntry: build.mutation({
      query: (entryId) => (context) => context.sync.discardEntry(entryId),
    }),
    getUploadProgress: build.query({
      query: (minutesId) => (context) => getUploadProgress(context.database, minutesId),
      providesTags: ['upload', 'recording'],
    }),
    retryProcessing: build.mutation({
      query: (minutesId) => (context) => context.sync.retryProcessing(minutesId),
    }),
  }),
});
