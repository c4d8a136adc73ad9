import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { sortByDescending } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getCoverage, getNounTerms } from '../text/terms.js';
import { countWords, isVerb, splitClauses } from '../text/tokens.js';
import { MAX_LABEL_WORD_COUNT, scoreFact } from './scoreFact.js';
import { hasDanglingPronoun, hasDependentOpener, isClause } from './contextDependence.js';
import { toReportStyle } from './toReportStyle.js';
import { hasVocabularyCue } from '../topics/vocabulary.js';

const MIN_SCORE = 0.42;
const MIN_SOLE_SCORE = 0.25;
const MIN_FACT_COUNT = 6;
const SENTENCES_PER_FACT = 25;
const MAX_PART_COUNT = 3;
const STATEMENT_LABELS = ['report', 'done', 'moved', 'object', 'decide', 'topic'];
const MIN_STATEMENT_PROBABILITY = 0.2;
const MIN_NOTE_PROBABILITY = 0.6;
const MIN_TOPIC_PROBABILITY = 0.4;
const DICTATED_SENTENCES_PER_FACT = 2;

/** Whether a later "scrap the ramp" names what a sentence describes. */
function isWithdrawn(sentence, reversals) {
  if (sentence.isPast || hasCue(sentence, 'defect')) return false;
  return reversals.some(
    ({ index, phrases }) =>
      index > sentence.index && getCoverage(phrases[0]?.terms ?? [], sentence.nounTerms) === 1,
  );
}

/** A clause with its own subject, or a note such as "No accidents" or "Two loads of sand". */
function isSelfContained({ sentence, tokens }, context) {
  if (hasDependentOpener(tokens, context) || hasDanglingPronoun(tokens, context)) return false;
  const minSiteNounCount = hasCue(sentence, 'defect') ? 1 : 2;
  const isSpecific = sentence.siteNounCount >= minSiteNounCount;
  if (context.isMonologue) return true;
  if (context.language.lexicon.words.deicticOpener.has(tokens[0].norm) && !isSpecific) return false;
  if (getNounTerms(tokens).length === 0) return false;
  const isNote =
    hasCue(sentence, 'incident') ||
    (sentence.phrases.length > 1 &&
      isSpecific &&
      getProbability(sentence, 'report') > MIN_NOTE_PROBABILITY);
  return (
    isNote ||
    (!isVerb(tokens[0]) && splitClauses(tokens).some((clause) => isClause(clause, context)))
  );
}

/** Whether a sentence only names the thing that the next one is about: "The loading bay gate." */
function isSubjectLabel({ sentence, tokens }, context) {
  return (
    sentence.phrases.length > 0 &&
    sentence.opensTopic &&
    tokens.length > 0 &&
    !tokens.some((token) => isVerb(token) || token.pos === 'PRON') &&
    countWords(tokens) <= MAX_LABEL_WORD_COUNT &&
    getProbability(sentence, 'topic') > MIN_TOPIC_PROBABILITY &&
    !hasCue(sentence, 'topicLead', 'topicCommand') &&
    !hasVocabularyCue(sentence.tokens, 'meetingTitle', context)
  );
}

/** Joins each sentence that cannot stand alone to the fact or label that its speaker gave just before. */
function linkFacts(candidates, context) {
  const facts = [];
  candidates.forEach((candidate, index) => {
    if (candidate.score < MIN_SOLE_SCORE) return;
    if (isSelfContained(candidate, context)) {
      facts.push({ parts: [candidate] });
      return;
    }
    const previous = candidates[index - 1];
    const isContinuation =
      candidate.score >= MIN_SCORE &&
      previous?.sentence.index === candidate.sentence.index - 1 &&
      previous.sentence.turnIndex === candidate.sentence.turnIndex;
    if (!isContinuation) return;
    const parts = facts.at(-1)?.parts;
    if (parts?.at(-1) === previous && parts.length < MAX_PART_COUNT) parts.push(candidate);
    else if (isSubjectLabel(previous, context) && isClause(candidate.tokens, context))
      facts.push({ label: previous.sentence.phrases[0], parts: [candidate] });
  });
  return facts;
}

/**
 * The few facts of a topic that are worth reporting, as `{ label, parts }`. The parts,
 * `{ sentence, tokens }`, make sense only together, and after the noun phrase `label` if there is one.
 */
export function selectFacts(sentences, context) {
  const reversals = context.sentences.filter(
    (sentence) => hasCue(sentence, 'reversal') && hasLikelyLabel(sentence, 'reject', 'decide'),
  );
  const candidates = sentences
    .filter(
      (sentence) =>
        getProbability(sentence, ...STATEMENT_LABELS) > MIN_STATEMENT_PROBABILITY &&
        !isWithdrawn(sentence, reversals),
    )
    .map((sentence) => {
      const tokens = toReportStyle(sentence, context);
      return { sentence, tokens, score: scoreFact(sentence, tokens, context) };
    });
  const maxCount =
    MIN_FACT_COUNT +
    Math.floor(
      sentences.length / (context.isMonologue ? DICTATED_SENTENCES_PER_FACT : SENTENCES_PER_FACT),
    );
  return sortByDescending(linkFacts(candidates, context), ({ parts }) => parts[0].score)
    .filter(
      ({ parts: [{ score, sentence }] }, rank) =>
        score >= MIN_SCORE || (rank === 0 && sentence.siteNounCount > 0),
    )
    .slice(0, maxCount);
}
