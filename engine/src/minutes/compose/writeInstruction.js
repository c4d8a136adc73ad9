import { createToken } from '../text/tokens.js';
import { writeStatement } from './writeStatement.js';

/** Names the speaker in "seal it before we pour", and rewrites the words after that pronoun. */
function replaceSpeakerPronoun(tokens, { speaker }, context) {
  const { words } = context.language.lexicon;
  const index = tokens.findIndex(
    ({ norm, pos }) =>
      pos === 'PRON' && (words.speakerPronoun.has(norm) || words.groupPronoun.has(norm)),
  );
  if (index < 1) return tokens;
  // The word before the pronoun takes the statement's capital, and is then dropped from it.
  const statement = writeStatement(tokens.slice(index - 1), speaker, context);
  return [
    ...tokens.slice(0, index),
    createToken(statement.slice(tokens[index - 1].text.length + 1)),
  ];
}

/** Writes an action as an instruction. `tokens` are the spoken words that it holds. */
export function writeInstruction(action, sentence, context) {
  const { complement, dependentClause } = action;
  return {
    tokens: [...complement, ...(dependentClause ?? [])],
    text: context.language.formatAction({
      ...action,
      complement: replaceSpeakerPronoun(complement, sentence, context),
      dependentClause: dependentClause && replaceSpeakerPronoun(dependentClause, sentence, context),
    }),
  };
}
