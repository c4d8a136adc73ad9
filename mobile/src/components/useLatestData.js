import { useState } from 'react';

/** Returns the last `data` of `query`, also while it is skipped, so that a list keeps its position. */
export function useLatestData({ data }) {
  const [latestData, setLatestData] = useState(data);
  if (data && data !== latestData) setLatestData(data);
  return latestData;
}
