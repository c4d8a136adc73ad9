import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { useCallback } from 'react';
import { SELECT_DATA } from '../../store/recordHooks.js';
import { useGetSpeakerNamesQuery } from '../../store/speakerNames.js';

/** Returns a function that replaces the speaker labels in a text by their names. */
export function useSpeakerText(minutesId) {
  const { data } = useGetSpeakerNamesQuery(minutesId, SELECT_DATA);
  return useCallback(
    (text) => (data ? resolveSpeakerLabels(text, data.speakerNames, data.language) : text),
    [data],
  );
}
