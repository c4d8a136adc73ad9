import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { arrangeSections } from '@chalkline/domain/sections';
import { useMemo } from 'react';
import { SELECT_DATA, useMinutesFields } from '../../store/recordHooks.js';
import { useListRecordsQuery } from '../../store/records.js';

/** Returns the `{ section, rows }` that apply to the minutes, and whether they can be signed. */
export function useSections(minutesId) {
  const { type, language } = useMinutesFields(minutesId, (minutes) => ({
    type: minutes.type,
    language: minutes.language,
  }));
  const { data: sectionValues } = useListRecordsQuery(
    { entityName: 'sectionValue', where: { minutesId } },
    SELECT_DATA,
  );
  const sections = useMemo(
    () => (sectionValues ? arrangeSections({ id: minutesId, type }, sectionValues) : []),
    [minutesId, type, sectionValues],
  );
  return { sections, language, isSignable: getMinutesType(type).capacities.length > 0 };
}
