import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { loadSpeakerNames } from './speakerNames.js';

/** Lists the decisions of `projectId` with their `heading` and `minutes`, the latest meeting first. */
export async function listProjectDecisions(reader, projectId) {
  const rows = await reader.getAll(
    `SELECT decisions.id, decisions.minutesId, text, heading,
       type, typeName, sequenceNumber, title, heldAt, timeZone, language
     FROM minutes JOIN decisions ON decisions.minutesId = minutes.id
     LEFT JOIN agendaItems ON agendaItems.id = agendaItemId AND agendaItems.deletedAt IS NULL
     WHERE projectId = ? AND minutes.deletedAt IS NULL AND decisions.deletedAt IS NULL
       AND trim(text) != ''
     ORDER BY heldAt DESC, minutes.id, agendaItems."order" NULLS LAST, decisions."order"`,
    [projectId],
  );
  const minutesIds = rows.map(({ minutesId }) => minutesId);
  const speakersByMinutesId = await loadSpeakerNames(reader, minutesIds);
  return rows.map(({ id, minutesId, text, heading, ...minutes }) => {
    const { speakerNames, language } = speakersByMinutesId.get(minutesId);
    return {
      id,
      text: resolveSpeakerLabels(text, speakerNames, language),
      heading: resolveSpeakerLabels(heading ?? '', speakerNames, language),
      minutes: { id: minutesId, ...minutes },
    };
  });
}
