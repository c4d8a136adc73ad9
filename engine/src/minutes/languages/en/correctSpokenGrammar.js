import { rewritePhrases } from '../../text/rewritePhrases.js';
import { isNoun } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { isPluralNoun } from './wordClasses.js';

const NOUN_PHRASE_TAGS = ['DET', 'NUM', 'ADJ', 'ADV', 'NOUN'];

function startsWithPlural(tokens) {
  const end = tokens.findIndex(({ pos }) => !NOUN_PHRASE_TAGS.includes(pos));
  const phrase = end < 0 ? tokens : tokens.slice(0, end);
  if (phrase[0]?.pos === 'NUM' && phrase[1]?.isSiteNoun && phrase[0].value > 1) return true;
  return !['a', 'an', 'one'].includes(phrase[0]?.norm) && isPluralNoun(phrase.findLast(isNoun));
}

/** Writes "has" for "has got", and "there are five covers" for "there's five covers". */
export function correctSpokenGrammar(spokenTokens) {
  return rewritePhrases(spokenTokens, lexicon.maps.writtenGrammar).map((token, index, tokens) => {
    const isExistential = token.norm === 'is' && tokens[index - 1]?.norm === 'there';
    return isExistential && startsWithPlural(tokens.slice(index + 1))
      ? { ...token, text: 'are' }
      : token;
  });
}
