import { addAttendee, listAttendees } from '../db/attendees.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

export const { useListAttendeesQuery, useAddAttendeeMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAttendees: build.query({
      query: (minutesId) => (context) => listAttendees(context.database, minutesId),
      providesTags: ['attendee', 'person'],
    }),
    addAttendee: build.mutation({ query: runInTransaction(addAttendee) }),
  }),
});
