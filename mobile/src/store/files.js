import { baseApi } from './baseApi.js';

export const { useGetFileQuery, useRetryFileMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFile: build.query({
      query: (key) => (context) => context.sync.requestFile(key),
      providesTags: ['file'],
    }),
    retryFile: build.mutation({ query: (key) => (context) => context.sync.retryFile(key) }),
  }),
});
