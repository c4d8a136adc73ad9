import { listProjectDecisions } from '../db/decisions.js';
import { searchRecords } from '../db/search.js';
import { indexNextBatch } from '../db/searchIndex.js';
import { baseApi } from './baseApi.js';

const LINE_TAGS = ['minutes', 'agendaItem', 'decision', 'speaker', 'person'];

export const { useSearchRecordsQuery, useIndexNextBatchQuery, useListProjectDecisionsQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      searchRecords: build.query({
        query: (request) => (context) => searchRecords(context.database, request),
        providesTags: ['searchIndex', 'project', 'openItem', 'person'],
        // Each search text is a cache entry of its own.
        keepUnusedDataFor: 0,
      }),
      // As a query it runs only while a screen subscribes, and again after each change.
      indexNextBatch: build.query({
        query: () => (context) => indexNextBatch(context.database),
        providesTags: [...LINE_TAGS, 'sectionValue', 'transcriptSegment'],
        keepUnusedDataFor: 0,
      }),
      listProjectDecisions: build.query({
        query: (projectId) => (context) => listProjectDecisions(context.database, projectId),
        providesTags: LINE_TAGS,
      }),
    }),
  });
