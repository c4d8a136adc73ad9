import { createSlice } from '@reduxjs/toolkit';
import { baseApi } from './baseApi.js';
import { setSession } from './session.js';

const STORAGE_KEY = 'preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    hasSeenTour: false,
    language: 'system',
    theme: 'dark',
    isWifiOnly: false,
    serverUrl: null,
  },
  reducers: { mergePreferences: (state, { payload }) => ({ ...state, ...payload }) },
  // The session owns the server address, since changing it changes the account.
  extraReducers: (builder) =>
    builder.addCase(setSession, (state, { payload }) => {
      state.serverUrl = payload.serverUrl;
    }),
});

export const { mergePreferences } = preferencesSlice.actions;
export const selectPreferences = (state) => state.preferences;

export async function loadPreferences(device) {
  return JSON.parse(await device.preferences.getItem(STORAGE_KEY)) ?? {};
}

function savePreferences(device, { serverUrl, ...preferences }) {
  return device.preferences.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

export const { useUpdatePreferencesMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updatePreferences: build.mutation({
      queryFn(changes, { dispatch, getState }, extraOptions, runOperation) {
        dispatch(mergePreferences(changes));
        return runOperation(async ({ device, sync }) => {
          await savePreferences(device, selectPreferences(getState()));
          if ('isWifiOnly' in changes) sync?.resumeUploads();
        });
      },
    }),
  }),
});
