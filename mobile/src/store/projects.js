import { createMinutes } from '../db/createMinutes.js';
import {
  getProjectSummary,
  listDeletedProjects,
  listProjectMinutes,
  listProjects,
} from '../db/projects.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

const SUMMARY_TAGS = ['project', 'minutes', 'openItem'];

export const {
  useListProjectsQuery,
  useGetProjectSummaryQuery,
  useListProjectMinutesQuery,
  useListDeletedProjectsQuery,
  useCreateMinutesMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listProjects: build.query({
      query: (request) => (context) => listProjects(context.database, request),
      providesTags: SUMMARY_TAGS,
    }),
    getProjectSummary: build.query({
      query: (request) => (context) => getProjectSummary(context.database, request),
      providesTags: SUMMARY_TAGS,
    }),
    listProjectMinutes: build.query({
      query: (projectId) => (context) => listProjectMinutes(context.database, projectId),
      providesTags: ['minutes', 'sentVersion'],
    }),
    listDeletedProjects: build.query({
      query: () => (context) => listDeletedProjects(context.database),
      providesTags: ['project'],
    }),
    createMinutes: build.mutation({ query: runInTransaction(createMinutes) }),
  }),
});
