import { endsWithCue, equalsCue, listCueMatches } from '../text/cues.js';
import { formatFirmName } from '../text/firmNames.js';
import { isContentWord, isSeparator, splitWords, startsWithCapital } from '../text/words.js';
import { describeName } from './findFirm.js';

const MAX_PHRASE_WORDS = 4;

/** "Smith and Jones". */
function joinsPartners(words, index, vocabulary) {
  const isPartner = (word) => isContentWord(word, vocabulary) && startsWithCapital(word);
  return (
    ['and', 'und', '&'].includes(words[index]) &&
    [words[index - 1], words[index + 1]].every(isPartner)
  );
}

/** Reads the content words before `end` as one name, if they open a clause or a list entry. */
function readOpeningPhrase(words, end, context) {
  const { vocabulary } = context;
  const isNameWord = (word, index) =>
    isContentWord(word, vocabulary) || joinsPartners(words, index, vocabulary);
  const start = words.slice(0, end).findLastIndex((word, index) => !isNameWord(word, index)) + 1;
  const nameWords = words.slice(start, end);
  if (nameWords.length === 0 || nameWords.length > MAX_PHRASE_WORDS) return null;

  const hasArticle = equalsCue(words[start - 1], vocabulary.definiteArticle);
  const isPlace = endsWithCue(
    words.slice(0, start).join(' '),
    `(?:${vocabulary.placePreposition})$`,
  );
  const opensClause =
    start === 0 ||
    isSeparator(words[start - 1]) ||
    equalsCue(words[start - 1], vocabulary.conjunction) ||
    (hasArticle && !isPlace);
  const parts = nameWords.flatMap((word) => describeName([word], 0, context) ?? []);
  const isName =
    !parts.at(-1).isThing &&
    !equalsCue(nameWords.join(' '), vocabulary.location) &&
    !nameWords.some((word) =>
      equalsCue(word, [vocabulary.notNameWord, vocabulary.condition, vocabulary.degreeUnit]),
    );
  if (!opensClause || !isName) return null;
  const isCertain =
    parts.some((part) => part.isCertain) ||
    equalsCue(words[end], [vocabulary.groupSuffix, vocabulary.workerNoun]);
  return { name: formatFirmName(nameWords, context), start, end, isCertain, hasArticle };
}

/** Finds the subject of the count's own verb: "Whitlock oak framing had 4", "the pool people were 3". */
export function findSubjectFirm(words, mention, context) {
  const { groupSuffix, workerNoun, staffingVerb } = context.vocabulary;
  const [match] = listCueMatches(
    words.slice(0, mention.start).join(' '),
    `(?:(?:${groupSuffix}|${workerNoun})(?: ,| (?:${staffingVerb}))|${groupSuffix}|${staffingVerb})$`,
  );
  const firm =
    match && readOpeningPhrase(words, mention.start - splitWords(match[0]).length, context);
  return firm && (firm.isCertain || !firm.hasArticle || (mention.hasNoun && !mention.trade))
    ? firm
    : null;
}

/** Finds the firm in "Lightning protection, 2 men", where all that precedes the count is a name. */
export function findHeadingFirm(words, mention, context) {
  const needsName =
    mention.hasNoun && (!mention.trade || equalsCue(mention.trade, context.vocabulary.genericRole));
  if (!needsName || !isSeparator(words[mention.start - 1])) return null;
  const firm = readOpeningPhrase(words, mention.start - 1, context);
  return firm?.start === 0 ? firm : null;
}
