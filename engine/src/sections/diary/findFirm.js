import { endsWithCue, equalsCue, listCueMatches, startsWithCue } from '../text/cues.js';
import {
  MAX_NAME_WORDS,
  findKnownFirm,
  formatFirmName,
  isFirmWord,
  readName,
} from '../text/firmNames.js';
import {
  hasFigure,
  isContentWord,
  isSeparator,
  splitWords,
  startsWithCapital,
} from '../text/words.js';

/** A name `isCertain` to be a firm's or a trade's by its words. Any other name needs its context. */
export function describeName(words, start, context) {
  const { vocabulary, language } = context;
  const nameWords = readName(words, start, context);
  if (nameWords.length === 0) return null;
  const isCertain =
    equalsCue(words[start - 1], vocabulary.firmPrefix) ||
    equalsCue(words[start + nameWords.length], vocabulary.groupSuffix) ||
    nameWords.some((word) => isFirmWord(word, context)) ||
    Boolean(findKnownFirm(nameWords, context));
  const isThing = nameWords.every(
    (word) =>
      [language.lexicon.words.placeWord, language.lexicon.maps.month].some((list) =>
        list.has(word.toLowerCase()),
      ) ||
      equalsCue(word, [
        vocabulary.temperatureTopic,
        vocabulary.degreeUnit,
        vocabulary.condition,
        vocabulary.total,
        vocabulary.numberLabel,
        vocabulary.otherTopic,
        vocabulary.adverb,
      ]),
  );
  return {
    name: formatFirmName(nameWords, context),
    start,
    end: start + nameWords.length,
    isCertain,
    isThing: (isThing || equalsCue(nameWords.join(' '), vocabulary.location)) && !isCertain,
  };
}

/** Without capitals, a name runs up to a verb or a common word: "oak tree timber frames". */
function extendName(words, firm, context) {
  const { vocabulary } = context;
  const isNameWord = (word) =>
    isContentWord(word, vocabulary) &&
    (isFirmWord(word, context) || !equalsCue(word, [vocabulary.notNameWord, '~ing']));
  let { end } = firm;
  while (isNameWord(words[end])) end += 1;
  const nameWords = words.slice(firm.start, end);
  // Before a count or its verb, the words may be the next firm's.
  const precedesCount = hasFigure(words[end]) || equalsCue(words[end], vocabulary.presenceVerb);
  if (startsWithCapital(nameWords[0]) || precedesCount || nameWords.length > MAX_NAME_WORDS)
    return firm;
  const isCertain = firm.isCertain || nameWords.some((word) => isFirmWord(word, context));
  return { ...firm, name: formatFirmName(nameWords, context), end, isCertain };
}

/** Finds the firm in "4 men from Voltec". */
export function findFirmAfter(words, mention, context) {
  const [match] = listCueMatches(
    words.slice(mention.end).join(' '),
    `^(?:${context.vocabulary.firmPreposition})`,
  );
  const firm = match && describeName(words, mention.end + splitWords(match[0]).length, context);
  return firm && !firm.isThing ? extendName(words, firm, context) : null;
}

/** Finds the firm in "4 Voltec men", "4 Mann Firma Voltec" and "4 Mann Elektro". */
export function findAdjacentFirm(words, mention, context) {
  const isPrefixed = equalsCue(words[mention.end], context.vocabulary.firmPrefix);
  if (isPrefixed) return describeName(words, mention.end + 1, context);
  const nextName = mention.hasNoun && !mention.trade && describeName(words, mention.end, context);
  if (nextName?.isCertain && isSeparator(words[nextName.end] ?? ',')) return nextName;
  const qualifierIndex = mention.start + 1;
  const isNamed = qualifierIndex < mention.end - 1 && startsWithCapital(words[qualifierIndex]);
  return isNamed ? describeName(words.slice(0, mention.end - 1), qualifierIndex, context) : null;
}

export function listNames(words, { start, end }, context) {
  const names = [];
  for (let index = start; index < end; index += 1) {
    const name = describeName(words.slice(0, end), index, context);
    if (!name) continue;
    const isPlace = endsWithCue(
      words.slice(start, index).join(' '),
      `(?:${context.vocabulary.placePreposition})$`,
    );
    if (!isPlace && !name.isThing) names.push(name);
    index = name.end - 1;
  }
  return names;
}

/** "Voltec, the electricians". */
function isExplainedByTrade(words, name, nextName, { definiteArticle, trade }) {
  const text = words.slice(name.end, nextName.end).join(' ');
  return (
    startsWithCapital(words[name.start]) &&
    equalsCue(text.replace(/^, /, ''), `(?:${definiteArticle}) (?:${trade.join('|')})`)
  );
}

/** "The drainage" is the work, where "the drainage gang" and "the roofers" are people. */
function isWorkName(words, { start, end }, { definiteArticle, trade, groupSuffix, person }) {
  return (
    end - start === 1 &&
    !startsWithCapital(words[start]) &&
    equalsCue(words[start - 1], definiteArticle) &&
    !equalsCue(words[start], [...trade, '~ers']) &&
    !equalsCue(words[end], [groupSuffix, person])
  );
}

/** Finds the firm in "Voltec were on the roof with 4 men", among the words from `start`. */
export function findFirmBefore(words, start, mention, context) {
  const { vocabulary } = context;
  const isVerbAt = (index) => equalsCue(words[index], vocabulary.presenceVerb);
  const listWordsBetween = (name) => words.slice(name.end, mention.start);
  const isAdjacent = (name) =>
    !listWordsBetween(name).some((word) => isContentWord(word, vocabulary));
  // "voltec 4 men hale 6 men"
  const opensEntry = (name) =>
    mention.hasNoun && !mention.trade && name.start === start && !name.name.endsWith('ing');
  const isListed = (name) =>
    (startsWithCapital(words[name.start]) || opensEntry(name)) &&
    (mention.hasNoun || !equalsCue(words[name.start - 1], vocabulary.definiteArticle)) &&
    (!listWordsBetween(name).some((word) => /\p{L}/u.test(word)) ||
      endsWithCue(listWordsBetween(name).join(' '), vocabulary.groupPrefix));
  // Where recognition writes capitals, a word without one is no name.
  const hasCapitals = words.slice(start + 1, mention.start).some(startsWithCapital);
  const isSubject = (name) =>
    startsWithCapital(words[name.start])
      ? isVerbAt(name.end) || isVerbAt(mention.start - 1)
      : !hasCapitals &&
        !isWorkName(words, name, vocabulary) &&
        isAdjacent(name) &&
        startsWithCue(listWordsBetween(name).join(' '), [
          vocabulary.presenceVerb,
          vocabulary.workforceTopic,
        ]);

  const allNames = listNames(words, { start, end: mention.start }, context);
  const names = allNames.filter(
    (name) => mention.hasNoun || isAdjacent(name) || isVerbAt(mention.start - 1),
  );
  const isNamed = (name) => name.isCertain || isSubject(name) || isListed(name);
  const firm =
    names.findLast((name) => isAdjacent(name) && isNamed(name)) ??
    names.findLast((name) => name.isCertain && !isWorkName(words, name, vocabulary)) ??
    names.find(isSubject);
  const previousName = allNames[allNames.indexOf(firm) - 1];
  return previousName && isExplainedByTrade(words, previousName, firm, vocabulary)
    ? { ...previousName, isCertain: true }
    : firm;
}
