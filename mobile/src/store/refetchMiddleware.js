import { baseApi } from './baseApi.js';

/**
 * RTK Query ignores an invalidation for a query that is running, although that query may have read
 * its rows before the change. This middleware runs such a query again once it has settled.
 */
export function refetchMiddleware({ dispatch, getState }) {
  const missedTagsByRequestId = new Map();

  function refetchIfStale({ requestId, arg }) {
    const missedTags = missedTagsByRequestId.get(requestId);
    missedTagsByRequestId.delete(requestId);
    if (!missedTags?.length) return;
    const isStale = baseApi.util
      .selectInvalidatedBy(getState(), missedTags)
      .some(({ queryCacheKey }) => queryCacheKey === arg.queryCacheKey);
    if (!isStale) return;
    const endpoint = baseApi.endpoints[arg.endpointName];
    dispatch(endpoint.initiate(arg.originalArgs, { subscribe: false, forceRefetch: true }));
  }

  return (next) => (action) => {
    if (baseApi.util.invalidateTags.match(action)) {
      missedTagsByRequestId.forEach((missedTags) => missedTags.push(...action.payload));
    }
    const result = next(action);
    const { meta } = action;
    if (meta?.arg?.type !== 'query') return result;
    if (meta.requestStatus === 'pending') missedTagsByRequestId.set(meta.requestId, []);
    else refetchIfStale(meta);
    return result;
  };
}
