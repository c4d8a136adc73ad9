import { listDiaries } from '../db/diaries.js';
import { baseApi } from './baseApi.js';
import { createDiaryVersions, renderDiaryPdf } from './diaryRange.js';
import { shareVersion } from './versions.js';

export const { useListDiariesQuery, useRenderDiaryPdfQuery, useShareDiaryPdfMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listDiaries: build.query({
        query: (projectId) => (context) => listDiaries(context.database, projectId),
        providesTags: ['minutes'],
      }),
      renderDiaryPdf: build.query({
        query: (range) => (context) => renderDiaryPdf(context, range),
        providesTags: (pdf) => (pdf?.missingPictureCount ? ['file'] : []),
        keepUnusedDataFor: 0,
      }),
      shareDiaryPdf: build.mutation({
        query: (rendered) => async (context) => {
          await createDiaryVersions(context, rendered);
          await shareVersion(context, rendered);
        },
      }),
    }),
  });
