import { isCapitalized, isWord } from '../../text/tokens.js';
import { listCompoundHeads } from '../createClassLookup.js';
import { analyzeNumber } from './analyzeNumber.js';
import { lexicon } from './lexicon.js';
import { ADJECTIVE_ENDING, siteStems, stemWord } from './stems.js';
import {
  analyzeVerb,
  guessParticiple,
  guessPresentVerb,
  INFINITIVE_ENDING,
  isAuxiliary,
} from './verbForms.js';

const { maps, words } = lexicon;
const CLOSED_CLASSES = [
  ['PRON', words.pronoun],
  ['DET', words.article],
  ['DET', words.determinerToReplace],
  ['DET', words.negativeDeterminer],
  ['DET', words.quantifier],
  ['ADP', words.preposition],
  ['CCONJ', words.coordinatingConjunction],
  ['ADV', words.adverb],
  ['SCONJ', words.clauseConjunction],
  ['ADV', words.particle],
];
const LETTER = /\p{L}/u;
const MAX_NOUN_PHRASE_LENGTH = 6;
const FIRST_PERSON_ENDING = /en?$/;
const ADJECTIVE_SUFFIX = /(?:ig|lich|isch|bar|los)(?:e[mnrs]?)?$/;

function addVerbTag(verb) {
  return { ...verb, pos: isAuxiliary(verb) ? 'AUX' : 'VERB' };
}

function isAdjective({ norm }) {
  return words.adjective.has(norm) || words.adjective.has(norm.replace(ADJECTIVE_ENDING, ''));
}

/** The first word is capitalized whatever it is, so the next word determines its tag. */
function analyzeFirstWord(token, next) {
  if (isAdjective(token) || (ADJECTIVE_SUFFIX.test(token.norm) && next?.norm !== 'ich'))
    return { pos: 'ADJ' };
  const verb = analyzeVerb(token.norm);
  if (['ich', 'wir'].includes(next?.norm)) return addVerbTag(verb ?? guessPresentVerb(token.norm));
  if (!verb) return { pos: 'NOUN' };
  const isCommon = [words.stopVerb, words.modal, words.nonTaskVerb].some((list) =>
    list.has(verb.lemma),
  );
  const hasObject = [words.pronoun, words.article].some((list) => list.has(next?.norm));
  const isCommand = ['mal', 'bitte', 'doch'].includes(next?.norm);
  // "Nacharbeiten, Firma Ott" and "Bohren tu ich" start with an infinitive, and "Fliesen, Firma Ott" does not.
  const isInfinitive =
    verb.form === 'base' &&
    (!next ||
      !isWord(next) ||
      ['und', 'tu', 'tun', 'lassen', 'muss', 'müsste', 'soll'].includes(next.norm)) &&
    listCompoundHeads(token.norm).some((head) => words.taskVerb.has(head)) &&
    !siteStems.has(stemWord(token.norm));
  const isUsedAsVerb =
    isInfinitive ||
    (isCommon && verb.form !== 'past') ||
    hasObject ||
    isCommand ||
    verb.isParticiple ||
    words.auxiliary.has(verb.lemma);
  return isUsedAsVerb ? addVerbTag(verb) : { pos: 'NOUN' };
}

function analyzeLowerCaseWord(token, previousTokens, next) {
  const previous = previousTokens.at(-1);
  const precedesNoun = isCapitalized(next) && !words.listenerPronoun.has(next.text);
  const verb = analyzeVerb(token.norm) ?? guessParticiple(token.norm);
  const isInNounPhrase =
    ['ADP', 'NUM', 'ADJ'].includes(previous?.pos) ||
    (previous?.pos === 'DET' && verb?.form !== 'base');
  // "Sichere" is an adjective, except after "ich" at the start of a clause.
  if (verb?.form === 'firstPerson' && previous?.text === 'Ich') return addVerbTag(verb);
  if (isAdjective(token) || (precedesNoun && isInNounPhrase && ADJECTIVE_ENDING.test(token.norm))) {
    return { pos: 'ADJ' };
  }
  if (verb) return addVerbTag(verb);
  const clause = previousTokens.slice(previousTokens.findLastIndex((other) => !isWord(other)) + 1);
  const hasVerb = clause.some(({ form }) => form);
  const isBesideSubject = [previous, next].some((other) => ['ich', 'wir'].includes(other?.norm));
  const isFinalInfinitive =
    INFINITIVE_ENDING.test(token.norm) &&
    !(next && isWord(next)) &&
    clause.some(({ lemma }) => words.modal.has(lemma));
  // "Such ich raus und maile sie".
  const isConjoinedVerb =
    previous?.norm === 'und' &&
    clause.some(({ norm }) => ['ich', 'wir'].includes(norm)) &&
    FIRST_PERSON_ENDING.test(token.norm) &&
    (words.pronoun.has(next?.norm) || words.article.has(next?.norm));
  return (isBesideSubject && !hasVerb) || isFinalInfinitive || isConjoinedVerb
    ? addVerbTag(guessPresentVerb(token.norm))
    : { pos: 'ADJ' };
}

function analyzeWord(token, previousTokens, next) {
  const isFirst = previousTokens.length === 0 || previousTokens.at(-1).text === ':';
  const isNoun = isCapitalized(token) && !isFirst && !words.listenerPronoun.has(token.text);
  const isLabel = token.norm === 'eins' && previousTokens.at(-1)?.pos === 'NOUN';
  const number = analyzeNumber(isLabel ? { norm: '1' } : token);
  if (number || isNoun) return number ?? { pos: 'NOUN' };
  const pos = CLOSED_CLASSES.find(([, list]) => list.has(token.norm))?.[0];
  if (pos) return { pos, kind: token.norm === 'morgen' ? 'tomorrow' : undefined };
  if (!LETTER.test(token.text)) return { pos: 'SYM' };
  return isCapitalized(token)
    ? analyzeFirstWord(token, next)
    : analyzeLowerCaseWord(token, previousTokens, next);
}

/** "Die" is an article in "die neuen Pläne", and a pronoun in "die schick ich". */
function isStandalone(followingTokens) {
  const head = followingTokens.find(
    ({ pos, norm }) => !['ADJ', 'NUM'].includes(pos) && !words.quantifier.has(norm),
  );
  if (head?.pos === 'NOUN' && !maps.weekday.has(head.norm)) return false;
  const [next] = followingTokens;
  return !(
    next?.pos === 'NUM' ||
    (next?.pos === 'ADJ' && ADJECTIVE_ENDING.test(next.norm) && !words.adjective.has(next.norm))
  );
}

/** Adds `pos` (a Universal Dependencies tag), `lemma` and a verb's `form` to a sentence's tokens. */
export function tagTokens(untaggedTokens) {
  const tokens = [];
  untaggedTokens.forEach((token, index) => {
    tokens.push(
      isWord(token)
        ? { ...token, ...analyzeWord(token, tokens, untaggedTokens[index + 1]) }
        : token,
    );
  });
  // Without a pronoun as its subject, "weiß" is the colour and not a form of "wissen".
  const colour =
    !tokens.some(({ pos, norm }) => pos === 'PRON' || norm === 'der') &&
    tokens.find(({ norm }) => norm === 'weiß');
  if (colour) Object.assign(colour, { pos: 'ADJ', lemma: 'weiß', form: undefined });
  return tokens.map((token, index) =>
    token.pos === 'DET' && isStandalone(tokens.slice(index + 1, index + MAX_NOUN_PHRASE_LENGTH))
      ? { ...token, pos: 'PRON' }
      : token,
  );
}

// There is no list of all German words, so none is classified as a word fragment.
export const isUnknownWord = () => false;
