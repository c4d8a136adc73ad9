import { getProbability } from '../classifier/labels.js';
import { isPersonalPronoun } from '../compose/cleanTokens.js';
import { applyFactors } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { countWords, isVerb } from '../text/tokens.js';
import { isFigure } from './readFactTokens.js';
import { getSubjects } from './subjects.js';
import { getVocabulary, hasVocabularyCue } from './vocabulary.js';

const MAX_WORD_COUNT = 40;
export const MAX_LABEL_WORD_COUNT = 7;

/** Whether a sentence reports a defect, which the classifier may have taken for a decision. */
export function reportsDefect(sentence) {
  return (
    hasCue(sentence, 'defect') &&
    !hasCue(sentence, 'negation', 'settled') &&
    getProbability(sentence, 'report', 'topic', 'decide') > 0.5
  );
}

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
export function scoreFact(sentence, tokens, context) {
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
  const probability =
    getProbability(sentence, 'report', 'done', 'moved', 'object') +
    (reportsDefect(sentence) ? getProbability(sentence, 'decide') : 0) +
    (isAnnouncement ? 0 : 0.7 * getProbability(sentence, 'topic'));
  return applyFactors(information * probability, factors);
}
