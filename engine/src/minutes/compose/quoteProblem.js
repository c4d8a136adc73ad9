import { hasCue } from '../text/patterns.js';
import { countWords, isDate, isVerb, splitClauses } from '../text/tokens.js';
import { cleanTokens, isPersonalPronoun } from './cleanTokens.js';
import { writeStatement } from './writeStatement.js';

const MAX_PROBLEM_WORDS = 12;

/** The clause in which a referent was spoken, if it states a defect briefly and can stand alone. */
function readProblem({ sentence, tokens: [first] }, lexicon) {
  const clause = cleanTokens(
    splitClauses(sentence.tokens).find((tokens) => tokens.includes(first)),
    lexicon,
  );
  const cues = sentence.cues.filter(({ start }) => clause.includes(sentence.tokens[start]));
  const isUsable =
    hasCue({ cues }, 'defect') &&
    !sentence.isQuestion &&
    clause.some(isVerb) &&
    countWords(clause) <= MAX_PROBLEM_WORDS &&
    !clause.some((token) => isPersonalPronoun(token, lexicon) || isDate(token));
  return isUsable ? clause : undefined;
}

/**
 * Repeats the problem where the action has no verb of its own ("That's for the joiner"), or where
 * its object is one of two things in that problem: "The seal on the hatch has split: replace it".
 */
export function quoteProblem({ action, sentence, text }, context) {
  const { antecedent, isVague, candidates } = action ?? {};
  const { lexicon } = context.language;
  const tokens =
    (isVague || candidates) && antecedent.sentence !== sentence && readProblem(antecedent, lexicon);
  if (!tokens || candidates?.some((candidate) => !tokens.includes(candidate.tokens.at(-1))))
    return undefined;
  const problem = writeStatement(tokens, antecedent.sentence.speaker, context);
  return {
    text: isVague ? `${lexicon.maps.wording.get('rectify')}: ${problem}` : `${problem}: ${text}`,
    addedTokens: tokens,
    sources: [],
  };
}
