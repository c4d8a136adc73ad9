import {
  addSectionRow,
  copyPreviousRows,
  deleteSectionRow,
  ensureSectionValue,
  findCopyableRows,
  restoreSectionRow,
  saveSectionValue,
} from '../db/sections.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

export const {
  useFindCopyableRowsQuery,
  useSaveSectionValueMutation,
  useEnsureSectionValueMutation,
  useAddSectionRowMutation,
  useDeleteSectionRowMutation,
  useRestoreSectionRowMutation,
  useCopyPreviousRowsMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    findCopyableRows: build.query({
      query: (list) => (context) => findCopyableRows(context.database, list),
      providesTags: ['minutes', 'sectionValue'],
    }),
    saveSectionValue: build.mutation({ query: runInTransaction(saveSectionValue) }),
    ensureSectionValue: build.mutation({ query: runInTransaction(ensureSectionValue) }),
    addSectionRow: build.mutation({ query: runInTransaction(addSectionRow) }),
    deleteSectionRow: build.mutation({ query: runInTransaction(deleteSectionRow) }),
    restoreSectionRow: build.mutation({ query: runInTransaction(restoreSectionRow) }),
    copyPreviousRows: build.mutation({ query: runInTransaction(copyPreviousRows) }),
  }),
});
