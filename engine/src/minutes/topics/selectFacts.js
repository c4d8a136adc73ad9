import { getProbability } from '../classifier/labels.js';
import { isPersonalPronoun } from '../compose/cleanTokens.js';
import { sortByDescending } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { countWords, isVerb, splitClauses } from '../text/tokens.js';
import { isFigure } from './readFactTokens.js';
import { hasDanglingPronoun, hasDependentOpener, isClause } from './standsAlone.js';
import { getSubjects } from './subjects.js';
import { toReportStyle } from './toReportStyle.js';
import { getVocabulary, hasVocabularyCue } from './vocabulary.js';

const MIN_SCORE = 0.42;
const MIN_SOLE_SCORE = 0.25;
const MIN_FACT_COUNT = 6;
const SENTENCES_PER_FACT = 25;
const MAX_WORD_COUNT = 40;
const MAX_LABEL_WORD_COUNT = 7;
const MAX_PART_COUNT = 3;

const isFalseStart = ({ pos, norm }) => pos === 'INTJ' || /^[b-df-hj-np-tv-xz]h?$/.test(norm);

function isReportable(sentence, tokens, context) {
  const previous = context.sentences[sentence.index - 1];
  const elaboratesProposal =
    previous?.turnIndex === sentence.turnIndex &&
    getProbability(previous, 'propose', 'hypothetical') > 0.6 &&
    !sentence.isPast;
  return !(
    tokens.length < 2 ||
    countWords(tokens) > MAX_WORD_COUNT ||
    sentence.isQuestion ||
    elaboratesProposal ||
    (sentence.isCutOff && tokens.at(-1).norm === sentence.tokens.at(-1).norm) ||
    hasCue(sentence, 'topicCommand', 'minuting', 'absence', 'anecdote') ||
    hasVocabularyCue(sentence.tokens, 'tentative', context)
  );
}

/** How much a sentence tells a reader who was not there. */
function scoreFact(sentence, tokens, context) {
  if (!isReportable(sentence, tokens, context)) return 0;
  const {
    language: { lexicon },
    isAboutSite,
    spontaneity,
  } = context;
  const hasFigure = tokens.some((token) => isFigure(token, lexicon));
  const isFinding = hasCue(sentence, 'defect', 'incident');
  const isOffSite =
    isAboutSite && sentence.siteNounCount + getSubjects(sentence, context).length === 0;
  const isAnnouncement =
    hasVocabularyCue(sentence.tokens, 'raising', context) ||
    hasVocabularyCue(sentence.tokens, 'meetingTitle', context) ||
    !(
      isFinding ||
      hasCue(sentence, 'negation') ||
      (countWords(tokens) > MAX_LABEL_WORD_COUNT &&
        (hasFigure || (!isOffSite && sentence.phrases.length > 1 && tokens.some(isVerb))))
    );
  const factors = [
    [0.7, tokens.some((token) => isPersonalPronoun(token, lexicon)) && !hasFigure],
    [0.6, tokens.some(({ norm }) => getVocabulary(context).words.deicticWord.has(norm))],
    [0.3, tokens[0].pos === 'ADP' && countWords(tokens) < 5 && !isFinding],
    [0.3, spontaneity > 0.5 && tokens.some(isFalseStart)],
    [0.5, isOffSite && tokens.some(({ kind }) => kind === 'futureDate')],
    [0.6, isOffSite && !hasFigure && !isFinding],
    [
      0.4,
      spontaneity > 0.5 &&
        (hasCue(sentence, 'discourseFiller') ||
          !tokens.some(isVerb) ||
          tokens.some(({ norm }) => lexicon.words.speakerPronoun.has(norm))),
    ],
    [
      0.5,
      spontaneity > 0.5 && !['DET', 'NOUN', 'PROPN', 'NUM', 'ADJ', 'PRON'].includes(tokens[0].pos),
    ],
  ];
  const information =
    0.55 + 0.15 * Math.min(getNounTerms(tokens).length, 3) + 0.3 * hasFigure + 0.4 * isFinding;
  // A choice or promise that did not become a line was uncertain or taken back, so it is no fact.
  // A defect is one, however firmly it is stated.
  const probability =
    getProbability(sentence, 'report', 'done', 'moved', 'object') +
    (isFinding && !hasCue(sentence, 'negation', 'settled')
      ? getProbability(sentence, 'decide')
      : 0) +
    (isAnnouncement ? 0 : 0.7 * getProbability(sentence, 'topic'));
  return factors.reduce(
    (score, [factor, applies]) => (applies ? score * factor : score),
    information * probability,
  );
}

