import { useGetRecordQuery, useListRecordsQuery } from './records.js';

// Each keystroke is saved, which refetches every query of that entity. These hooks select from the
// result, so a component renders again only when the data that it shows has changed.

export const SELECT_DATA = { selectFromResult: ({ data, error }) => ({ data, error }) };
export const IGNORE_RESULT = { selectFromResult: () => ({}) };

/** Returns undefined while loading, and null for a missing record. */
export function useRecord(entityName, id) {
  return useGetRecordQuery({ entityName, id }, SELECT_DATA).data;
}

/** Reads one record from the list of its minutes, so that all rows share one query. */
export function useMinutesRecord(entityName, minutesId, id) {
  return useListRecordsQuery(
    { entityName, where: { minutesId } },
    { selectFromResult: ({ data }) => ({ record: data?.find((record) => record.id === id) }) },
  ).record;
}

export function useRecording(minutesId) {
  return useListRecordsQuery({ entityName: 'recording', where: { minutesId } }, SELECT_DATA)
    .data?.[0];
}

/** Returns the flat object that `selector` picks from the minutes, or `{}` until they are loaded. */
export function useMinutesFields(minutesId, selector) {
  return useGetRecordQuery(
    { entityName: 'minutes', id: minutesId },
    { selectFromResult: ({ data }) => (data ? selector(data) : {}) },
  );
}

export function useIsReady(minutesId) {
  return useMinutesFields(minutesId, ({ status }) => ({ status })).status === 'ready';
}
