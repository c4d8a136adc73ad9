import { numberOpenItems } from '../../minutes/formatDraft.js';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, startsWithCue } from '../text/cues.js';
import {
  countSharedWords,
  findSourceSentence,
  listCitedSentences,
  mergeSegmentIndexes,
} from '../text/sources.js';
import { listContentWords, removeOpeners } from '../text/words.js';
import { addLocation, findLocation, readLocation } from './locations.js';

// How many sentences after a defect still reply to it.
const REPLY_RANGE = 4;
const MIN_SHARED_WORDS = 3;

function statesDefect({ text, isQuestion }, { defect, malfunction, negation, hypothetical }) {
  if (isQuestion || containsCue(text, hypothetical)) return false;
  return (
    containsCue(text, malfunction) || (containsCue(text, defect) && !containsCue(text, negation))
  );
}

function isDefect(item, source, { sentences, vocabulary }) {
  if (containsCue(item.title, [vocabulary.paperwork, vocabulary.allDefects])) return false;
  return (
    containsCue(item.title, [vocabulary.remedy, ...vocabulary.location]) ||
    containsCue(source.text, [vocabulary.remedy, vocabulary.malfunction]) ||
    listCitedSentences(item, sentences).some((sentence) => statesDefect(sentence, vocabulary))
  );
}

/** The sentence and what follows it, up to a defect in another place. */
function listDiscussion(sentence, { sentences, vocabulary }) {
  const replies = sentences.slice(sentence.index + 1, sentence.index + 1 + REPLY_RANGE);
  const endIndex = replies.findIndex(
    (reply) => readLocation(reply.text, vocabulary) && statesDefect(reply, vocabulary),
  );
  return [sentence, ...(endIndex < 0 ? replies : replies.slice(0, endIndex))];
}

/** "It is loose" needs the sentence before it. The deadline is the first one given in reply. */
function describeDefect([sentence, ...replies], { sentences, vocabulary, contractor }) {
  const previous = sentences[sentence.index - 1];
  const statement = removeOpeners(sentence.text, vocabulary);
  const needsSubject =
    previous?.speaker === sentence.speaker && startsWithCue(statement, vocabulary.pronounSubject);
  const reply = replies.find(
    ({ dueDate, isQuestion }) => dueDate?.kind === 'deadline' && !isQuestion,
  );
  return {
    title: capitalizeText(
      needsSubject ? `${removeOpeners(previous.text, vocabulary)}: ${statement}` : statement,
    ),
    owner: contractor ?? null,
    dueDate: reply?.dueDate.date ?? null,
    duePhrase: reply?.dueDate.text ?? null,
    agendaItemIndex: null,
    segmentIndexes: mergeSegmentIndexes(
      [needsSubject && previous, sentence, reply].filter(Boolean),
    ),
  };
}

/** Adds the defects that were pointed out without anyone being asked to remedy them. */
function addStatedDefects(taskEntries, context) {
  const { sentences, sectionSentences, vocabulary } = context;
  const entries = [...taskEntries];
  for (const sentence of sentences.filter((candidate) => statesDefect(candidate, vocabulary))) {
    const discussion = listDiscussion(sentence, context);
    const location = findLocation(sentence, context);
    const isListed = entries.some(({ item, source }) => {
      if (containsCue(source.text, vocabulary.allDefects)) return false;
      const sharedWordCount = countSharedWords(item.title, sentence.text, vocabulary);
      const isSameLocation = findLocation(source, context) === location;
      const isReply =
        isSameLocation &&
        source.speaker !== sentence.speaker &&
        listDiscussion(source, context).includes(sentence) &&
        statesDefect(source, vocabulary);
      return (
        isReply ||
        discussion.includes(source) ||
        sharedWordCount >= (isSameLocation ? 1 : MIN_SHARED_WORDS)
      );
    });
    const isDismissed = discussion.some(({ text }) => containsCue(text, vocabulary.dismissal));
    const namesSubject = listContentWords(sentence.text, vocabulary).length > 1;
    if (isListed || isDismissed || !namesSubject || sectionSentences.has(sentence)) continue;
    entries.push({ item: describeDefect(discussion, context), source: sentence });
  }
  return entries.sort((first, second) => first.source.index - second.source.index);
}

/** A deadline that was set for all defects applies to each that has none of its own. */
function addCommonDeadline(item, { sentences, vocabulary }) {
  const sentence = sentences.findLast(
    ({ text, dueDate, isQuestion }) =>
      dueDate?.kind === 'deadline' && !isQuestion && containsCue(text, vocabulary.allDefects),
  );
  if (item.dueDate || !sentence) return item;
  const { date: dueDate, text: duePhrase } = sentence.dueDate;
  return { ...item, dueDate, duePhrase, segmentIndexes: mergeSegmentIndexes([item, sentence]) };
}

/** Returns the open items of an inspection: its tasks and stated defects, with their locations. */
export function listDefects(openItems, context) {
  const taskEntries = openItems.map((item) => ({
    item,
    source: findSourceSentence(item, context) ?? context.sentences[0],
  }));
  // "I will certify practical completion" is the result, and no task.
  const isTask = ({ item, source }) =>
    !context.fieldSentences.has(source) || containsCue(item.title, context.vocabulary.remedy);
  const items = addStatedDefects(taskEntries.filter(isTask), context).map(
    ({ item: { number, ...item }, source }) =>
      isDefect(item, source, context)
        ? addCommonDeadline(addLocation(item, source, context), context)
        : item,
  );
  return numberOpenItems(items, context.meeting.sequenceNumber);
}
