import { isNoun } from '../../../text/tokens.js';
import { lexicon } from '../lexicon.js';
import { readNounPhrase } from './readNounPhrase.js';

const OBLIQUE_ARTICLE = /^(?:de[mrs]|k?eine[mrs])$/;
const DEFINITE_WORD = /^(?:de[nr]|die|das|alle|beide|jede[ns]?|ihn|sie|es|alles)$/;

/** Whether a phrase names something known: "den Kran", "ihn", "Strang acht". */
export const isDefinite = (phrase) =>
  DEFINITE_WORD.test(phrase[0]?.norm) || phrase.at(-1)?.pos === 'NUM';

function continuesPhrase(token, previous) {
  if (
    ['ADP', 'DET', 'NUM', 'CCONJ'].includes(previous?.pos) ||
    ['als', 'wie'].includes(previous?.norm)
  )
    return true;
  return token.pos !== 'DET' && (previous?.pos === 'ADJ' || isNoun(previous));
}

/** The first noun phrase or pronoun that can be an accusative object. It is empty if there is none. */
export function findObject(complement) {
  const phrases = complement.map((token, index) => {
    // An article without a segment was not spoken, and stands for a pronoun in the accusative.
    const isOblique = OBLIQUE_ARTICLE.test(token.norm) && token.segmentIndex !== undefined;
    if (isOblique || continuesPhrase(token, complement[index - 1])) return [];
    return token.pos === 'PRON' && isDefinite([token])
      ? [token]
      : readNounPhrase(complement.slice(index));
  });
  const isMeasure = (phrase) => phrase.some(({ norm }) => lexicon.words.extentNoun.has(norm));
  return phrases.find((phrase) => phrase.length > 0 && !isMeasure(phrase)) ?? [];
}
