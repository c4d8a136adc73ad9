import { baseApi } from './baseApi.js';

export const { useGetFileQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFile: build.query({
      query: (key) => (context) => context.sync.requestFile(key),
      providesTags: ['file'],
    }),
  }),
});
