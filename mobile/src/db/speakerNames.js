import { NO_SPEAKERS } from '@chalkline/domain/speakers';
import { encodeDistinctIds } from './rows.js';

/** Returns a Map from each of `minutesIds` to `{ language, speakerNames }`. */
export async function loadSpeakerNames(reader, minutesIds) {
  const rows = await reader.getAll(
    `SELECT id, language,
       (SELECT json_group_object(label, name) FROM speakers JOIN people ON people.id = personId
        WHERE minutesId = minutes.id AND speakers.deletedAt IS NULL) AS names
     FROM minutes WHERE id IN (SELECT value FROM json_each(?))`,
    [encodeDistinctIds(minutesIds)],
  );
  return new Map(
    rows.map(({ id, language, names }) => [id, { language, speakerNames: JSON.parse(names) }]),
  );
}

/** Returns the `speakerNames` and `language` that `resolveSpeakerLabels` needs for `minutesId`. */
export async function getSpeakerNames(reader, minutesId) {
  return (await loadSpeakerNames(reader, [minutesId])).get(minutesId) ?? NO_SPEAKERS;
}
