import { randomUUID } from 'node:crypto';
import { deriveId } from '@chalkline/domain/ids';
import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { findRecord, insertRecords, updateRecord } from '../repositories/records.js';
import { updateTranscription } from '../repositories/transcriptions.js';
import { linkRecordedPhotos } from './attachments.js';
import { storeAgendaItems } from './draftAgenda.js';
import {
  storeDecisions,
  storeOpenItems,
  storeSectionValues,
  storeSuggestions,
} from './draftLines.js';
import { insertGeneratedRecords, revertGeneratedRecords } from './generatedRecords.js';
import { setMinutesStatus } from './minutes.js';

/** Stores the segments and their speakers, and returns the segments' ids in order. */
async function storeTranscript(account, { recordingId, minutesId }, transcript) {
  const segments = transcript.map((segment) => ({
    ...segment,
    id: randomUUID(),
    minutesId,
    speakerLabel: segment.speaker,
    recognizedText: segment.recognizedText ?? segment.text,
  }));
  await insertGeneratedRecords(account, recordingId, 'transcriptSegment', segments);

  const labels = [...new Set(transcript.map(({ speaker }) => speaker))];
  const speakers = labels.map((label) => ({
    id: deriveId(minutesId, 'speaker', label),
    minutesId,
    label,
  }));
  await insertRecords(account, 'speaker', speakers);
  return segments.map(({ id }) => id);
}

/**
 * Stores the engine's transcript and draft, and makes the minutes ready. What the user has typed
 * stays. What is untouched of an earlier draft of this recording is replaced.
 */
export async function storeDraft(account, { recordingId, minutesId }, draft) {
  const minutes = await findRecord(account, 'minutes', minutesId);
  const replacedIds = await revertGeneratedRecords(account, recordingId);
  const target = { account, recordingId, minutes, replacedIds };

  const segmentIds = await storeTranscript(account, { recordingId, minutesId }, draft.transcript);
  const resolveSegments = (line) => ({
    ...line,
    segmentIds: line.segmentIndexes.map((segmentIndex) => segmentIds[segmentIndex]),
  });
  const agendaItems = getMinutesType(minutes.type).hasAgenda ? draft.agendaItems : [];
  const agendaItemIds = await storeAgendaItems(target, agendaItems.map(resolveSegments));
  const resolveLines = (lines = []) =>
    lines
      .filter(({ isInSection }) => !isInSection)
      .map((line) => ({
        ...resolveSegments(line),
        agendaItemId: agendaItemIds[line.agendaItemIndex],
      }));

  await storeDecisions(target, resolveLines(draft.decisions));
  await storeOpenItems(target, resolveLines(draft.openItems));
  await storeSuggestions(target, resolveLines(draft.suggestions), resolveLines(draft.updates));
  await storeSectionValues(target, resolveLines(draft.sectionValues));
  await linkRecordedPhotos(account, minutesId);

  await updateRecord(account, 'recording', recordingId, {
    waveform: draft.waveform ?? [],
    models: draft.models ?? null,
  });
  await updateTranscription(account.database, recordingId, {
    draftLanguage: minutes.language,
    draftedAt: new Date().toISOString(),
  });
  await setMinutesStatus(account, minutesId, 'ready', {
    statusReason: draft.isReliable === false ? 'TRANSCRIPT_UNRELIABLE' : null,
    nextMeetingDate: minutes.nextMeetingDate ?? draft.nextMeeting ?? null,
  });
}
