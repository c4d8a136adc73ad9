const TASK_CUES = ["i'll", 'i will', 'can you', 'could you', 'action for', 'können sie', 'aufgabe'];
const DECISION_CUES = ['agreed', 'decision', 'going with', 'beschlossen', 'entscheidung'];

function findSegments(transcript, cues) {
  return transcript
    .map((segment, segmentIndex) => ({ ...segment, segmentIndexes: [segmentIndex] }))
    .filter(({ text }) => cues.some((cue) => text.toLowerCase().includes(cue)));
}

/** Loads what `draftMinutes` needs for a language. The cue-phrase baseline needs nothing. */
export async function preloadDrafting() {}

/** Drafts minutes from cue phrases: the baseline that the classifier is measured against. */
export async function draftMinutes({ transcript, meeting }) {
  const spoken = findSegments(transcript, ['']).filter(({ text }) => text);
  const prefix = meeting.sequenceNumber ? String(meeting.sequenceNumber).padStart(2, '0') : '1';
  const agendaItem = {
    heading: meeting.language === 'de' ? 'Allgemeines' : 'General',
    body: spoken[0]?.text,
    segmentIndexes: spoken.flatMap(({ segmentIndexes }) => segmentIndexes),
  };
  return {
    language: meeting.language,
    agendaItems: spoken.length > 0 ? [agendaItem] : [],
    decisions: findSegments(transcript, DECISION_CUES).map(({ text, segmentIndexes }) => ({
      text,
      segmentIndexes,
      agendaItemIndex: 0,
    })),
    openItems: findSegments(transcript, TASK_CUES).map((segment, index) => ({
      number: `${prefix}.${String(index + 1).padStart(prefix.length, '0')}`,
      title: segment.text,
      owner: segment.speaker,
      dueDate: null,
      duePhrase: null,
      segmentIndexes: segment.segmentIndexes,
      agendaItemIndex: 0,
    })),
    updates: [],
    suggestions: [],
    nextMeeting: null,
  };
}
