import { getCachedValue } from '../db/cachedValues.js';
import { baseApi } from './baseApi.js';

// While signed out there is no database, and nothing is cached.
function createCachedValueQuery(key) {
  return () => (context) => context.database && getCachedValue(context.database, key);
}

export const {
  useGetCreditQuery,
  useGetCreditHistoryQuery,
  useGetCapabilitiesQuery,
  useRefreshCreditMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCredit: build.query({ query: createCachedValueQuery('credit'), providesTags: ['credit'] }),
    getCreditHistory: build.query({
      query: createCachedValueQuery('creditHistory'),
      providesTags: ['credit'],
    }),
    getCapabilities: build.query({
      query: createCachedValueQuery('capabilities'),
      providesTags: ['capabilities'],
    }),
    refreshCredit: build.mutation({ query: () => (context) => context.sync.refreshCredit() }),
  }),
});
