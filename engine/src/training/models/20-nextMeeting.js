import { listNextMeetingChoices } from '../../minutes/dates/findNextMeeting.js';
import { fitRanker } from '../fitWeights.js';
import { selectMeetings } from '../parseDocument.js';

export function trainWeights(documents) {
  return fitRanker(
    selectMeetings(documents).map(({ context, expected }) =>
      listNextMeetingChoices(context).map(({ date, features }) => ({
        features,
        isExpected: date === expected.nextMeeting,
      })),
    ),
  );
}
