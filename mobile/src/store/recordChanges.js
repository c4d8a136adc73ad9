import { applyChanges, reorderRecords } from '../db/recordChanges.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

export { describeDelete, describeUpdate } from '../db/recordChanges.js';

export const { useApplyChangesMutation, useReorderRecordsMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    applyChanges: build.mutation({ query: runInTransaction(applyChanges) }),
    reorderRecords: build.mutation({ query: runInTransaction(reorderRecords) }),
  }),
});
