import { v5 as createNameBasedUuid } from 'uuid';

/**
 * Returns the same id for the same `parentId` and `keys` everywhere, so that two devices, or a
 * device and the worker, that create "the same" record create one record.
 */
export function deriveId(parentId, ...keys) {
  return createNameBasedUuid(JSON.stringify(keys), parentId);
}
