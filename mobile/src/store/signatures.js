import { ENTITIES } from '@chalkline/domain/entities';
import { getSigningState } from '../db/signatures.js';
import { baseApi } from './baseApi.js';
import { signMinutes } from './signMinutes.js';

export const { useGetSigningStateQuery, useSignMinutesMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSigningState: build.query({
      query: (minutesId) => (context) => getSigningState(context.database, minutesId),
      providesTags: Object.keys(ENTITIES),
      keepUnusedDataFor: 0,
    }),
    signMinutes: build.mutation({ query: (request) => (context) => signMinutes(context, request) }),
  }),
});
