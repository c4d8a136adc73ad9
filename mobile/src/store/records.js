import {
  createRecord,
  deleteRecord,
  getRecord,
  listRecords,
  restoreRecord,
  updateRecord,
} from '../db/records.js';
import { baseApi } from './baseApi.js';

const getEntityTags = (result, error, { entityName }) => [entityName];

/** Makes an endpoint's `query` from `mutateRecords(transaction, argument)`, which runs atomically. */
export function runInTransaction(mutateRecords) {
  return (argument) => (context) =>
    context.database.runTransaction((transaction) => mutateRecords(transaction, argument));
}

export const {
  useGetRecordQuery,
  useListRecordsQuery,
  useCreateRecordMutation,
  useUpdateRecordMutation,
  useDeleteRecordMutation,
  useRestoreRecordMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getRecord: build.query({
      query:
        ({ entityName, id }) =>
        ({ database }) =>
          getRecord(database, entityName, id),
      providesTags: getEntityTags,
    }),
    listRecords: build.query({
      query:
        ({ entityName, where }) =>
        ({ database }) =>
          listRecords(database, entityName, where),
      providesTags: getEntityTags,
    }),
    createRecord: build.mutation({
      query: runInTransaction((transaction, { entityName, fields }) =>
        createRecord(transaction, entityName, fields),
      ),
    }),
    updateRecord: build.mutation({
      query: runInTransaction((transaction, { entityName, id, fields, seenValues }) =>
        updateRecord(transaction, entityName, id, fields, seenValues),
      ),
    }),
    deleteRecord: build.mutation({
      query: runInTransaction((transaction, { entityName, id }) =>
        deleteRecord(transaction, entityName, id),
      ),
    }),
    restoreRecord: build.mutation({
      query: runInTransaction((transaction, { entityName, id }) =>
        restoreRecord(transaction, entityName, id),
      ),
    }),
  }),
});
