import { cleanTokens } from '../../compose/cleanTokens.js';
import { removeMatches } from '../../text/patterns.js';
import { rewritePhrases } from '../../text/rewritePhrases.js';
import { isWord, trimTokens } from '../../text/tokens.js';
import { removeRepetitions } from './removeRepetitions.js';

function replaceSpokenWords(tokens, { maps }) {
  return tokens.map((token, index) => {
    const isDeterminer = token.pos === 'DET' && tokens[index + 1]?.isSiteNoun;
    const text = (isDeterminer ? maps.formalDeterminer : maps.formalWord).get(token.norm);
    return text && !token.party && token.pos !== 'PROPN' ? { ...token, text, norm: text } : token;
  });
}

/** Removes the commas that stood around removed padding. */
function removeStrayPunctuation(tokens) {
  const canPrecedePunctuation = (token) => isWord(token) && !['CCONJ', 'DET'].includes(token.pos);
  return trimTokens(tokens, () => false).filter(
    (token, index, trimmed) => isWord(token) || canPrecedePunctuation(trimmed[index - 1]),
  );
}

/** Spoken tokens without their padding, and with written words for colloquial ones. */
export function toReportStyle(tokens, lexicon) {
  const rephrased = rewritePhrases(removeRepetitions(tokens), lexicon.maps.formalPhrase);
  const unpadded = removeMatches(cleanTokens(rephrased, lexicon), lexicon.patterns.reportPadding);
  return replaceSpokenWords(removeStrayPunctuation(unpadded), lexicon);
}
