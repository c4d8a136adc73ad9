import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { useMinutesFields } from '../../store/recordHooks.js';

/** Returns the heading of the open items where they are defects, and else undefined. */
export function useDefectsLabel(minutesId) {
  return useMinutesFields(minutesId, ({ type, language }) => ({
    label: getMinutesType(type).defectsLabel?.[language],
  })).label;
}
