import { ENTITIES } from '@chalkline/domain/entities';
import { getErrorCode } from '@chalkline/domain/errors';
import { createApi } from '@reduxjs/toolkit/query/react';

const DEVICE_TAGS = [
  'outbox',
  'mutation',
  'file',
  'upload',
  'recordingChunk',
  'credit',
  'capabilities',
  'searchIndex',
];

export const TAG_TYPES = [...Object.keys(ENTITIES), ...DEVICE_TAGS];

async function runOperation(operation, { extra }) {
  try {
    return { data: (await operation(await extra.getContext())) ?? null };
  } catch (error) {
    const code = getErrorCode(error);
    return { error: { code, message: error.message, details: error.details ?? {} } };
  }
}

/**
 * An endpoint's `query` returns a function of the open account's context. The database's change
 * events invalidate the tags, so mutations declare none.
 */
export const baseApi = createApi({
  baseQuery: runOperation,
  tagTypes: TAG_TYPES,
  // The default would block every refresh while one request waits for the network.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
