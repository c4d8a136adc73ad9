import { getProbability } from '../classifier/labels.js';
import {
  cleanTokens,
  isAnaphor,
  isListenerPronoun,
  isPersonalPronoun,
} from '../compose/cleanTokens.js';
import { isActor } from '../tasks/findStatementOwner.js';
import { sortByDescending } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countWords, isVerb, isWord, splitClauses, trimTokens } from '../text/tokens.js';

const MIN_SCORE = 0.42;
const MIN_SOLE_SCORE = 0.2;
const MIN_FACT_COUNT = 6;
const SENTENCES_PER_FACT = 25;
const MAX_WORD_COUNT = 40;

const isFigure = (token, { words }) =>
  (token.pos === 'NUM' && !words.proForm.has(token.norm)) || token.pos === 'DATE';

/** A sentence without the personal remarks at its ends. A condition or a figure always stays. */
export function readFactTokens(sentence, lexicon) {
  const isFactual = (clause) => {
    const clauseWords = clause.filter(isWord);
    if (
      clauseWords.some(
        (token) =>
          token.isSubjectNoun ||
          isFigure(token, lexicon) ||
          lexicon.words.conditionWord.has(token.norm),
      )
    )
      return true;
    const isDenial =
      clauseWords.length > 1 &&
      sentence.cues.some(
        ({ name, start }) => name === 'negation' && clause.includes(sentence.tokens[start]),
      );
    return (
      isDenial ||
      (!clauseWords.some((token) => isPersonalPronoun(token, lexicon)) &&
        clauseWords.some(({ terms }) => terms.length > 0))
    );
  };
  const heading = sentence.cues.find(
    ({ name, start }) => name === 'standardHeading' && start === 0,
  );
  const clauses = splitClauses(cleanTokens(sentence.tokens.slice(heading?.end), lexicon));
  const kept = clauses
    .slice(clauses.findIndex(isFactual), clauses.findLastIndex(isFactual) + 1)
    .flat();
  return trimTokens(
    kept,
    (token) => lexicon.words.connective.has(token.norm),
    () => false,
  );
}

/** How much a sentence tells a reader who was not there. */
function scoreFact(sentence, { language: { lexicon }, isAboutSite, spontaneity }) {
  const tokens = readFactTokens(sentence, lexicon);
  const nounCount = sentence.nounTerms.length + tokens.filter(isActor).length;
  if (sentence.isQuestion || tokens[0]?.pos === 'PART' || nounCount === 0 || tokens.length < 2)
    return 0;
  if (
    countWords(tokens) > MAX_WORD_COUNT ||
    tokens.some((token) => isListenerPronoun(token, lexicon))
  )
    return 0;
  if (
    (sentence.isCutOff && tokens.at(-1) === sentence.tokens.at(-1)) ||
    hasCue(sentence, 'topicCommand', 'minuting')
  )
    return 0;
  const hasFigure = tokens.some((token) => isFigure(token, lexicon));
  const hasVerb = tokens.some(isVerb);
  const isAnnouncement =
    hasCue(sentence, 'topicLead') ||
    !(hasCue(sentence, 'defect', 'negation') || (hasFigure && countWords(tokens) > 6));
  const factors = [
    [
      0.55,
      isAnaphor(tokens, 0, lexicon) ||
        (tokens[0].pos === 'PRON' && lexicon.words.thirdPersonPronoun.has(tokens[0].norm)),
    ],
    [0.55, ['AUX', 'PART'].includes(tokens[0].pos) || (tokens[0].pos === 'ADP' && !hasVerb)],
    [0.5, !hasVerb && !hasFigure && !hasCue(sentence, 'negation', 'defect')],
    [0.7, tokens.some((token) => isPersonalPronoun(token, lexicon)) && !hasFigure],
    [
      0.6,
      tokens.some(({ kind }) => kind === 'futureDate') &&
        sentence.siteNounCount === 0 &&
        isAboutSite,
    ],
    [0.6, countWords(tokens) < 4 && sentence.siteNounCount === 0 && !hasCue(sentence, 'incident')],
    [
      0.65,
      isAboutSite && sentence.siteNounCount === 0 && !hasFigure && !hasCue(sentence, 'incident'),
    ],
    [
      0.4,
      spontaneity > 0.5 &&
        (hasCue(sentence, 'discourseFiller') ||
          !hasVerb ||
          tokens.some(({ norm }) => lexicon.words.speakerPronoun.has(norm))),
    ],
    [
      0.5,
      spontaneity > 0.5 && !['DET', 'NOUN', 'PROPN', 'NUM', 'ADJ', 'PRON'].includes(tokens[0].pos),
    ],
  ];
  const information =
    0.55 +
    0.15 * Math.min(nounCount, 3) +
    0.3 * hasFigure +
    0.4 * hasCue(sentence, 'defect', 'incident');
  const probability =
    getProbability(sentence, 'report', 'done', 'moved', 'object', 'decide', 'assign', 'commit') +
    (isAnnouncement ? 0 : 0.7 * getProbability(sentence, 'topic'));
  return factors.reduce(
    (score, [factor, applies]) => (applies ? score * factor : score),
    information * probability,
  );
}

/** The few sentences of a topic that are worth reporting. */
export function selectFacts(sentences, context) {
  const scores = new Map(sentences.map((sentence) => [sentence, scoreFact(sentence, context)]));
  return sortByDescending(sentences, (sentence) => scores.get(sentence))
    .filter(
      (sentence, rank) =>
        scores.get(sentence) >=
        (rank === 0 && sentence.siteNounCount > 0 ? MIN_SOLE_SCORE : MIN_SCORE),
    )
    .slice(
      0,
      MIN_FACT_COUNT +
        Math.floor(sentences.length / (context.isMonologue ? 2 : SENTENCES_PER_FACT)),
    );
}
