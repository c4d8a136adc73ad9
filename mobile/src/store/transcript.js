import { listCitedSegments, listTranscript } from '../db/transcript.js';
import { baseApi } from './baseApi.js';

export const { useListTranscriptQuery, useLoadCitedSegmentsMutation, useCreateAudioLinkMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listTranscript: build.query({
        query: (minutesId) => (context) => listTranscript(context.database, minutesId),
        providesTags: ['transcriptSegment', 'recording'],
      }),
      // These two are mutations because their results must not be cached.
      loadCitedSegments: build.mutation({
        query: (segmentIds) => (context) => listCitedSegments(context.database, segmentIds),
      }),
      createAudioLink: build.mutation({
        query: (recordingId) => (context) => context.server.getAudioLink(recordingId),
      }),
    }),
  });
