import { isLabel } from '../../sentences/findNounPhrases.js';
import { createToken, isNoun } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { ADJECTIVE_ENDING } from './stems.js';
import { getGender, getNounClass } from './wordClasses.js';

const { maps, words } = lexicon;
const ARTICLE_BY_ENDING = { e: 'die', en: 'den', em: 'dem', er: 'der', es: 'das' };
const ACCUSATIVE_ARTICLES = { masculine: 'den', feminine: 'die', neuter: 'das', plural: 'die' };
const DATIVE_ARTICLES = { masculine: 'dem', feminine: 'der', neuter: 'dem', plural: 'den' };
// Of an adjective in the accusative with no article before it.
const STRONG_ENDINGS = { masculine: 'en', feminine: 'e', neuter: 'es', plural: 'e' };
const INFLECTED_DETERMINER = /^(?:dies|welch|[mds]ein|unser|eur|ihr)(e[mnrs]?)$/;
const PLURAL_ENDING_WITHOUT_N = /e[lr]?$/;
// "Motoren" and "Eltern" have that ending in every case.
const DATIVE_PLURAL_ENDING = /(?<!or|ant|^elt)e[lr]?n$/;

const GENDER_BY_ARTICLE = {
  der: 'masculine',
  den: 'masculine',
  einen: 'masculine',
  das: 'neuter',
  die: 'feminine',
  eine: 'feminine',
};

/** Also drops the emphasis of "richtige Kiesnester", but not the sense of "die richtigen Rinnen". */
function removeDeterminers(tokens) {
  const isDefinite = Object.values(ARTICLE_BY_ENDING).includes(tokens[0]?.norm);
  const isIntensifier = ({ norm, pos }) =>
    pos === 'ADJ' &&
    !isDefinite &&
    words.intensifyingAdjective.has(norm.replace(ADJECTIVE_ENDING, ''));
  const start = tokens.findIndex((token) => token.pos !== 'DET' && !isIntensifier(token));
  return start < 0 ? tokens : tokens.slice(start);
}

/** What a pronoun has to agree with: the gender of the phrase, or `plural`. */
export function getAgreement({ tokens, preposition }) {
  const spokenGender = preposition ? undefined : GENDER_BY_ARTICLE[tokens[0].norm];
  const gender = getGender(tokens.find(isNoun));
  // "Die" is also the article of the plural, and "die Fenster" shows it in no other way.
  if (tokens[0].norm === 'die') return gender && gender !== 'feminine' ? 'plural' : 'feminine';
  if (tokens[0].pos === 'NUM') return 'plural';
  return gender && gender !== 'plural' ? gender : (spokenGender ?? gender);
}

export function canReferTo({ norm }, phrase) {
  const agreement = getAgreement(phrase);
  if (!agreement) return true;
  if (words.pluralAnaphor.has(norm)) return ['feminine', 'plural'].includes(agreement);
  return !words.masculineAnaphor.has(norm) || agreement === 'masculine';
}

/** Lower-cases a word that only had its capital from starting a sentence. */
export function toMidSentence(token) {
  return token.isSentenceStart && !isNoun(token) && !token.party && token.pos !== 'DATE'
    ? { ...token, text: token.norm }
    : token;
}

/** Writes "unsere Pläne" as "die Pläne". "Unser Plan" shows no gender, and loses the word. */
export function neutralizeDeterminer(token) {
  if (token.pos !== 'DET' || !words.determinerToReplace.has(token.norm)) return [token];
  const ending = token.norm.match(INFLECTED_DETERMINER)?.[1];
  return ending
    ? [{ ...token, text: ARTICLE_BY_ENDING[ending], norm: ARTICLE_BY_ENDING[ending] }]
    : [];
}

/** Drops the ending of the dative plural: "Bädern", "Fundamenten". */
function toBaseForm(noun) {
  const base = { ...noun, text: noun.text.slice(0, -1), norm: noun.norm.slice(0, -1) };
  // A feminine noun has that ending in every case: "die Dosen", "die Mauern".
  const isDativePlural = DATIVE_PLURAL_ENDING.test(noun.norm) && getGender(base) !== 'feminine';
  return isDativePlural && getGender(noun) === 'plural' ? base : noun;
}

