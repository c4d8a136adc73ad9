import { listConflicts, restoreConflictText, revertConflictText } from '../db/conflicts.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

export const {
  useListConflictsQuery,
  useRestoreConflictTextMutation,
  useRevertConflictTextMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listConflicts: build.query({
      query: () => (context) => listConflicts(context.database),
      providesTags: (conflicts = []) => [
        'conflict',
        'project',
        ...conflicts.map(({ entityName }) => entityName),
      ],
    }),
    restoreConflictText: build.mutation({ query: runInTransaction(restoreConflictText) }),
    revertConflictText: build.mutation({ query: runInTransaction(revertConflictText) }),
  }),
});
