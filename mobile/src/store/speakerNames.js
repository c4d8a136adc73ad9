import { getSpeakerNames } from '../db/speakerNames.js';
import { baseApi } from './baseApi.js';

export const { useGetSpeakerNamesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSpeakerNames: build.query({
      query: (minutesId) => (context) => getSpeakerNames(context.database, minutesId),
      providesTags: ['minutes', 'speaker', 'person'],
    }),
  }),
});
