import { getProbability } from '../classifier/labels.js';
import { isConfident } from '../lines/confidence.js';
import { sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { matchStandingAgenda } from './matchStandingAgenda.js';
import { countContentSentences } from './markTopicOpenings.js';
import { splitPassages } from './splitPassages.js';
import { writeHeading } from './writeHeading.js';
import { writeReport } from './writeReport.js';

const MIN_TOPIC_CONTENT_COUNT = 2.5;
const MAX_CHAT_SHARE = 0.6;
const MAX_OFF_SITE_CHAT_SHARE = 0.25;

function describePassage(sentences, lines, context) {
  const ownLines = lines.filter((line) => sentences.includes(line.sentences[0]));
  const isCommanded = hasCue(sentences[0], 'topicCommand');
  const passage = {
    sentences,
    ...writeHeading(sentences, context),
    isRequired: isCommanded || ownLines.length > 0,
  };
  const isReview =
    !isCommanded && ownLines.length > 0 && ownLines.every(({ kind }) => kind === 'update');
  if (isReview)
    return {
      ...passage,
      heading: context.language.lexicon.maps.wording.get('previousItems'),
      headingTerms: [],
    };
  return { ...passage, heading: matchStandingAgenda(passage, context) ?? passage.heading };
}

function isSmallTalk({ sentences, isRequired }, { isAboutSite, spontaneity }) {
  if (isRequired || hasCue(sentences[0], 'standardHeading')) return false;
  const spoken = sentences.filter(({ terms }) => terms.length > 0);
  const isOffSite =
    isAboutSite &&
    countContentSentences(spoken.filter(({ siteNounCount }) => siteNounCount > 0)) < 1;
  const chatShare = sumBy(spoken, (sentence) => getProbability(sentence, 'chat')) / spoken.length;
  return chatShare > (isOffSite && spontaneity === 0 ? MAX_OFF_SITE_CHAT_SHARE : MAX_CHAT_SHARE);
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

/** Joins a passage to the earlier topic that it returns to, and a brief aside to the topic before it. */
function groupPassages(passages) {
  const topics = [];
  let current;
  for (const passage of passages) {
    const isAside =
      !passage.isRequired &&
      !passage.sentences[0].opensTopic &&
      countContentSentences(passage.sentences) < MIN_TOPIC_CONTENT_COUNT;
    const topic =
      topics.find((earlier) => isSameTopic(earlier, passage)) ?? (isAside ? current : undefined);
    if (topic)
      Object.assign(topic, {
        sentences: [...topic.sentences, ...passage.sentences],
        isRequired: topic.isRequired || passage.isRequired,
      });
    else topics.push(passage);
    current = topic ?? passage;
  }
  return topics;
}

/** A topic's report or, where nothing was said besides its outcome, that outcome. */
function writeBody(topic, lines, nextMeeting, context) {
  const report = writeReport(
    topic.sentences.filter((sentence) => !nextMeeting.sentences.includes(sentence)),
    lines,
    context,
  );
  const outcome = lines.find((line) => topic.sentences.includes(line.sentences[0]));
  return report || !outcome
    ? report
    : `${context.language.lexicon.maps.wording.get(outcome.kind)} – ${outcome.text}.`;
}

/** Divides a meeting into agenda items, in the order of the standing agenda. Small talk is left out. */
export function findTopics(lines, nextMeeting, context) {
  const draftLines = lines.filter(isConfident);
  const passages = splitPassages(draftLines, context)
    .map((sentences) => describePassage(sentences, draftLines, context))
    .filter((passage) => !isSmallTalk(passage, context));
  const agenda = context.meeting.standingAgenda ?? [];
  const getAgendaIndex = ({ heading }) =>
    agenda.includes(heading) ? agenda.indexOf(heading) : agenda.length;
  return groupPassages(passages)
    .map((topic) => ({ ...topic, body: writeBody(topic, draftLines, nextMeeting, context) }))
    .filter(({ body, isRequired }) => body || isRequired)
    .sort((first, second) => getAgendaIndex(first) - getAgendaIndex(second));
}
