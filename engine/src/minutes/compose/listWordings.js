import { readStatement } from '../tasks/readStatement.js';
import { createToken, isDate, isNoun, isWord, splitBefore, splitClauses } from '../text/tokens.js';
import { findSubjectPronoun } from './attachSubject.js';
import { cleanTokens, trimPhrase } from './cleanTokens.js';
import { isExcludedAction } from './selectAction.js';
import { writeStatement } from './writeStatement.js';

/** Only a date that tells which thing is meant belongs in the line: "the test on Friday". */
function isLooseDate(tokens, index, { dueDate }) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  const isAttached =
    (dueDate && isNoun(previous)) || ['ADP', 'SCONJ', 'DET'].includes(previous?.pos);
  return isDate(token) && !isAttached && !(isNoun(next) && token.norm.endsWith("'s"));
}

/** Names the speaker in "before we seal it", from the pronoun to the end of `tokens`. */
function nameSpeaker(tokens, { speaker }, context) {
  const { words } = context.language.lexicon;
  const isSpeaker = ({ norm, pos }) =>
    pos === 'PRON' && (words.speakerPronoun.has(norm) || words.groupPronoun.has(norm));
  const index = tokens.findIndex(isSpeaker);
  if (index < 1) return tokens;
  const [, ...clauseWords] = writeStatement(
    [createToken('x', { terms: [] }), ...tokens.slice(index)],
    speaker,
    context,
  ).split(' ');
  return [...tokens.slice(0, index), createToken(clauseWords.join(' '))];
}

/** Writes an action as an instruction. `tokens` are the spoken words that it holds. */
export function writeInstruction(action, sentence, context) {
  const { complement, dependentClause } = action;
  return {
    tokens: [...complement, ...(dependentClause ?? [])],
    text: context.language.formatAction({
      ...action,
      complement: nameSpeaker(complement, sentence, context),
      dependentClause: dependentClause && nameSpeaker(dependentClause, sentence, context),
    }),
  };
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
      removed.length > 0 && !removed.some(({ norm }) => words.restrictingWord.has(norm));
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

/** Lists the lines that one statement could give, each as a statement with its `tokens` and `text`. */
export function listWordings(statement, context) {
  const { sentence } = statement;
  const { lexicon, listActions } = context.language;
  const readings = listActions(sentence)
    .filter((action) => !isExcludedAction(action, sentence, lexicon))
    .map((action) => readStatement(sentence, context, action));
  return [...readings, ...(sentence.action ? [] : [statement])].flatMap((reading) => {
    if (!reading.action) return { ...reading, ...writeFragment(sentence, context) };
    return listCuts(tidyAction(reading.action, sentence, lexicon), lexicon).map((action) => ({
      ...reading,
      action,
      ...writeInstruction(action, sentence, context),
    }));
  });
}
