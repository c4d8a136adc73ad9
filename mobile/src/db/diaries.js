import { siteDiary } from '@chalkline/domain/minutesTypes/siteDiary';
import { getMeetingDate } from '@chalkline/domain/pdf/titles';

/** Lists the diaries of a project, the oldest first, each with its `date` on the site. */
export async function listDiaries(reader, projectId) {
  const rows = await reader.getAll(
    `SELECT id, type, title, sequenceNumber, status, heldAt, timeZone,
       EXISTS (SELECT 1 FROM sectionValues
         WHERE minutesId = minutes.id AND isProposed AND deletedAt IS NULL) AS hasProposals
     FROM minutes
     WHERE projectId = ? AND type = ? AND deletedAt IS NULL ORDER BY heldAt`,
    [projectId, siteDiary.key],
  );
  return rows.map((row) => ({ ...row, date: getMeetingDate(row) }));
}
