import { readStatement } from '../tasks/readStatement.js';
import { isDate, isNoun, isWord, splitBefore, splitClauses } from '../text/tokens.js';
import { readFirstStep } from './actionParts.js';
import { addLaterCondition } from './addLaterCondition.js';
import { cleanTokens, isAnaphor, trimPhrase } from './cleanTokens.js';
import { resolveNegations } from './negations.js';
import { isExcludedAction } from './selectAction.js';
import { writeInstruction } from './writeInstruction.js';
import { writeStatement } from './writeStatement.js';

/** Only a date that tells which thing is meant belongs in the line: "the test on Friday". */
function isLooseDate(tokens, index, { dueDate }) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  const isAttached =
    (dueDate && isNoun(previous) && token.norm.includes(' ')) ||
    ['ADP', 'SCONJ', 'DET'].includes(previous?.pos);
  return isDate(token) && !isAttached && !(isNoun(next) && token.norm.endsWith("'s"));
}

/** The span of the "for it" or "dafür" that stands for a line's subject, with its `preposition`. */
function findSubjectPronoun({ complement }, lexicon) {
  const { maps, words } = lexicon;
  const step = readFirstStep(complement);
  const adverbIndex = step.findIndex(
    ({ norm, pos }) => pos !== 'PRON' && words.proAdverb.has(norm),
  );
  if (adverbIndex >= 0)
    return {
      index: adverbIndex,
      length: 1,
      preposition: maps.subjectPreposition.get(step[adverbIndex].norm),
    };
  const index = step.findIndex(
    ({ norm }, position) =>
      (words.attachingPreposition.has(norm) || words.topicPreposition.has(norm)) &&
      step.slice(0, position).some((token) => isNoun(token) || token.party) &&
      !words.particle.has(step[position + 2]?.norm) &&
      position + 1 < step.length &&
      isAnaphor(complement, position + 1, lexicon),
  );
  // In "send the plan to them", the pronoun is a recipient and no subject.
  const preposition = words.recipientPreposition.has(step[index]?.norm)
    ? undefined
    : step[index]?.norm;
  return index < 0 ? undefined : { index, length: 2, preposition };
}

/** Removes dates, and the "for it" in whose place the subject will stand. */
function tidyAction(action, sentence, lexicon) {
  const pronoun = !action.candidates && findSubjectPronoun(action, lexicon);
  const tokens = pronoun
    ? action.complement.toSpliced(pronoun.index, pronoun.length)
    : action.complement;
  const undated = tokens.filter((_, index) => !isLooseDate(tokens, index, sentence));
  return {
    ...action,
    subjectPreposition: pronoun ? pronoun.preposition : undefined,
    complement: trimPhrase(undated, lexicon, () => false),
  };
}

/** The action as it is, and cut at each comma after which no negation or condition follows. */
function listCuts(action, { words }) {
  const { complement, dependentClause = [] } = action;
  const parts = splitBefore(complement, (token) => !isWord(token));
  const cuts = parts.flatMap((_, index) => {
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
  return [action, ...cuts];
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
  return listCuts(tidyAction(statement.action, sentence, lexicon), lexicon).map((action) => ({
    ...statement,
    action,
    ...writeInstruction(action, sentence, context),
  }));
}

/** Lists the lines that a sentence's actions give, each as a statement with its `tokens` and `text`. */
export function listActionWordings(sentence, context) {
  const { lexicon, listActions } = context.language;
  return listActions(sentence)
    .filter((action) => !isExcludedAction(action, sentence, lexicon))
    .map((action) => resolveNegations(action, sentence, lexicon))
    .map((action) => addLaterCondition(action, sentence, context))
    .flatMap((action) => writeWordings(readStatement(sentence, context, action), context));
}

/** A statement in which no action is found is written as it was spoken. */
export function listWordings(statement, context) {
  const wordings = listActionWordings(statement.sentence, context);
  return wordings.length > 0 ? wordings : writeWordings(statement, context);
}
