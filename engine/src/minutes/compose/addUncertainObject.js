import { capitalizeText, joinTokens } from '../text/tokens.js';
import { formatLabel, removeCount } from './findSubject.js';
import { writeStatement } from './writeStatement.js';

function writeExcerpt({ tokens, sentence, isQuotation }, context) {
  if (!isQuotation) return writeStatement(tokens, sentence.speaker, context);
  const text = capitalizeText(joinTokens(tokens)) + (sentence.isQuestion ? '?' : '');
  return context.language.lexicon.maps.wording.get('quotation').replace('{text}', () => text);
}

function writeAlternatives(referents, { language }) {
  return referents
    .map(({ tokens }) => formatLabel(removeCount(tokens), language))
    .join(` ${language.lexicon.maps.wording.get('alternative')} `);
}

/**
 * Adds what a pronoun may stand for, without asserting it: "The seal on the hatch has split: replace
 * it", or else "Replace it (seal or hatch)".
 */
export function addUncertainObject({ action, text }, context) {
  const { excerpt, alternatives } = action.uncertainObject;
  const referents = excerpt?.referents ?? alternatives;
  return {
    text: excerpt
      ? `${writeExcerpt(excerpt, context)}: ${text}`
      : `${text} (${writeAlternatives(alternatives, context)})`,
    addedTokens: referents.flatMap(({ tokens }) => tokens),
    sources: referents.map(({ sentence }) => sentence),
  };
}