/**
 * Drops the article that a phrase starts with. Its adjectives take over the article's ending, or go
 * with it if the gender is unknown.
 */
function removeArticle(tokens, ending) {
  const nounIndex = tokens.findIndex(({ pos }) => !['DET', 'ADJ', 'NUM'].includes(pos));
  if (!isNoun(tokens[nounIndex]) || words.negativeDeterminer.has(tokens[0].norm)) return tokens;
  const inflect = (token) => {
    if (token.pos === 'NUM' || !ADJECTIVE_ENDING.test(token.norm)) return token;
    return ending ? { ...token, text: token.norm.replace(ADJECTIVE_ENDING, ending) } : [];
  };
  const modifiers = tokens.slice(0, nounIndex).filter(({ pos }) => pos !== 'DET');
  return [
    ...modifiers.flatMap(inflect),
    toBaseForm(tokens[nounIndex]),
    ...tokens.slice(nounIndex + 1),
  ];
}

/** The start of an instruction: "den neuen Plan" becomes "neuen Plan". */
export function toBareObject(tokens) {
  if (!words.article.has(tokens[0]?.norm) || !tokens.some(isNoun) || tokens[1].pos === 'DET')
    return tokens;
  const gender = getGender(tokens.find(isNoun));
  // A recipient needs its article to show the case: "der Schule Bescheid geben".
  const isRecipient =
    tokens[0].norm.endsWith('em') || (tokens[0].norm === 'der' && gender === 'feminine');
  // The "einen" of "einen Kubikmeter" is a figure.
  const isCount = tokens[0].norm.startsWith('ein') && getNounClass(tokens[1]) === 'measure';
  return isRecipient || isCount
    ? tokens
    : removeArticle(tokens, STRONG_ENDINGS[getAgreement({ tokens })]);
}

/** A phrase in the nominative, with no article. Its spoken case is unknown, so only the noun shows the gender. */
export function toLabelPhrase(tokens) {
  const gender = tokens.some(isNoun) && getGender(tokens.find(isNoun));
  const label = removeDeterminers(tokens);
  return removeArticle(label, gender === 'masculine' ? 'er' : STRONG_ENDINGS[gender]);
}

/** Fits a noun phrase from an earlier sentence into the position of an accusative object. */
export function toObjectPhrase(phrase) {
  return removeArticle(removeDeterminers(phrase.tokens), STRONG_ENDINGS[getAgreement(phrase)]);
}

/** A noun phrase from an earlier sentence, with no adjective but an ordinal, in the case that `preposition` governs. */
export function toPrepositionalPhrase(preposition, phrase) {
  const [spokenNoun, ...rest] = phrase.tokens.slice(phrase.tokens.findIndex(isNoun));
  const gender = getAgreement(phrase);
  const isDative = !words.accusativePreposition.has(preposition);
  const noun =
    isDative && gender === 'plural' && preposition !== 'wegen'
      ? { ...spokenNoun, text: spokenNoun.text.replace(PLURAL_ENDING_WITHOUT_N, '$&n') }
      : toBaseForm(spokenNoun);
  // "In Zimmer zwölf" takes no article.
  const article =
    !isLabel(rest[0] ?? noun) && (isDative ? DATIVE_ARTICLES : ACCUSATIVE_ARTICLES)[gender];
  const ending = isDative || ['masculine', 'plural'].includes(gender) ? 'en' : 'e';
  const ordinals = phrase.tokens
    .slice(0, phrase.tokens.indexOf(spokenNoun))
    .filter(({ kind }) => kind === 'ordinal')
    .map((token) => ({ ...token, text: token.norm.replace(ADJECTIVE_ENDING, ending) }));
  const lead = article ? `${preposition} ${article}` : preposition;
  return [
    createToken(maps.fusedPreposition.get(lead) ?? lead, { pos: 'ADP' }),
    ...ordinals,
    noun,
    ...rest,
  ];
}

/** A person in the case of the pronoun that stood for them: "ihm" becomes "dem Statiker". */
export function toPersonPhrase(phrase, pronoun) {
  const article = maps.articleByPronoun.get(pronoun.norm);
  return article
    ? [createToken(article, { pos: 'DET' }), ...phrase.tokens]
    : toObjectPhrase(phrase);
}
