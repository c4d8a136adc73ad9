import { AppError } from '@chalkline/domain/errors';
import { createRecord, getRecord } from './records.js';

/** Minutes are counted by project and type, on from the highest number in use. */
async function getNextSequenceNumber(reader, { projectId, type }) {
  const { highestNumber } = await reader.getFirst(
    `SELECT MAX(sequenceNumber) AS highestNumber FROM minutes
     WHERE projectId = ? AND type = ? AND deletedAt IS NULL`,
    [projectId, type],
  );
  return (highestNumber ?? 0) + 1;
}

/** Creates minutes in the phone's time zone, with the project's defaults, and returns their id. */
export async function createMinutes(transaction, { projectId, type, heldAt, language, title }) {
  const project = await getRecord(transaction, 'project', projectId);
  if (!project) throw new AppError('NOT_FOUND', `projectId (${projectId}) does not exist`);

  return createRecord(transaction, 'minutes', {
    projectId,
    type,
    title,
    sequenceNumber: await getNextSequenceNumber(transaction, { projectId, type }),
    heldAt: heldAt ?? new Date().toISOString(),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    language: language ?? project.language,
    place: project.siteAddress,
  });
}
