import { useMessages } from '../../components/useMessages.js';
import { useGetRecordQuery, useUpdateRecordMutation } from '../../store/records.js';

export const useAttachmentQuery = (id) => useGetRecordQuery({ entityName: 'attachment', id });

/** Returns `updateAttachment(fields)`, which shows a failure and resolves to `{ error }`. */
export function useUpdateAttachment(id) {
  const { reportFailure } = useMessages();
  const [updateRecord] = useUpdateRecordMutation();
  return (fields) => reportFailure(updateRecord({ entityName: 'attachment', id, fields }));
}
