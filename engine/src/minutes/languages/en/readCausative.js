import { isNoun, isVerb, isWord } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { analyzeTaskVerb, analyzeVerb } from './verbForms.js';

const { maps } = lexicon;
export const RECIPIENTS = ['me', 'us', 'you'];

export const isParticiple = (token) =>
  token?.form === 'past' || (isVerb(token) && maps.irregularParticiple.has(token.norm));

/** Whether the word at `index` says what is done to the words before it: "cleared", "redoing". */
function isResult(complement, index) {
  const [previous, token, next] = complement.slice(index - 1, index + 2);
  const form = analyzeTaskVerb(token.norm)?.form;
  const isGerund = form === 'gerund' && !token.isSiteNoun && !['DET', 'PRON'].includes(next?.pos);
  const isIrregular = maps.irregularParticiple.has(token.norm.replace(/^re-?/, ''));
  const followsObject = isNoun(previous) || ['PRON', 'NUM'].includes(previous.pos);
  return (
    !isNoun(next) &&
    (isParticiple(token) || form === 'past' || (followsObject && (isGerund || isIrregular)))
  );
}

/** "Have the heap cleared" is "clear the heap"; "get me a price" is "provide a price". */
export function readCausative(verb, complement) {
  if (RECIPIENTS.includes(complement[0]?.norm))
    return { verb: 'provide', complement: complement.slice(1) };
  const index = complement.findIndex(
    (_, position) => position > 0 && isResult(complement, position),
  );
  if (index < 0 || complement.slice(0, index).some((token) => !isWord(token) || isVerb(token)))
    return { verb: verb === 'get' ? verb : 'have', complement };
  return { verb: analyzeVerb(complement[index]).lemma, complement: complement.toSpliced(index, 1) };
}
