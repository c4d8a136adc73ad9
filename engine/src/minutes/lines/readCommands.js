import { cleanTokens, isPersonalPronoun } from '../compose/cleanTokens.js';
import { limitWords } from '../compose/limitWords.js';
import { composeDictatedDecision } from '../decisions/composeDecision.js';
import { readCommandOwner } from '../owners/readCommandOwner.js';
import { sliceSentence } from '../sentences/parseSentences.js';
import { composeTitle } from '../tasks/composeTitle.js';
import { readStatement } from '../tasks/readStatement.js';
import { findCue, hasCue } from '../text/patterns.js';
import { capitalizeText, isDate, isVerb, isWord, joinTokens, trimTokens } from '../text/tokens.js';

const COMMAND_CUES = ['topicCommand', 'decisionCommand', 'taskCommand'];

/** What follows a command: the rest of its sentence or, after a pause, the next sentence. */
export function readArgument(sentence, start, { sentences, language }) {
  if (sentence.tokens.slice(start).some((token) => isWord(token) && !isDate(token)))
    return { source: sentence, argument: sliceSentence(sentence, start, language) };
  const next = sentences[sentence.index + 1];
  return next && !hasCue(next, ...COMMAND_CUES) ? { source: next, argument: next } : {};
}

function quoteTokens(tokens, { language }) {
  return { text: capitalizeText(limitWords(joinTokens(tokens), language.lexicon)), sources: [] };
}

function readTask(sentence, context) {
  const { owner, end } = readCommandOwner(sentence, context);
  const { source, argument } = readArgument(sentence, end, context);
  if (!argument) return [];
  const statement = readStatement(argument, context);
  const title = composeTitle({ statements: [statement] }, context);
  const next = context.sentences[source.index + 1];
  const isNextBare = next?.terms.length === 0 && !hasCue(next, 'nextMeeting');
  const dateSentence = [source, sentence, ...(isNextBare ? [next] : [])].find(
    ({ dueDate }) => dueDate,
  );
  // What was dictated as an instruction is kept word for word.
  const dictated = cleanTokens(
    trimTokens(
      argument.tokens.filter((token) => token !== argument.dueDate),
      ({ pos }) => pos === 'PART',
    ),
    context.language.lexicon,
  );
  const isInstruction = !statement.action?.agent && argument.nounTerms.length > 0;
  return {
    ...title,
    ...(isInstruction && quoteTokens(dictated, context)),
    kind: 'openItem',
    owner,
    dueDate: dateSentence?.dueDate,
    sentences: [sentence, source, dateSentence].filter(Boolean),
  };
}

function readDecision(sentence, context) {
  const { start, end } = findCue(sentence, 'decisionCommand');
  // Without punctuation, the cue includes the first word of its argument.
  const argumentStart = isWord(sentence.tokens[end - 1]) ? start + 1 : end;
  const { source, argument } = readArgument(sentence, argumentStart, context);
  if (!argument || argument.terms.length === 0) return [];
  const line = composeDictatedDecision(argument, context);
  // What was dictated as a whole statement is kept word for word.
  const isStatement =
    argument.nounTerms.length > 0 &&
    argument.tokens.some(isVerb) &&
    !argument.tokens.some((token) => isPersonalPronoun(token, context.language.lexicon));
  return {
    ...line,
    ...(isStatement && quoteTokens(argument.tokens, context)),
    kind: 'decision',
    sentences: [sentence, source],
  };
}

/** Reads "Decision: …" and "Action for Gary: …", which yield a line whatever the classifier says. */
export function readCommands(context) {
  return context.sentences
    .filter((sentence) => hasCue(sentence, 'decisionCommand', 'taskCommand'))
    .flatMap((sentence) =>
      (hasCue(sentence, 'taskCommand') ? readTask : readDecision)(sentence, context),
    )
    .map((line) => ({ ...line, statement: undefined, isCommand: true, confidence: 1 }));
}
