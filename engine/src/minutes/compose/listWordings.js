import { readStatement } from '../tasks/readStatement.js';
import { isDate, isWord, splitBefore, splitClauses } from '../text/tokens.js';
import { addLaterCondition } from './addLaterCondition.js';
import { cleanAction } from './cleanAction.js';
import { cleanTokens } from './cleanTokens.js';
import { isExcludedAction } from './isExcludedAction.js';
import { keepEssentialDates } from './keepEssentialDates.js';
import { removeRhetoricalNegation } from './negations.js';
import { writeInstruction } from './writeInstruction.js';
import { writeStatement } from './writeStatement.js';

/** The action as it is, and truncated at each comma after which no negation or condition follows. */
function listTruncations(action, { words }) {
  const { complement, dependentClause = [] } = action;
  const parts = splitBefore(complement, (token) => !isWord(token));
  const truncations = parts.flatMap((_, index) => {
    const removed = [...parts.slice(index + 1).flat(), ...dependentClause];
    const isRemovable =
      removed.length > 0 &&
      !removed.some(
        ({ norm }) => words.restrictingWord.has(norm) || words.objectClauseLead.has(norm),
      );
    return isRemovable
      ? {
          ...action,
          complement: parts.slice(0, index + 1).flat(),
          dependentClause: undefined,
          removed,
        }
      : [];
  });
  return [action, ...truncations];
}

/** A task that was dictated without a verb keeps its words, less owner and date. */
function writeFragment({ tokens: spokenTokens, speaker }, context) {
  const clauses = splitClauses(spokenTokens).filter((clause) =>
    clause.some((token) => isWord(token) && token.terms.length > 0 && !token.kind),
  );
  const tokens = cleanTokens(
    clauses.flat().filter((token) => !isDate(token)),
    context.language.lexicon,
  );
  return { tokens, text: writeStatement(tokens, speaker, context) };
}

function writeWordings(statement, context) {
  const { sentence } = statement;
  const { lexicon } = context.language;
  if (!statement.action) return [{ ...statement, ...writeFragment(sentence, context) }];
  return listTruncations(cleanAction(statement.action, sentence, lexicon), lexicon).map(
    (action) => ({
      ...statement,
      action,
      ...writeInstruction(action, sentence, context),
    }),
  );
}

/** Lists the lines that a sentence's actions give, each as a statement with its `tokens` and `text`. */
export function listActionWordings(sentence, context) {
  const { lexicon, listActions } = context.language;
  return listActions(sentence)
    .filter((action) => !isExcludedAction(action, sentence, lexicon))
    .map((action) => removeRhetoricalNegation(action, sentence, lexicon))
    .map((action) => keepEssentialDates(action, sentence, lexicon))
    .map((action) => addLaterCondition(action, sentence, context))
    .flatMap((action) => writeWordings(readStatement(sentence, context, action), context));
}

/** A statement in which no action is found is written as it was spoken. */
export function listWordings(statement, context) {
  const wordings = listActionWordings(statement.sentence, context);
  return wordings.length > 0 ? wordings : writeWordings(statement, context);
}
