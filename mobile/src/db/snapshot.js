import { mapValues } from '@chalkline/domain/collections';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { getDefaultTexts, getDesign } from '@chalkline/domain/pdf/design';
import { describeSections } from '@chalkline/domain/sectionSnapshots';
import { getObjectionDeadline, isRecurringType } from '@chalkline/domain/series';
import { computeContentSha256, getIssue } from '@chalkline/domain/snapshots';
import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { getRecord, listRecords } from './records.js';
import { listValidSignatures, loadSnapshotLists } from './snapshotLists.js';
import { getSpeakerNames } from './speakerNames.js';
import { listVersions } from './versions.js';

function createTextFormatter({ speakerNames, language }) {
  const formatText = (text) => resolveSpeakerLabels(text ?? '', speakerNames, language).trim();
  return (texts) => mapValues(texts, formatText);
}

function getHeaderTexts({ minutes, project, company }) {
  const defaults = getDefaultTexts(company, minutes.language);
  return {
    projectName: project.name,
    clientName: project.clientName,
    typeName: minutes.typeName,
    title: minutes.title,
    place: minutes.place,
    coverTitle: minutes.coverTitle?.trim() || defaults.coverTitle,
    approvalText: minutes.approvalText ?? defaults.approvalText,
    authorLine: minutes.authorLine ?? defaults.authorLine,
  };
}

export async function loadDesign(reader) {
  return getDesign(await getRecord(reader, 'company', COMPANY_ID));
}

/** Returns all that the PDF of `minutesId` shows, as plain JSON, or null for deleted minutes. */
export async function buildSnapshot(reader, minutesId) {
  const minutes = await getRecord(reader, 'minutes', minutesId);
  if (!minutes || minutes.deletedAt) return null;
  const project = await getRecord(reader, 'project', minutes.projectId);
  const company = await getRecord(reader, 'company', COMPANY_ID);
  const formatTexts = createTextFormatter(await getSpeakerNames(reader, minutesId));

  const sectionValues = await listRecords(reader, 'sectionValue', { minutesId });
  const wording = {
    minutesId,
    type: minutes.type,
    sequenceNumber: minutes.sequenceNumber,
    language: minutes.language,
    heldAt: minutes.heldAt,
    timeZone: minutes.timeZone,
    nextMeetingDate: minutes.nextMeetingDate,
    nextMeetingTime: minutes.nextMeetingDate && minutes.nextMeetingTime,
    ...formatTexts(getHeaderTexts({ minutes, project, company })),
    ...(await loadSnapshotLists(reader, minutesId, formatTexts)),
    sections: describeSections(minutes, sectionValues),
  };
  const issue = getIssue(wording, await listVersions(reader, minutesId), new Date().toISOString());
  const periodDays = isRecurringType(minutes.type) ? project.objectionPeriodDays : null;
  return {
    formatVersion: 1,
    ...wording,
    design: getDesign(company),
    signatures: await listValidSignatures(reader, minutesId, computeContentSha256(wording)),
    issue,
    objectionDeadline: getObjectionDeadline(issue.issuedOn, periodDays),
  };
}
