import { createSlice } from '@reduxjs/toolkit';
import { countUnsentWork } from '../db/unsentWork.js';
import { baseApi } from './baseApi.js';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', isGuest: true, email: null, serverUrl: null },
  reducers: {
    setSession: (state, { payload }) => payload,
    closeSession: (state) => ({ ...state, status: 'loading' }),
  },
});

export const { setSession, closeSession } = sessionSlice.actions;
export const selectSession = (state) => state.session;
export const selectIsMember = ({ session }) => session.status === 'active' && !session.isGuest;

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useContinueAsGuestMutation,
  useDeleteAccountMutation,
  useChangeServerMutation,
  useCountUnsentWorkQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({
      query: (request) => (context) => context.server.requestCode(request),
    }),
    verifyCode: build.mutation({
      query: (request) => (context) => context.session.signIn(request),
    }),
    signOut: build.mutation({ query: () => (context) => context.session.signOut() }),
    continueAsGuest: build.mutation({
      query: () => (context) => context.session.continueAsGuest(),
    }),
    deleteAccount: build.mutation({ query: () => (context) => context.session.deleteAccount() }),
    changeServer: build.mutation({
      query: (serverUrl) => (context) => context.session.changeServer(serverUrl),
    }),
    countUnsentWork: build.query({
      query: () => (context) => countUnsentWork(context.database),
      providesTags: ['outbox', 'file', 'upload'],
    }),
  }),
});
