import { sortNaturally } from '@chalkline/domain/searchText';
import { addAttendee } from './attendees.js';
import { updateMatchingRecords, updateRecord } from './records.js';

// Long enough to recognize a voice, and short enough to hold only that voice.
const IDEAL_SAMPLE_SEC = 8;
// Ranks a segment that was not understood behind all others.
const UNCLEAR_SAMPLE_PENALTY_SEC = 1000;

/**
 * Lists the speakers, each with the `sampleSegmentId` to recognize it by. Labels that processing
 * again left without a segment are omitted. Once the audio is deleted, all stay, with no sample.
 */
export async function listSpeakers(reader, minutesId) {
  const speakers = await reader.getAll(
    `SELECT speakers.id, label, personId, people.name, sampleSegmentId, sampleText
     FROM speakers
     LEFT JOIN people ON people.id = personId
     LEFT JOIN recordings
       ON recordings.minutesId = speakers.minutesId AND recordings.deletedAt IS NULL
     LEFT JOIN (
       SELECT speakerLabel, id AS sampleSegmentId, text AS sampleText,
         MIN(ABS(endSec - startSec - ?) + IIF(isUnderstood, 0, ${UNCLEAR_SAMPLE_PENALTY_SEC}))
       FROM transcriptSegments WHERE minutesId = ? AND deletedAt IS NULL GROUP BY speakerLabel
     ) ON speakerLabel = label AND recordings.id IS NOT NULL
     WHERE speakers.minutesId = ? AND speakers.deletedAt IS NULL
       AND (sampleSegmentId IS NOT NULL OR recordings.id IS NULL
         OR label IN (SELECT owner FROM openItems WHERE minutesId = ? AND deletedAt IS NULL))`,
    [IDEAL_SAMPLE_SEC, minutesId, minutesId, minutesId],
  );
  return sortNaturally(speakers, 'label');
}

/** Names a speaker by `personId` or `name`. That attendee's presence becomes "present". */
export async function assignSpeaker(transaction, { speakerId, ...attendee }) {
  const personId = await addAttendee(transaction, attendee);
  const where = { minutesId: attendee.minutesId, personId };
  await updateMatchingRecords(transaction, 'attendee', where, { presence: 'present' });
  await updateRecord(transaction, 'speaker', speakerId, { personId });
}
