import { isConfident } from '../lines/confidence.js';
import { hasCue } from '../text/patterns.js';
import { getCoverage } from '../text/terms.js';
import { matchStandingAgenda } from './matchStandingAgenda.js';
import { measureSubstance, splitPassages } from './splitPassages.js';
import { writeHeading } from './writeHeading.js';
import { writeReport } from './writeReport.js';

const MIN_BUSINESS_SHARE = 0.3;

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

function isSmallTalk({ sentences, isRequired }) {
  return (
    !isRequired &&
    measureSubstance(sentences) <
      MIN_BUSINESS_SHARE * sentences.filter(({ nounTerms }) => nounTerms.length > 0).length
  );
}

/** "Roof" and "Roof outlets" are one topic. "Flat 1" and "Flat 2" are two. */
function isSameTopic(first, second) {
  if (first.heading === second.heading) return true;
  if (first.hasLabel || second.hasLabel) return false;
  return (
    getCoverage(first.headingTerms, second.headingTerms) === 1 ||
    getCoverage(second.headingTerms, first.headingTerms) === 1
  );
}

/** Divides a meeting into agenda items. Small talk is left out, and a topic that returns is joined. */
export function findTopics(lines, nextMeeting, context) {
  const { sentences } = context;
  const draftLines = lines.filter(isConfident);
  const topics = [];
  for (const passageSentences of splitPassages(sentences, draftLines)) {
    const passage = describePassage(passageSentences, draftLines, context);
    if (isSmallTalk(passage)) continue;
    const topic = topics.find((earlier) => isSameTopic(earlier, passage));
    if (topic)
      Object.assign(topic, {
        sentences: [...topic.sentences, ...passage.sentences],
        isRequired: topic.isRequired || passage.isRequired,
      });
    else topics.push(passage);
  }
  const stated = new Set(
    [...draftLines.filter(({ kind }) => kind !== 'update'), nextMeeting].flatMap(
      (line) => line.sentences,
    ),
  );
  const agenda = context.meeting.standingAgenda ?? [];
  const getAgendaIndex = ({ heading }) =>
    agenda.includes(heading) ? agenda.indexOf(heading) : agenda.length;
  return topics
    .map((topic) => ({
      ...topic,
      body: writeReport(
        topic.sentences.filter((sentence) => !stated.has(sentence)),
        context,
      ),
    }))
    .filter(({ body, isRequired }) => body || isRequired)
    .sort((first, second) => getAgendaIndex(first) - getAgendaIndex(second));
}
