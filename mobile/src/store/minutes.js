import { getCachedValue, setCachedValue } from '../db/cachedValues.js';
import { changeMinutesType } from '../db/changeSeries.js';
import { deleteMinutes } from '../db/deleteMinutes.js';
import {
  acceptSuggestion,
  convertLine,
  createLine,
  createLineFromSegment,
} from '../db/minutesLines.js';
import { getMinutesOutline } from '../db/minutesOutline.js';
import { moveMinutes } from '../db/moveMinutes.js';
import { assignSpeaker, listSpeakers } from '../db/speakers.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

const SPEAKER_TAGS = ['speaker', 'person', 'transcriptSegment', 'recording'];
const LINE_TAGS = [
  'agendaItem',
  'decision',
  'openItem',
  'openItemEntry',
  'suggestion',
  'sectionValue',
];

const getCheckedMarksKey = (minutesId) => `checkedMarks/${minutesId}`;

export const {
  useGetMinutesOutlineQuery,
  useListSpeakersQuery,
  useListCheckedMarksQuery,
  useSaveCheckedMarksMutation,
  useAssignSpeakerMutation,
  useCreateLineMutation,
  useCreateLineFromSegmentMutation,
  useConvertLineMutation,
  useAcceptSuggestionMutation,
  useChangeMinutesTypeMutation,
  useMoveMinutesMutation,
  useDeleteMinutesMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['checkedMark'] }).injectEndpoints({
  endpoints: (build) => ({
    getMinutesOutline: build.query({
      query: (minutesId) => (context) => getMinutesOutline(context.database, minutesId),
      providesTags: [...SPEAKER_TAGS, ...LINE_TAGS],
    }),
    listSpeakers: build.query({
      query: (minutesId) => (context) => listSpeakers(context.database, minutesId),
      providesTags: SPEAKER_TAGS,
    }),
    // Which marks the user has stepped through is kept on this device only.
    listCheckedMarks: build.query({
      query: (minutesId) => async (context) =>
        (await getCachedValue(context.database, getCheckedMarksKey(minutesId))) ?? [],
      providesTags: ['checkedMark'],
    }),
    saveCheckedMarks: build.mutation({
      query: runInTransaction((transaction, { minutesId, rowKeys }) =>
        setCachedValue(transaction, getCheckedMarksKey(minutesId), rowKeys),
      ),
      invalidatesTags: ['checkedMark'],
    }),
    assignSpeaker: build.mutation({ query: runInTransaction(assignSpeaker) }),
    createLine: build.mutation({ query: runInTransaction(createLine) }),
    createLineFromSegment: build.mutation({ query: runInTransaction(createLineFromSegment) }),
    convertLine: build.mutation({ query: runInTransaction(convertLine) }),
    acceptSuggestion: build.mutation({ query: runInTransaction(acceptSuggestion) }),
    changeMinutesType: build.mutation({ query: runInTransaction(changeMinutesType) }),
    moveMinutes: build.mutation({ query: runInTransaction(moveMinutes) }),
    deleteMinutes: build.mutation({ query: runInTransaction(deleteMinutes) }),
  }),
});
