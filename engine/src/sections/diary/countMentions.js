import { containsCue, endsWithCue, equalsCue, listCueMatches } from '../text/cues.js';
import { MASK } from '../text/otherDays.js';
import { findClause, hasFigure, isContentWord, isSeparator, splitWords } from '../text/words.js';

const NEARBY_WORD_COUNT = 7;
// A German clause ends in its verb.
const PREDICATE_WORD_COUNT = 9;
const MAX_TRADE_WORDS = 3;
const COUNT = /^[1-9]\d{0,2}$/;

/** Reads "men", "steel fixers" or "of our own lads" after a number. */
function readCountedNoun(words, start, vocabulary) {
  const { person, trade, ownStaff } = vocabulary;
  const cue = `^((?:of )?(?:(?:${ownStaff}) )+|\\p{L}+ )??(?:(${trade.join('|')}|(?:${vocabulary.firmWord}) (?:${vocabulary.workerNoun}))|${person})`;
  const [match] = listCueMatches(words.slice(start, start + NEARBY_WORD_COUNT).join(' '), cue);
  if (!match) return null;
  const [text, qualifier, tradeName] = match;
  const isQualified =
    !qualifier || containsCue(qualifier, ownStaff) || isContentWord(qualifier.trim(), vocabulary);
  const isMeasure = equalsCue(qualifier?.trim(), [vocabulary.degreeUnit, vocabulary.measure]);
  return isQualified && !isMeasure
    ? { length: splitWords(text).length, trade: tradeName && text }
    : null;
}

/** Reads a trade of several words, "heat pump engineers". */
function readCompoundTrade(words, start, vocabulary) {
  const { trade, workerNoun, measure, degreeUnit, notQualifier } = vocabulary;
  for (let end = start + 1; end <= start + MAX_TRADE_WORDS; end += 1) {
    const word = words[end - 1];
    if (equalsCue(word, workerNoun)) return { length: end - start };
    if (!isContentWord(word, vocabulary) || equalsCue(word, [measure, degreeUnit])) break;
    if (equalsCue(word, trade))
      return { length: end - start, trade: words.slice(start, end).join(' ') };
    if (equalsCue(word, notQualifier)) break;
  }
  return null;
}

/** Whether a number without a noun could count people, as in "Voltec had 3" or "3 from Voltec". */
function isBareCount(words, index, vocabulary) {
  const { countPrefix, timeSuffix, rangeWord, degreeUnit } = vocabulary;
  const [previousWord, nextWord] = [words[index - 1], words[index + 1]];
  if (equalsCue(nextWord, [timeSuffix, degreeUnit, 'of'])) return false;
  if (equalsCue(nextWord, rangeWord) && words.slice(index + 2, index + 4).some(hasFigure))
    return false;
  if (
    endsWithCue(words.slice(0, index).join(' '), vocabulary.groupPrefix) &&
    !equalsCue(nextWord, vocabulary.measure)
  )
    return true;
  if (isContentWord(nextWord, vocabulary) && !nextWord.endsWith('ing')) return false;
  return (
    index === 0 ||
    isSeparator(previousWord) ||
    isContentWord(previousWord, vocabulary) ||
    endsWithCue(words.slice(0, index).join(' '), countPrefix)
  );
}

/** In "tilers 6 cleaners 3", the last number shows that each count follows its name. */
function isInNameFirstList(words, index, vocabulary) {
  const isNameWord = (word) =>
    isContentWord(word, vocabulary) || equalsCue(word, vocabulary.groupSuffix);
  if (!COUNT.test(words[index]) || !isNameWord(words[index - 1])) return false;
  const nameEnd = words.findIndex((word, position) => position > index && !isNameWord(word));
  if (
    nameEnd <= index + 1 ||
    equalsCue(words[index + 1], [vocabulary.measure, vocabulary.degreeUnit])
  )
    return false;
  const isLastEntry =
    COUNT.test(words[nameEnd]) &&
    (isSeparator(words[nameEnd + 1] ?? ',') ||
      equalsCue(words[nameEnd + 1], [
        vocabulary.conjunction,
        vocabulary.negation,
        vocabulary.nobody,
      ]));
  return isLastEntry || isInNameFirstList(words, nameEnd, vocabulary);
}

function getNearbyText(words, index, { conjunction }) {
  const { start, end } = findClause(
    words,
    index,
    (word) => isSeparator(word) || equalsCue(word, conjunction),
  );
  return words
    .slice(
      Math.max(start, index - NEARBY_WORD_COUNT),
      Math.min(end, index + PREDICATE_WORD_COUNT + 1),
    )
    .join(' ');
}

/**
 * Lists the numbers among `words` that may count people, as `{ start, end, count, trade, hasNoun,
 * nearbyText }`. `count` is null for the figure of another day.
 */
export function listCountMentions(words, vocabulary) {
  const mentions = [];
  words.forEach((word, index) => {
    const opensList =
      equalsCue(words[index + 2], vocabulary.conjunction) && hasFigure(words[index + 3]);
    // "A labourer" is a count only on its own, in a list of counts, or after a word such as "with".
    const isArticle =
      equalsCue(word, vocabulary.singleArticle) &&
      (mentions.length > 0 ||
        words.length === 2 ||
        opensList ||
        equalsCue(words[index - 1], vocabulary.countPrefix));
    if (!isArticle && word !== MASK && !COUNT.test(word)) return;
    const followsName =
      mentions.at(-1)?.end !== index && isInNameFirstList(words, index, vocabulary);
    const noun = followsName
      ? null
      : (readCountedNoun(words, index + 1, vocabulary) ??
        readCompoundTrade(words, index + 1, vocabulary));
    if (!noun && !followsName && (isArticle || !isBareCount(words, index, vocabulary))) return;
    mentions.push({
      start: index,
      end: index + 1 + (noun?.length ?? 0),
      count: isArticle ? 1 : Number(word) || null,
      trade: noun?.trade,
      hasNoun:
        Boolean(noun) || endsWithCue(words.slice(0, index).join(' '), vocabulary.groupPrefix),
      nearbyText: getNearbyText(words, index, vocabulary),
    });
  });
  return mentions;
}
