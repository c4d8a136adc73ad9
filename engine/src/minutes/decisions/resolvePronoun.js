import { isListenerPronoun } from '../compose/cleanTokens.js';
import { readReferentTokens } from '../compose/findSubject.js';
import { rankReferents } from '../compose/rankReferents.js';
import { isCoveredBy } from '../text/patterns.js';

// A wrong object would misquote the meeting, so below this the line keeps its pronoun.
const MIN_ANTECEDENT_PROBABILITY = 0.45;

/** The pronoun, if any, that stands for a thing and comes before the first noun. */
export function findOpenPronoun(tokens, lexicon) {
  const first = tokens.find(
    ({ isSubjectNoun, pos, norm }) =>
      isSubjectNoun || (pos === 'PRON' && lexicon.words.thingPronoun.has(norm)),
  );
  const isOpen =
    first?.pos === 'PRON' &&
    !isListenerPronoun(first, lexicon) &&
    !isCoveredBy(first, tokens, lexicon.patterns.emptyPronoun);
  return isOpen ? first : undefined;
}

/** The excerpt with its open pronoun replaced by the `antecedent`, or undefined. */
export function resolvePronoun(excerpt, sentence, context) {
  const { language, weights } = context;
  const { tokens } = excerpt;
  const anaphor = findOpenPronoun(tokens, language.lexicon);
  if (!anaphor) return undefined;
  const query = {
    anaphor,
    lineTokens: tokens,
    verb: sentence.action?.verb,
    tokenIndex: sentence.tokens.indexOf(anaphor),
  };
  const [antecedent] = rankReferents(sentence, query, weights.objects, context);
  if (!antecedent || antecedent.probability < MIN_ANTECEDENT_PROBABILITY) return undefined;
  const phrase = language.toDefinitePhrase(
    { ...antecedent, tokens: readReferentTokens(antecedent, tokens) },
    anaphor,
  );
  return {
    ...excerpt,
    antecedent,
    tokens: tokens.toSpliced(tokens.indexOf(anaphor), 1, ...phrase),
  };
}
