import { createFileName } from '../fileNames.js';
import { convertToLocalDate } from '../localDateTime.js';
import { getMinutesType } from '../minutesTypes.js';
import { joinParts } from '../text.js';
import { getLabels } from './labels.js';

export const getMeetingDate = ({ heldAt, timeZone }) => convertToLocalDate(heldAt, timeZone);

/** Returns "Site meeting no. 7". */
export function formatMinutesName({ type, typeName, sequenceNumber, language }) {
  const name = typeName || getMinutesType(type).printedName[language];
  return `${name} ${getLabels(language).formatSequenceNumber(sequenceNumber)}`;
}

/** Returns "Issue 2, replaces issue 1 of 10 March 2026", or null for a first issue. */
export function formatIssueNotice({ issue, language }) {
  if (!issue.replaces) return null;
  const { formatIssue, formatReplacement, formatDate } = getLabels(language);
  const { revision, issuedOn } = issue.replaces;
  return `${formatIssue(issue.revision)}, ${formatReplacement(revision, formatDate(issuedOn))}`;
}

function formatReference(snapshot) {
  const date = getLabels(snapshot.language).formatDate(getMeetingDate(snapshot));
  return joinParts(snapshot.projectName, formatMinutesName(snapshot), date);
}

export function formatDocumentTitle(snapshot) {
  const { issue, language } = snapshot;
  const issueLabel = issue.replaces && getLabels(language).formatIssue(issue.revision);
  return joinParts(formatReference(snapshot), issueLabel);
}

export function formatSubject(snapshot) {
  return joinParts(formatReference(snapshot), formatIssueNotice(snapshot));
}

export function formatFileName(snapshot) {
  const parts = [
    snapshot.projectName,
    formatMinutesName(snapshot),
    getMeetingDate(snapshot),
    formatIssueNotice(snapshot),
  ];
  return createFileName(parts, 'pdf');
}
