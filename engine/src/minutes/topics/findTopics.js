import { isConfident } from '../lines/confidence.js';
import { hasCue } from '../text/patterns.js';
import { countContentSentences } from './markTopicOpenings.js';
import { matchStandingAgenda } from './matchStandingAgenda.js';
import { mergeResumedTopics } from './mergeResumedTopics.js';
import { isPreamble, isSmallTalk } from './smallTalk.js';
import { splitPassages } from './splitPassages.js';
import { writeHeading } from './writeHeading.js';
import { writeReport } from '../reports/writeReport.js';
import { writeSubjectList } from '../reports/writeSubjectList.js';

// A heading comes from a topic's first mention, and not from a return after a longer gap.
const MAX_GAP_LENGTH = 10;
const MIN_TOPIC_CONTENT_COUNT = 4;
const MIN_SUBJECT_CONTENT_COUNT = 3;

function describePassage(sentences, lines, context) {
  const ownLines = lines.filter((line) => sentences.includes(line.sentences[0]));
  const firstMention = sentences.filter(
    ({ index }, position) => index - position - sentences[0].index <= MAX_GAP_LENGTH,
  );
  const isCommanded = hasCue(sentences[0], 'topicCommand');
  const passage = {
    sentences,
    ...writeHeading(
      firstMention.some(({ phrases }) => phrases.length > 0) ? firstMention : sentences,
      context,
    ),
    isRequired: isCommanded || ownLines.length > 0,
  };
  const updateCount = ownLines.filter(({ kind }) => kind === 'update').length;
  if (!isCommanded && updateCount > ownLines.length / 2)
    return {
      ...passage,
      heading: context.language.lexicon.maps.wording.get('previousItems'),
      headingTerms: [],
      isAnnounced: true,
      isReview: true,
    };
  const heading = matchStandingAgenda(passage, context);
  return heading ? { ...passage, heading, isAnnounced: true } : passage;
}

function isPartOfHeading(terms, otherTerms) {
  return (
    terms.length > 0 && terms.every((term) => otherTerms.some((other) => other.startsWith(term)))
  );
}

/** "Roof" and "Roof outlets" are one topic. "Flat 1" and "Flat 2" are two. */
function isSameTopic(first, second) {
  if (first.heading === second.heading) return true;
  if (first.hasLabel || second.hasLabel) return false;
  return (
    isPartOfHeading(first.headingTerms, second.headingTerms) ||
    isPartOfHeading(second.headingTerms, first.headingTerms)
  );
}

/** A brief passage that nobody announced is not an agenda item of its own. */
function isDigression({ isAnnounced, subjects, sentences }) {
  const minCount = subjects.length > 0 ? MIN_SUBJECT_CONTENT_COUNT : MIN_TOPIC_CONTENT_COUNT;
  return !isAnnounced && countContentSentences(sentences) < minCount;
}

function addPassage(topic, { sentences, isRequired }) {
  topic.sentences = [...topic.sentences, ...sentences].sort(
    (first, second) => first.index - second.index,
  );
  topic.isRequired ||= isRequired;
}

/** Joins a passage to the earlier topic that it returns to, and a digression to the topic it follows. */
function groupPassages(passages, { sentences }) {
  const topics = [];
  for (const passage of passages) {
    const previous = sentences[passage.sentences[0].index - 1];
    const topic =
      topics.find((earlier) => isSameTopic(earlier, passage)) ??
      topics.find(
        (earlier) =>
          isDigression(passage) && !earlier.isReview && earlier.sentences.includes(previous),
      );
    if (topic) addPassage(topic, passage);
    else topics.push(passage);
  }
  return topics;
}

/** Files a task from the talk before the meeting under the first topic, and drops that talk. */
function removePreamble([first, ...others], lines, context) {
  if (others.length === 0 || first.isAnnounced || !isPreamble(first, context))
    return first ? [first, ...others] : [];
  const sentences = first.sentences.filter((sentence) =>
    lines.some((line) => line.sentences[0] === sentence),
  );
  others[0].unreported = sentences;
  addPassage(others[0], { ...first, sentences });
  return others;
}

function writeBody({ sentences, unreported = [] }, lines, nextMeeting, context) {
  const discussed = sentences.filter(
    (sentence) => ![...unreported, ...nextMeeting.sentences].includes(sentence),
  );
  return writeReport(discussed, lines, context) || writeSubjectList(discussed, context);
}

/** Divides a meeting into agenda items, in the order of the standing agenda. Small talk is left out. */
export function findTopics(lines, nextMeeting, context) {
  const draftLines = lines.filter(isConfident);
  const passages = mergeResumedTopics(splitPassages(draftLines, context), draftLines, context)
    .map((sentences) => describePassage(sentences, draftLines, context))
    .filter((passage) => !isSmallTalk(passage, context));
  const agenda = context.meeting.standingAgenda ?? [];
  const getAgendaIndex = ({ heading }) =>
    agenda.includes(heading) ? agenda.indexOf(heading) : agenda.length;
  return groupPassages(removePreamble(passages, draftLines, context), context)
    .map((topic) => ({ ...topic, body: writeBody(topic, draftLines, nextMeeting, context) }))
    .filter(({ body, isRequired }) => body || isRequired)
    .sort((first, second) => getAgendaIndex(first) - getAgendaIndex(second));
}
