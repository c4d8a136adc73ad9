import { findMatches, replaceMatches } from '../../../text/patterns.js';
import { createToken, isNoun, isVerb } from '../../../text/tokens.js';
import { lexicon } from '../lexicon.js';

const { patterns, words } = lexicon;

const isMainVerb = (token, index, clause) =>
  isVerb(token) ||
  (index > 2 &&
    words.taskVerb.has(token.norm) &&
    !isNoun(clause[index + 1]) &&
    !isVerb(clause[index + 1]));

/** Turns "could the pipe run here" into "the pipe will run here". */
function invertQuestion(clause) {
  const verbIndex = clause.findIndex(
    (token, index) =>
      index > 1 && clause[index - 1].pos !== 'DET' && isMainVerb(token, index, clause),
  );
  if (!words.modal.has(clause[0].norm) || verbIndex < 0) return clause;
  const subject = clause.slice(1, verbIndex).filter(({ norm }) => norm !== 'not');
  return [...subject, createToken('will'), ...clause.slice(verbIndex)];
}

/** Writes a clause that has its own subject as settled: "the pipe could run" becomes "will run". */
export function toAssertion(clause, isQuestion) {
  const tokens = isQuestion ? invertQuestion(clause) : clause;
  const future = replaceMatches(
    tokens,
    findMatches(tokens, patterns.tentativeAuxiliary).slice(0, 1),
    () => [createToken('will')],
  );
  return replaceMatches(future, findMatches(future, patterns.informalPassive), () => [
    createToken('will be'),
  ]);
}
