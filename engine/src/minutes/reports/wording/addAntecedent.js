import { hasCue } from '../../text/patterns.js';
import { isVerb } from '../../text/tokens.js';
import { hasDanglingPronoun } from './contextDependence.js';
import { trimConnectives } from './splitParts.js';

const MAX_LOOKBACK = 2;

/** In "Is that more money?" the phrase is what is asked, and not what is asked about. */
const isPredicate = ({ start, end }, { tokens }) =>
  tokens[0].pos === 'AUX' && start === 1 && end === tokens.length;

/** The one thing that a question or announcement just named: "What about the boardroom table?" */
export function findRaisedSubject(sentence, { sentences, language: { lexicon } }) {
  const previous = sentences
    .slice(Math.max(0, sentence.index - MAX_LOOKBACK), sentence.index)
    .findLast(({ terms }) => terms.length > 0);
  const [phrase, ...others] = previous?.phrases ?? [];
  const isSole = phrase && others.every(({ tokens }) => phrase.extendedTokens.includes(tokens[0]));
  const isRaised =
    isSole &&
    !hasCue(previous, 'standardHeading') &&
    !isPredicate(phrase, previous) &&
    (previous.isQuestion || (previous.opensTopic && !previous.tokens.some(isVerb))) &&
    (!phrase.preposition || lexicon.words.raisingPreposition.has(phrase.preposition.norm)) &&
    !hasDanglingPronoun(previous.tokens, lexicon) &&
    !previous.tokens.slice(phrase.end).some(({ pos, form }) => pos === 'VERB' && form === 'base');
  return isRaised ? phrase : undefined;
}

/** Writes "The alarm went off" for "The alarm? It went off". Any other pronoun stays. */
export function addAntecedent(spokenTokens, sentence, context) {
  const { lexicon, agreesWithPronoun } = context.language;
  const [pronoun, ...rest] = trimConnectives(spokenTokens, lexicon);
  const antecedent = isVerb(rest[0]) && findRaisedSubject(sentence, context);
  const isCertain =
    antecedent &&
    lexicon.words.definiteDeterminer.has(antecedent.tokens[0].norm) &&
    agreesWithPronoun(antecedent, pronoun, rest);
  if (!isCertain) return spokenTokens;
  const phrase = antecedent.extendedTokens.flatMap(context.language.neutralizeDeterminer);
  return [...phrase, ...rest];
}
