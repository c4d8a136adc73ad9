import { cleanTokens } from '../../compose/cleanTokens.js';
import { removeMatches } from '../../text/patterns.js';
import { rewritePhrases } from '../../text/rewritePhrases.js';
import { isWord, trimTokens } from '../../text/tokens.js';
import { isClause } from './contextDependence.js';
import { removeRepetitions } from './removeRepetitions.js';

function replaceSpokenWords(tokens, { maps }) {
  return tokens.map((token, index) => {
    const isDeterminer = token.pos === 'DET' && tokens[index + 1]?.isSiteNoun;
    const text = (isDeterminer ? maps.formalDeterminer : maps.formalWord).get(token.norm);
    return text && !token.party && token.pos !== 'PROPN' ? { ...token, text, norm: text } : token;
  });
}

/** Removes the commas that stood around removed padding. */
function removeStrayPunctuation(tokens, { words }) {
  const canPrecedePunctuation = (token) =>
    isWord(token) &&
    token.pos !== 'CCONJ' &&
    !(token.pos === 'DET' && words.article.has(token.norm));
  return trimTokens(tokens, () => false).filter(
    (token, index, trimmed) => isWord(token) || canPrecedePunctuation(trimmed[index - 1]),
  );
}

/** Keeps a "no" from being removed as an interjection. */
function markNegativeReplies(tokens, { words }) {
  const isReply = ({ pos, norm }) => pos === 'INTJ' && words.negativeReply.has(norm);
  return tokens.map((token) => (isReply(token) ? { ...token, pos: 'ADV' } : token));
}

/** The "no" of "No, the slab is level" answers a question that the report does not print. */
function removeReplyWord(tokens, { words }) {
  const [first, separator, ...rest] = tokens;
  const isReply = words.negativeReply.has(first?.norm) && separator?.text === ',' && isClause(rest);
  return isReply ? rest : tokens;
}

/** Spoken tokens without their padding, and with written words for colloquial ones. */
export function applyReportStyle(tokens, lexicon) {
  const rephrased = rewritePhrases(removeRepetitions(tokens), lexicon.maps.formalPhrase);
  const unpadded = removeMatches(
    cleanTokens(markNegativeReplies(rephrased, lexicon), lexicon),
    lexicon.patterns.reportPadding,
  );
  return replaceSpokenWords(
    removeReplyWord(removeStrayPunctuation(unpadded, lexicon), lexicon),
    lexicon,
  );
}
