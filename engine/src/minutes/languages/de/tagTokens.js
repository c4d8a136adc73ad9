import { isCapitalized, isWord } from '../../text/tokens.js';
import { listCompoundHeads } from '../createClassLookup.js';
import { lexicon } from './lexicon.js';
import { analyzeVerb, guessParticiple, guessPresentVerb } from './verbForms.js';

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
const MIN_PART_LENGTH = 3;
const ADJECTIVE_ENDING = /e[mnrs]?$/;
const FIRST_PERSON_ENDING = /en?$/;
const ADJECTIVE_SUFFIX = /(?:ig|lich|isch|bar|los)(?:e[mnrs]?)?$/;

function parseCardinal(word) {
  if (/^\d+$/.test(word)) return Number(word);
  const values = word.split('und').map((part) => Number(maps.number.get(part)));
  return values.some(Number.isNaN) ? undefined : values[0] + (values[1] ?? 0);
}

function analyzeNumber(token) {
  const { norm } = token;
  if (/^\d\d?\.\d\d?\.(?:\d\d|\d{4})?$/.test(norm)) return { pos: 'NUM', kind: 'numericDate' };
  if (/^20\d\d$/.test(norm)) return { pos: 'NUM', kind: 'year', value: Number(norm) };
  const value = norm === 'ein' ? undefined : parseCardinal(norm);
  if (value !== undefined) return { pos: 'NUM', kind: 'number', value };
  const stem = norm.match(/^(.+?)(?:(?<=ig)ste[mnr]?|te[mnrs]?|\.)$/)?.[1];
  const ordinal = stem && Number(maps.ordinal.get(stem) ?? parseCardinal(stem));
  if (ordinal)
    return { pos: 'ADJ', kind: 'ordinal', value: ordinal, isNominalized: isCapitalized(token) };
  return /^[-+€]?\d|hundert|tausend|einhalb$/.test(norm) ? { pos: 'NUM' } : undefined;
}

function addVerbTag(verb) {
  const isAuxiliary = words.auxiliary.has(verb.lemma) || words.modal.has(verb.lemma);
  return { ...verb, pos: isAuxiliary ? 'AUX' : 'VERB' };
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
    (!next || !isWord(next) || ['und', 'tu', 'tun', 'lassen'].includes(next.norm)) &&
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
  if (isAdjective(token) || (precedesNoun && isInNounPhrase && ADJECTIVE_ENDING.test(token.norm))) {
    return { pos: 'ADJ' };
  }
  if (verb) return addVerbTag(verb);
  const clause = previousTokens.slice(previousTokens.findLastIndex((other) => !isWord(other)) + 1);
  const hasVerb = clause.some(({ form }) => form);
  const isBesideSubject = [previous, next].some((other) => ['ich', 'wir'].includes(other?.norm));
  const isFinalInfinitive =
    /e[lr]?n$/.test(token.norm) &&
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
  if (!/\p{L}/u.test(token.text)) return { pos: 'SYM' };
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
    token.pos === 'DET' && isStandalone(tokens.slice(index + 1, index + 6))
      ? { ...token, pos: 'PRON' }
      : token,
  );
}

export function stemWord(word) {
  const folded = word.normalize('NFD').replace(/\p{M}/gu, '').replace(/ß/g, 'ss');
  return folded.replace(/(?<=.{3})(?:ungen|ung|ern|en|er|es|e|(?<=el)n|(?<!s)s)$/, '');
}

export const siteStems = new Set([...words.siteNoun].map(stemWord));

/** Whether a noun, or the first or last part of a compound, belongs to building work. */
export function isSiteWord({ terms }) {
  return terms.some((term) => {
    const splitIndexes = [...term]
      .map((_, index) => index)
      .slice(MIN_PART_LENGTH, 1 - MIN_PART_LENGTH);
    return (
      siteStems.has(term) ||
      splitIndexes.some(
        (index) =>
          siteStems.has(term.slice(index)) ||
          (index > MIN_PART_LENGTH && siteStems.has(term.slice(0, index))),
      )
    );
  });
}

// There is no list of all German words, so none is classified as a word fragment.
export const isUnknownWord = () => false;
