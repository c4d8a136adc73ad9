import { hasMatch } from '../text/patterns.js';
import { includesTerm } from '../text/terms.js';
import { isNoun, tokenizeText } from '../text/tokens.js';

/** Splits each token that the grammar wrote, such as "will not be", so that patterns can match its words. */
export const splitWrittenTokens = (tokens) =>
  tokens.flatMap((token) => (token.pos ? token : tokenizeText(token.text)));

export const isNegative = ({ tokens }, { patterns }) => hasMatch(tokens, patterns.negatedDecision);

/** The preposition that governs the token at `index`, or `core` for a subject, object or predicate. */
function getRole(tokens, index) {
  const governor = tokens
    .slice(0, index)
    .findLast((token) => !['DET', 'ADJ', 'NUM', 'NOUN', 'PROPN'].includes(token.pos));
  return governor?.pos === 'ADP' ? governor.norm : 'core';
}

/** The content words of a line, each with its `role`. */
function listContentWords({ tokens }) {
  return tokens.flatMap((token, index) => {
    if (!(token.terms?.length > 0)) return [];
    return { ...token, role: getRole(tokens, index) };
  });
}

const occursIn = ({ terms }, words) =>
  terms.some((term) => words.some((word) => includesTerm(word.terms, term)));

/** The nouns that two decisions have `shared`, and the content words that the later one `dropped` and `added`. */
export function compareDecisions(earlier, later, { getNounClass }) {
  const [earlierWords, laterWords] = [earlier, later].map(listContentWords);
  const isEntityNoun = (word) => isNoun(word) && getNounClass(word) !== 'measure';
  return {
    shared: earlierWords.filter(
      (word) => isEntityNoun(word) && occursIn(word, laterWords.filter(isEntityNoun)),
    ),
    dropped: earlierWords.filter((word) => !occursIn(word, laterWords)),
    added: laterWords.filter((word) => !occursIn(word, earlierWords)),
  };
}

/** The words that distinguish entities of one kind: "front", "north", the "2" of "plot 2". */
function listSpecifiers({ tokens }, { words }) {
  return tokens
    .filter(
      (token, index) =>
        words.specifier.has(token.lemma) ||
        (token.pos === 'NUM' && tokens[index - 1]?.isSubjectNoun && !isNoun(tokens[index + 1])),
    )
    .map(({ lemma }) => lemma);
}

/** Whether two decisions specify different entities of one kind: "the front gate" and "the back gate". */
export function hasDifferentSpecifier(earlier, later, lexicon) {
  if (!earlier.tokens || !later.tokens) return false;
  const [first, second] = [earlier, later].map((line) => listSpecifiers(line, lexicon));
  return (
    first.some((word) => !second.includes(word)) && second.some((word) => !first.includes(word))
  );
}
