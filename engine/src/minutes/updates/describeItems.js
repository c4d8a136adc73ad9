import { describePhrase } from '../../speech/scoreFuzzyMatch.js';
import { parseSentences } from '../sentences/parseSentences.js';
import { sumBy } from '../text/collections.js';
import { getTerms, includesTerm } from '../text/terms.js';
import { namesOtherSubject } from './namesOtherSubject.js';
import { measureSoundSimilarity } from './soundSimilarity.js';

const ATTRIBUTE_WEIGHT = 0.45;
const NUMBER_WEIGHT = 2;
const SOUND_MATCH_FACTOR = 0.9;
const OWNER_WEIGHT = 0.3;
const GENERIC_NOUN_FACTOR = 0.7;
const SECONDARY_NOUN_FACTOR = 1.5;
const DIGITS = /\d+/g;
const ITEM_NUMBER = /^\d+\.\d+\.?$/;
const NUMBER_SEPARATORS = ['oh', 'zero', 'null', 'point', 'punkt', 'dot'];

/** "04.02" becomes "4 2". */
const formatNumberParts = (text) => text?.match(DIGITS)?.map(Number).join(' ');

/** The thing that an item is about counts fully. Its verb and its place are shared by many items. */
function weighTerms({ tokens, phrases }) {
  const object = phrases.find(({ preposition }) => !preposition) ?? phrases[0];
  return tokens.flatMap((token) => {
    const isObject = token.isSubjectNoun && object.tokens.includes(token) && !token.isPlaceNoun;
    const weight =
      (isObject ? 1 : ATTRIBUTE_WEIGHT) *
      (token.isGenericNoun ? GENERIC_NOUN_FACTOR : 1) *
      (token.isSubjectNoun && !isObject && !token.isPlaceNoun ? SECONDARY_NOUN_FACTOR : 1);
    return token.terms.map((term) => ({
      term,
      weight,
      isGeneric: token.isGenericNoun,
      sound: describePhrase(token.lemma),
    }));
  });
}

function parseItem(item, context) {
  const titleSentences = parseSentences([{ speaker: '', text: item.title }], context);
  return {
    ...item,
    party: context.parties.find(({ name }) => name === item.owner),
    numberParts: formatNumberParts(item.number),
    tokens: titleSentences.flatMap(({ tokens }) => tokens),
    weightedTerms: titleSentences.flatMap(weighTerms),
  };
}

/** Prepares the open items of earlier meetings for being recognised in speech. */
export function describeItems(context) {
  const items = (context.meeting.previousOpenItems ?? []).map((item) => parseItem(item, context));
  const countItemsWith = (term) =>
    items.filter(({ weightedTerms }) => weightedTerms.some((other) => other.term === term)).length;
  return items.map((item) => ({
    ...item,
    terms: item.weightedTerms.map(({ term }) => term),
    weightedTerms: item.weightedTerms.map((entry) => ({
      ...entry,
      weight: entry.weight / Math.sqrt(countItemsWith(entry.term)),
    })),
  }));
}

/** Whether the sentence has the item's number, as "4.02" or as "four oh two". */
function mentionsNumber({ tokens }, { numberParts }) {
  if (!numberParts?.includes(' ')) return false;
  const spoken = tokens
    .filter(({ norm }) => !NUMBER_SEPARATORS.includes(norm))
    .map(({ kind, value, norm }) => {
      if (kind === 'number') return value;
      return ITEM_NUMBER.test(norm) ? formatNumberParts(norm) : '-';
    });
  return `- ${spoken.join(' ')} -`.includes(`- ${numberParts} -`);
}

/** How clearly a sentence speaks of an earlier item. From about 1 it names the item. */
export function scoreMention(sentence, sounds, item) {
  if (sentence.terms.length === 0) return mentionsNumber(sentence, item) ? NUMBER_WEIGHT : 0;
  const specificTerms = getTerms(
    sentence.tokens.filter((token) => !token.isPlaceNoun && !token.isGenericNoun),
  );
  const termScore = sumBy(item.weightedTerms, ({ term, weight, isGeneric, sound }) => {
    if (
      sentence.terms.includes(term) ||
      includesTerm(isGeneric ? sentence.terms : specificTerms, term)
    )
      return weight;
    return SOUND_MATCH_FACTOR * weight * measureSoundSimilarity(sound, sounds);
  });
  const namesOwner =
    termScore > 0 &&
    item.party &&
    sentence.tokens.some(({ party }) => party?.name === item.party.name);
  const hasNumber =
    sentence.tokens.some(({ pos }) => pos === 'NUM') && mentionsNumber(sentence, item);
  if (termScore > 0 && !hasNumber && namesOtherSubject(sentence, item)) return 0;
  return termScore + (namesOwner ? OWNER_WEIGHT : 0) + (hasNumber ? NUMBER_WEIGHT : 0);
}
