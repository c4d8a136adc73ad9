import { getHandoverLabels } from '@chalkline/domain/handover/labels';
import { getLabels } from '@chalkline/domain/pdf/labels';
import { formatMinutesName, getMeetingDate } from '@chalkline/domain/pdf/titles';
import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { joinParts } from '@chalkline/domain/text';
import { listRecords } from '../db/records.js';
import { getSpeakerNames } from '../db/speakerNames.js';

const formatOffset = (offsetSec) => new Date(offsetSec * 1000).toISOString().slice(11, 19);
const formatReference = (minutes) => joinParts(formatMinutesName(minutes), getMeetingDate(minutes));
const joinParagraphs = (paragraphs) =>
  `${paragraphs
    .filter(Boolean)
    .map((lines) => lines.join('\n'))
    .join('\n\n')}\n`;

/** Returns the transcript of `minutes` as text, or null where they have none. */
export async function formatTranscript(reader, minutes) {
  const segments = await listRecords(reader, 'transcriptSegment', { minutesId: minutes.id });
  if (segments.length === 0) return null;
  const { speakerNames, language } = await getSpeakerNames(reader, minutes.id);
  const { notUnderstood, recognizedAs } = getHandoverLabels(language);
  const paragraphs = segments.map(({ startSec, speakerLabel, text, recognizedText }) => [
    `${formatOffset(startSec)} ${resolveSpeakerLabels(speakerLabel, speakerNames, language)}`,
    text || notUnderstood,
    ...(text === recognizedText ? [] : [`(${recognizedAs}: ${recognizedText || notUnderstood})`]),
  ]);
  return joinParagraphs([[formatReference(minutes)], ...paragraphs]);
}

/** Lists missing PDFs too, so that `sha256sum -c` reports them. */
export function formatChecksums(storedFiles) {
  return storedFiles
    .filter(({ version }) => version)
    .map(({ version, path }) => `${version.pdfSha256}  ${path}\n`)
    .join('');
}

/** Says what the archive holds, and names all that it lacks. */
export function formatReadme({ project, allMinutes }, { missingFiles, isSynced, today }) {
  const labels = getHandoverLabels(project.language);
  const unsentMinutes = allMinutes.filter(({ versions }) => versions.length === 0);
  const formatList = (heading, entries) =>
    entries.length > 0 && [heading, ...entries.map((entry) => `- ${entry}`)];
  return joinParagraphs([
    [
      labels.archive,
      joinParts(project.name, project.clientName, project.siteAddress),
      labels.formatAsOf(getLabels(project.language).formatDate(today)),
    ],
    formatList(
      labels.missingFiles,
      missingFiles.map(({ path, errorCode }) => `${path} (${errorCode})`),
    ),
    !isSynced && [labels.notSynced],
    labels.contents,
    formatList(labels.unsentMinutes, unsentMinutes.map(formatReference)),
  ]);
}
