import { cleanTokens, isPersonalPronoun } from '../compose/cleanTokens.js';
import { limitWords } from '../compose/limitWords.js';
import { composeDictatedDecision } from '../decisions/composeDecision.js';
import { resolveActor } from '../owners/actors.js';
import { getSpeakerParty } from '../sentences/attendees.js';
import { sliceSentence } from '../sentences/parseSentences.js';
import { composeTitle } from '../tasks/composeTitle.js';
import { readStatement } from '../tasks/readStatement.js';
import { findCue, hasCue } from '../text/patterns.js';
import {
  capitalizeText,
  isCapitalized,
  isDate,
  isVerb,
  isWord,
  joinTokens,
  trimTokens,
} from '../text/tokens.js';

const COMMAND_CUES = ['topicCommand', 'decisionCommand', 'taskCommand'];
const MAX_OWNER_LENGTH = 4;

/** What follows a command: the rest of its sentence or, after a pause, the next sentence. */
export function readArgument(sentence, start, { sentences, language }) {
  if (sentence.tokens.slice(start).some((token) => isWord(token) && !isDate(token)))
    return { source: sentence, argument: sliceSentence(sentence, start, language) };
  const next = sentences[sentence.index + 1];
  return next && !hasCue(next, ...COMMAND_CUES) ? { source: next, argument: next } : {};
}

/** Reads "Gary" in "Action for Gary: …", whether or not the name is known or punctuated. */
function readOwner(sentence, cue, { parties, language }) {
  const { tokens } = sentence;
  const last = tokens[cue.end - 1];
  if (last.party) return { owner: resolveActor(last, sentence, parties), end: cue.end };
  if (!language.lexicon.words.ownerPreposition.has(last.norm)) return { end: cue.end };
  const window = tokens.slice(cue.end, cue.end + MAX_OWNER_LENGTH);
  const length = window.findIndex(
    (token, index) =>
      index > 0 &&
      (!isWord(token) ||
        isVerb(token) ||
        ['PART', 'DATE', 'DET'].includes(token.pos) ||
        window[index - 1].party ||
        (!isCapitalized(token) && language.lexicon.words.taskVerb.has(token.norm))),
  );
  const spoken = length < 0 ? window : window.slice(0, length);
  // With no pause after it, a name takes a second noun only as in "Herr Kaya" or "Hale Roofing".
  const isDelimited =
    !tokens[cue.end + spoken.length] ||
    ['PUNCT', 'PART'].includes(tokens[cue.end + spoken.length].pos);
  const { honorific, firmWord } = language.lexicon.words;
  const isWholeName =
    isDelimited ||
    spoken.some(
      ({ norm, pos, kind }) => pos === 'DET' || kind || honorific.has(norm) || firmWord.has(norm),
    );
  const name = isWholeName ? spoken : spoken.slice(0, 1);
  const end = cue.end + name.length;
  const actor = name.findLast(({ kind }) => kind === 'party' || kind === 'trade');
  if (actor) return { owner: resolveActor(actor, sentence, parties), end };
  const party = parties.find(({ keywords }) => name.some(({ norm }) => keywords.includes(norm)));
  if (party) return { owner: { ...party, sentence }, end };
  if (language.lexicon.maps.laterPronoun.has(name[0]?.norm))
    return { owner: { ...getSpeakerParty(sentence.speaker, parties), sentence }, end };
  return {
    owner: {
      name: capitalizeText(joinTokens(trimTokens(name, ({ pos }) => pos === 'DET'))),
      sentence,
    },
    end,
  };
}

function quoteTokens(tokens, { language }) {
  return { text: capitalizeText(limitWords(joinTokens(tokens), language.lexicon)), sources: [] };
}

function readTask(sentence, context) {
  const { owner, end } = readOwner(sentence, findCue(sentence, 'taskCommand'), context);
  const { source, argument } = readArgument(sentence, end, context);
  if (!argument) return [];
  const statement = readStatement(argument, context);
  const title = composeTitle({ statements: [statement] }, context);
  const next = context.sentences[source.index + 1];
  const dated = [
    source,
    sentence,
    next?.terms.length === 0 && !hasCue(next, 'nextMeeting') && next,
  ].find((other) => other?.dueDate);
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
    dueDate: dated?.dueDate,
    sentences: [sentence, source, dated].filter(Boolean),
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
