import { isNoun } from '../text/tokens.js';
import { getFirstVerb, readFirstStep } from './actionParts.js';
import { isAnaphor } from './cleanTokens.js';

const MAX_LOOKBACK = 8;

/** The index of the pronoun in "ask him", "write to them" and "mit ihr reden", or -1. */
function findPersonIndex({ verb, complement }, { lexicon, getVerbClass }) {
  const { words } = lexicon;
  const step = readFirstStep(complement);
  const isAddressee = ({ norm }, index) =>
    getVerbClass(getFirstVerb({ verb, complement })) === 'addressing' &&
    !step.slice(0, index).some((token) => isNoun(token) || token.party) &&
    isAnaphor(step, index, lexicon) &&
    (words.pluralAnaphor.has(norm) || words.masculineAnaphor?.has(norm));
  return step.findIndex(
    (token, index) =>
      (words.personAnaphor.has(token.norm) && token.pos === 'PRON' && !isNoun(step[index + 1])) ||
      isAddressee(token, index),
  );
}

/** The last phrase of `tokens` that names a person or firm who is not at the meeting. */
function findAbsentPerson(tokens, { language }) {
  const end = tokens.findLastIndex((token, index) =>
    token.party
      ? !token.party.speaker && tokens[index + 1]?.text !== ',' && tokens[index - 1]?.text !== ','
      : isNoun(token) &&
        !isNoun(tokens[index + 1]) &&
        (token.kind === 'trade' || language.getNounClass(token) === 'person'),
  );
  if (end < 0) return undefined;
  if (tokens[end].party) return { tokens: [tokens[end]], isName: true };
  const start = tokens.slice(0, end).findLastIndex((token) => !isNoun(token)) + 1;
  return { tokens: tokens.slice(start, end + 1) };
}

/** Names who "him" or "them" is. */
export function resolvePerson(action, anchor, context) {
  const { language, sentences } = context;
  const { complement } = action;
  const index = findPersonIndex(action, language);
  if (index < 0) return action;
  const candidateSentences = [
    ...sentences.slice(Math.max(0, anchor.index - MAX_LOOKBACK), anchor.index),
    anchor,
  ];
  for (const sentence of candidateSentences.reverse()) {
    const end = sentence === anchor ? sentence.tokens.indexOf(complement[index]) : undefined;
    const person = findAbsentPerson(sentence.tokens.slice(0, end), context);
    if (!person) continue;
    const tokens = person.isName
      ? person.tokens
      : language.toPersonPhrase(person, complement[index]);
    return {
      ...action,
      personSource: sentence,
      complement: complement.toSpliced(index, 1, ...tokens),
    };
  }
  return { ...action, hasUnknownPerson: true };
}
