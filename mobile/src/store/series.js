import { listDistributionAddresses, listOtherProjectAddresses } from '../db/distribution.js';
import { createObjection } from '../db/objections.js';
import { importPeople } from '../db/people.js';
import { listSeriesNumbers } from '../db/series.js';
import { acceptUpdateProposal, revertUpdateProposal } from '../db/updateProposals.js';
import { findLatestVersion } from '../db/versions.js';
import { baseApi } from './baseApi.js';
import { runInTransaction } from './records.js';

const ADDRESS_TAGS = ['minutes', 'attendee', 'person', 'sentVersion'];

export const {
  useListDistributionAddressesQuery,
  useListOtherProjectAddressesQuery,
  useFindLatestVersionQuery,
  useListSeriesNumbersQuery,
  useImportPeopleMutation,
  useCreateObjectionMutation,
  useAcceptUpdateProposalMutation,
  useRevertUpdateProposalMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDistributionAddresses: build.query({
      query: (minutesId) => (context) => listDistributionAddresses(context.database, minutesId),
      providesTags: ADDRESS_TAGS,
    }),
    listOtherProjectAddresses: build.query({
      query: (minutesId) => (context) => listOtherProjectAddresses(context.database, minutesId),
      providesTags: ADDRESS_TAGS,
    }),
    findLatestVersion: build.query({
      query: (minutesId) => (context) => findLatestVersion(context.database, minutesId),
      providesTags: ['sentVersion'],
    }),
    listSeriesNumbers: build.query({
      query: (projectId) => (context) => listSeriesNumbers(context.database, projectId),
      providesTags: ['project', 'minutes'],
    }),
    importPeople: build.mutation({ query: runInTransaction(importPeople) }),
    createObjection: build.mutation({ query: runInTransaction(createObjection) }),
    acceptUpdateProposal: build.mutation({ query: runInTransaction(acceptUpdateProposal) }),
    revertUpdateProposal: build.mutation({ query: runInTransaction(revertUpdateProposal) }),
  }),
});
