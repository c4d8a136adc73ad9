import { getProbability } from '../classifier/labels.js';
import { isConfident } from '../lines/confidence.js';
import { sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { matchStandingAgenda } from './matchStandingAgenda.js';
import { measureSubstance } from './markTopicOpenings.js';
import { splitPassages } from './splitPassages.js';
import { writeHeading } from './writeHeading.js';
import { writeReport } from './writeReport.js';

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

function isSmallTalk({ sentences, isRequired }, { isAboutSite, musing }) {
  if (isRequired || hasCue(sentences[0], 'standardHeading')) return false;
  const spoken = sentences.filter(({ terms }) => terms.length > 0);
  const isOffSite =
    isAboutSite && measureSubstance(spoken.filter(({ siteNounCount }) => siteNounCount > 0)) < 1;
  const chatShare = sumBy(spoken, (sentence) => getProbability(sentence, 'chat')) / spoken.length;
  return chatShare > (isOffSite && musing === 0 ? MAX_OFF_SITE_CHAT_SHARE : MAX_CHAT_SHARE);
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

/** Divides a meeting into agenda items. Small talk is left out, and a topic that returns is joined. */
export function findTopics(lines, nextMeeting, context) {
  const draftLines = lines.filter(isConfident);
  const topics = [];
  for (const passageSentences of splitPassages(draftLines, context)) {
    const passage = describePassage(passageSentences, draftLines, context);
    if (isSmallTalk(passage, context)) continue;
    const topic = topics.find((earlier) => isSameTopic(earlier, passage));
    if (topic)
      Object.assign(topic, {
        sentences: [...topic.sentences, ...passage.sentences],
        isRequired: topic.isRequired || passage.isRequired,
      });
    else topics.push(passage);
  }
  const agenda = context.meeting.standingAgenda ?? [];
  const getAgendaIndex = ({ heading }) =>
    agenda.includes(heading) ? agenda.indexOf(heading) : agenda.length;
  return topics
    .map((topic) => ({
      ...topic,
      body: writeReport(
        topic.sentences.filter((sentence) => !nextMeeting.sentences.includes(sentence)),
        draftLines,
        context,
      ),
    }))
    .filter(({ body, isRequired }) => body || isRequired)
    .sort((first, second) => getAgendaIndex(first) - getAgendaIndex(second));
}
