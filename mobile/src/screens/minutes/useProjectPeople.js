import { useListAttendeesQuery } from '../../store/attendees.js';
import { SELECT_DATA, useRecord } from '../../store/recordHooks.js';
import { useListRecordsQuery } from '../../store/records.js';

/** Returns the `attendees` of the minutes, and the `otherPeople` of their project. */
export function useProjectPeople(minutesId) {
  const projectId = useRecord('minutes', minutesId)?.projectId;
  const { data: attendees = [] } = useListAttendeesQuery(minutesId, SELECT_DATA);
  const { data: people = [] } = useListRecordsQuery(
    { entityName: 'person', where: { projectId } },
    { ...SELECT_DATA, skip: !projectId },
  );
  const attendingIds = new Set(attendees.map(({ personId }) => personId));
  return { attendees, otherPeople: people.filter(({ id }) => !attendingIds.has(id)) };
}
