import { changeHeldAt } from '../db/changeHeldAt.js';
import { setItemDone, setItemDoneAt, setItemDueDate } from '../db/itemChanges.js';
import { setItemOwner } from '../db/itemOwner.js';
import { deleteOpenItem, removeRaisedItem } from '../db/itemRemoval.js';
import { listMeetingItems } from '../db/meetingItems.js';
import { getOpenItemDetail } from '../db/openItemDetail.js';
import { getOpenItemPage, listFilterOptions } from '../db/openItemList.js';
import { createOpenItem, getNextItemNumber, listNumberKeys } from '../db/openItems.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

const LIST_TAGS = ['openItem', 'project', 'person', 'speaker'];
const HISTORY_TAGS = [...LIST_TAGS, 'openItemEntry', 'minutes'];

export const {
  useGetOpenItemPageQuery,
  useListFilterOptionsQuery,
  useGetOpenItemDetailQuery,
  useListMeetingItemsQuery,
  useListNumberKeysQuery,
  useGetNextItemNumberQuery,
  useCreateOpenItemMutation,
  useDeleteOpenItemMutation,
  useRemoveRaisedItemMutation,
  useSetItemDoneMutation,
  useSetItemDoneAtMutation,
  useSetItemDueDateMutation,
  useSetItemOwnerMutation,
  useChangeHeldAtMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOpenItemPage: build.query({
      query: (request) => (context) => getOpenItemPage(context.database, request),
      providesTags: LIST_TAGS,
      // Each search text and page size is a cache entry of its own.
      keepUnusedDataFor: 0,
    }),
    listFilterOptions: build.query({
      query: (request) => (context) => listFilterOptions(context.database, request),
      providesTags: LIST_TAGS,
    }),
    getOpenItemDetail: build.query({
      query: (openItemId) => (context) => getOpenItemDetail(context.database, openItemId),
      providesTags: [...HISTORY_TAGS, 'sentVersion'],
    }),
    listMeetingItems: build.query({
      query: (minutesId) => (context) => listMeetingItems(context.database, minutesId),
      providesTags: [...HISTORY_TAGS, 'agendaItem'],
    }),
    listNumberKeys: build.query({
      query: (projectId) => (context) => listNumberKeys(context.database, projectId),
      providesTags: ['openItem'],
    }),
    getNextItemNumber: build.query({
      query: (request) => (context) => getNextItemNumber(context.database, request),
      providesTags: ['openItem', 'minutes', 'project'],
    }),
    createOpenItem: build.mutation({ query: runInTransaction(createOpenItem) }),
    deleteOpenItem: build.mutation({ query: runInTransaction(deleteOpenItem) }),
    removeRaisedItem: build.mutation({ query: runInTransaction(removeRaisedItem) }),
    setItemDone: build.mutation({ query: runInTransaction(setItemDone) }),
    setItemDoneAt: build.mutation({ query: runInTransaction(setItemDoneAt) }),
    setItemDueDate: build.mutation({ query: runInTransaction(setItemDueDate) }),
    setItemOwner: build.mutation({ query: runInTransaction(setItemOwner) }),
    changeHeldAt: build.mutation({
      query: runInTransaction((transaction, { minutesId, heldAt }) =>
        changeHeldAt(transaction, minutesId, heldAt),
      ),
    }),
  }),
});
