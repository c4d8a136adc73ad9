import { isLabel } from '../../../sentences/findNounPhrases.js';
import { createToken, isNoun } from '../../../text/tokens.js';
import { lexicon } from '../lexicon.js';
import { getAgreement, toLabelPhrase } from '../nounPhrases.js';
import { ADJECTIVE_ENDING } from '../stems.js';

const { words } = lexicon;
const NOMINATIVE_ARTICLES = { masculine: 'der', feminine: 'die', neuter: 'das', plural: 'die' };
const GENDER_BY_PRONOUN = {
  er: 'masculine',
  der: 'masculine',
  ihn: 'masculine',
  den: 'masculine',
  sie: 'feminine',
  die: 'feminine',
};
const DEFINITE_ENDINGS = { determiner: 'er', adjective: 'e' };
const INDEFINITE_ENDINGS = { determiner: '', adjective: 'er' };
const ACCUSATIVE_ENDING = /en$/;
const DEFINITE_ACCUSATIVE = /^(?:den|diesen|jeden)$/;
const SINGULAR_DETERMINER = /^(?:ein|das|de[nr]|jede|kein(?:en)?$)/;
// These end like a feminine singular.
const PLURAL_WITH_E =
  /(?:ate|mente|ile|ale|dule|borde|öre|äte|än[dgk]e|äume|äufe|ächte|öcke|ähle|üsse|ätze|äne)$/;

const isModifier = (token) => ['DET', 'ADJ', 'NUM'].includes(token?.pos);

/** The noun phrase that `tokens` start with, with its genitive: "die Montage der Module". */
export function readNounPhrase(tokens) {
  const headIndex = tokens.findIndex((token) => !isModifier(token));
  const isInflected = (token) => token.pos !== 'ADJ' || ADJECTIVE_ENDING.test(token.norm);
  if (!(isNoun(tokens[headIndex]) || tokens[headIndex]?.party) || !isInflected(tokens[0]))
    return [];
  const isPart = (token, index) =>
    index <= headIndex ||
    isNoun(token) ||
    (isLabel(token) &&
      (headIndex === 0 || tokens[index - 1].isPlaceNoun) &&
      !isNoun(tokens[index + 1]));
  const end = [...tokens, createToken('.')].findIndex((token, index) => !isPart(token, index));
  const genitive = ['der', 'des'].includes(tokens[end]?.norm)
    ? readNounPhrase(tokens.slice(end))
    : [];
  return [...tokens.slice(0, end), ...genitive];
}

export function isPluralPhrase(tokens) {
  const noun = tokens.find(isNoun);
  if (tokens.length === 0 || tokens[0].pos === 'ADP' || SINGULAR_DETERMINER.test(tokens[0].norm))
    return false;
  const modifiers = noun ? tokens.slice(0, tokens.indexOf(noun)) : tokens;
  if (modifiers.some(({ pos, norm }) => pos === 'NUM' || words.quantifier.has(norm))) return true;
  return Boolean(noun) && (PLURAL_WITH_E.test(noun.norm) || getAgreement({ tokens }) === 'plural');
}

/** "Den neuen Kran" becomes "der neue Kran". The other genders look the same in both cases. */
export function toNominative(phrase) {
  const [first] = phrase;
  if (first.norm === 'ihn') return [{ ...first, text: 'er' }];
  if (!ACCUSATIVE_ENDING.test(first.norm) || isNoun(first) || first.pos === 'NUM') return phrase;
  const endings = DEFINITE_ACCUSATIVE.test(first.norm) ? DEFINITE_ENDINGS : INDEFINITE_ENDINGS;
  const headIndex = phrase.findIndex(isNoun);
  return phrase.map((token, index) => {
    if (token.pos === 'NUM' || (headIndex >= 0 && index >= headIndex)) return token;
    const ending = token.pos === 'ADJ' ? endings.adjective : endings.determiner;
    return { ...token, text: token.text.replace(ACCUSATIVE_ENDING, ending) };
  });
}

/** The phrase that replaces a pronoun, with its article in the pronoun's case. */
export function toDefinitePhrase(phrase, pronoun) {
  const gender = getAgreement(phrase) ?? GENDER_BY_PRONOUN[pronoun.norm] ?? 'neuter';
  const nouns = toLabelPhrase(phrase.tokens.slice(phrase.tokens.findIndex(isNoun)));
  const isAccusative = gender === 'masculine' && ['ihn', 'den'].includes(pronoun.norm);
  const article = createToken(isAccusative ? 'den' : NOMINATIVE_ARTICLES[gender], {
    pos: 'DET',
    terms: [],
  });
  return words.placeWord.has(nouns[0].norm) && nouns[1]?.pos === 'NUM'
    ? nouns
    : [article, ...nouns];
}