/** A clause with its own subject, or a note such as "No accidents" or "Two loads of sand". */
function standsAlone({ sentence, tokens }, context) {
  if (hasDependentOpener(tokens, context) || hasDanglingPronoun(tokens, context)) return false;
  const isSpecific = sentence.siteNounCount + hasCue(sentence, 'defect') > 1;
  if (context.isMonologue) return true;
  if (getVocabulary(context).words.deicticOpener.has(tokens[0].norm) && !isSpecific) return false;
  if (getNounTerms(tokens).length === 0) return false;
  const isNote =
    hasCue(sentence, 'incident') ||
    (sentence.phrases.length > 1 && isSpecific && getProbability(sentence, 'report') > 0.6);
  return (
    isNote ||
    (!isVerb(tokens[0]) && splitClauses(tokens).some((clause) => isClause(clause, context)))
  );
}

/** Whether a sentence only names the thing that the next one is about: "The loading bay gate." */
function isLabel({ sentence, tokens }, context) {
  return (
    sentence.phrases.length > 0 &&
    sentence.opensTopic &&
    tokens.length > 0 &&
    !tokens.some((token) => isVerb(token) || token.pos === 'PRON') &&
    countWords(tokens) <= MAX_LABEL_WORD_COUNT &&
    getProbability(sentence, 'topic') > 0.4 &&
    !hasCue(sentence, 'topicLead', 'topicCommand') &&
    !hasVocabularyCue(sentence.tokens, 'meetingTitle', context)
  );
}

/** Joins each sentence that cannot stand alone to the fact or label that its speaker gave just before. */
function linkFacts(candidates, context) {
  const facts = [];
  candidates.forEach((candidate, index) => {
    if (candidate.score < MIN_SOLE_SCORE) return;
    if (standsAlone(candidate, context)) {
      facts.push({ parts: [candidate] });
      return;
    }
    const previous = candidates[index - 1];
    const isContinuation =
      candidate.score >= MIN_SCORE &&
      !candidate.tokens.some(({ norm }) => getVocabulary(context).words.personPronoun.has(norm)) &&
      previous?.sentence.index === candidate.sentence.index - 1 &&
      previous.sentence.turnIndex === candidate.sentence.turnIndex;
    if (!isContinuation) return;
    const parts = facts.at(-1)?.parts;
    if (parts?.at(-1) === previous && parts.length < MAX_PART_COUNT) parts.push(candidate);
    else if (isLabel(previous, context) && isClause(candidate.tokens, context))
      facts.push({ label: previous.sentence.phrases[0], parts: [candidate] });
  });
  return facts;
}

/**
 * The few facts of a topic that are worth reporting, as `{ label, parts }`. The parts,
 * `{ sentence, tokens }`, make sense only together, and after the noun phrase `label` if there is one.
 */
export function selectFacts(sentences, context) {
  const candidates = sentences.map((sentence) => {
    const tokens = toReportStyle(sentence, context);
    return { sentence, tokens, score: scoreFact(sentence, tokens, context) };
  });
  const maxCount =
    MIN_FACT_COUNT + Math.floor(sentences.length / (context.isMonologue ? 2 : SENTENCES_PER_FACT));
  return sortByDescending(linkFacts(candidates, context), ({ parts }) => parts[0].score)
    .filter(
      ({ parts: [{ score, sentence }] }, rank) =>
        score >= MIN_SCORE || (rank === 0 && sentence.siteNounCount > 0),
    )
    .slice(0, maxCount);
}
