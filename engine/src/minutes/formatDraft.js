import { compareByPosition, isConfident } from './lines/confidence.js';
import { listUnique } from './text/collections.js';

function listSegmentIndexes(sentences) {
  return listUnique(sentences.flatMap(({ segmentIndexes }) => segmentIndexes)).sort(
    (first, second) => first - second,
  );
}

/** Numbers items "07.03" within a series of meetings, and else "2.1" by agenda item. */
export function numberOpenItems(openItems, sequenceNumber) {
  const padNumber = (number) => String(number).padStart(2, '0');
  return openItems.map((item, index) => {
    if (Number.isInteger(sequenceNumber))
      return { number: `${padNumber(sequenceNumber)}.${padNumber(index + 1)}`, ...item };
    const count = openItems
      .slice(0, index + 1)
      .filter(({ agendaItemIndex }) => agendaItemIndex === item.agendaItemIndex).length;
    return { number: `${(item.agendaItemIndex ?? -1) + 1}.${count}`, ...item };
  });
}

/** Converts topics and lines to the JSON of a draft, in which segment indexes stand for sentences. */
export function formatDraft({ topics, lines, suggestions, nextMeeting }, { meeting }) {
  const getDueDate = ({ dueDate }) =>
    (dueDate?.rule === 'nextMeeting' ? nextMeeting.date : dueDate?.date) ?? null;
  const createCitation = (line) => {
    const topicIndex = topics.findIndex(({ sentences }) => sentences.includes(line.sentences[0]));
    return {
      segmentIndexes: listSegmentIndexes([...line.sentences, ...line.sources]),
      agendaItemIndex: topicIndex < 0 ? null : topicIndex,
    };
  };
  const describeTask = (line) => ({
    owner: line.owner?.name || null,
    dueDate: getDueDate(line),
    duePhrase: line.dueDate?.text ?? null,
    ...createCitation(line),
  });
  const listLines = (kind) =>
    lines.filter((line) => line.kind === kind && isConfident(line)).sort(compareByPosition);
  return {
    language: meeting.language,
    agendaItems: topics.map(({ heading, body, sentences }) => ({
      heading,
      body,
      segmentIndexes: listSegmentIndexes(sentences),
    })),
    decisions: listLines('decision').map((line) => ({ text: line.text, ...createCitation(line) })),
    openItems: numberOpenItems(
      listLines('openItem').map((line) => ({ title: line.text, ...describeTask(line) })),
      meeting.sequenceNumber,
    ),
    updates: listLines('update')
      .filter(
        (line) => line.change === 'done' || ![null, line.item.dueDate].includes(getDueDate(line)),
      )
      .map((line) => ({
        number: line.item.number,
        change: line.change,
        dueDate: getDueDate(line),
        segmentIndexes: createCitation(line).segmentIndexes,
      })),
    suggestions: suggestions.map((line) => ({
      kind: line.kind,
      text: line.text,
      ...describeTask(line),
    })),
    nextMeeting: nextMeeting.date,
  };
}
