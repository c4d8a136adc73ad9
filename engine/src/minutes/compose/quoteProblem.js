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

function findProblemReferent(action, sentence) {
  if (!action) return sentence.phrases[0] && { ...sentence.phrases[0], sentence };
  return action.isVague ? action.antecedent : undefined;
}

/** Repeats the problem where a task has no verb of its own: "That's for the joiner", "The pane is cracked". */
export function quoteProblem({ action, sentence }, context) {
  const { lexicon } = context.language;
  const referent = findProblemReferent(action, sentence);
  const tokens = referent && readProblem(referent, lexicon);
  if (!tokens) return undefined;
  const problem = writeStatement(tokens, referent.sentence.speaker, context);
  return {
    text: `${lexicon.maps.wording.get('rectify')}: ${problem}`,
    addedTokens: tokens,
    sources: [],
  };
}
