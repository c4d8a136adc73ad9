import { containsCue, endsWithCue, equalsCue, startsWithCue } from '../../text/cues.js';
import { hasKind, joinTexts, listWordsAfter, listWordsBefore } from '../words/spans.js';

const MAX_COUNT_WITH_NOUN = 300;
const MAX_BARE_COUNT = 80;
const CLAUSE_WORD_COUNT = 8;
const CLAUSE_BOUNDARIES = ['separator', 'number', 'trade'];
// How far the other entries of a list of crews may be.
const LIST_WORD_COUNT = 18;

/** Whether the crew is said to be at work: "4 on the roof", "1 welder all day". */
function isAtWork({ mention }, words, { activity }) {
  return startsWithCue(
    joinTexts(listWordsAfter(words, mention.end - 1, CLAUSE_WORD_COUNT)),
    activity,
  );
}

/** Visitors, absentees and the men whom a firm should send are people too, but no workforce. */
function isAttendance(reading, words, vocabulary) {
  const { mention, position } = reading;
  const clause = joinTexts([
    ...listWordsBefore(words, mention.start, CLAUSE_WORD_COUNT, CLAUSE_BOUNDARIES),
    ...words.slice(mention.start, mention.end),
    ...listWordsAfter(words, mention.end - 1, CLAUSE_WORD_COUNT, CLAUSE_BOUNDARIES),
  ]);
  if (containsCue(clause, vocabulary.notAttendance)) return false;
  // One person is a crew only if listed or at work, unlike in "a driver hit the gate".
  const isOnePerson = mention.count === 1 && position === 'counted';
  const endsList =
    equalsCue(words[mention.start - 1]?.norm, vocabulary.addition) &&
    hasKind(words[mention.start - 2], 'trade', 'person', 'number');
  const isListed = endsList || hasKind(words[mention.end], 'stop', 'separator', 'number');
  return !isOnePerson || isListed || isAtWork(reading, words, vocabulary);
}

/** In "at 8 scaffolders arrived" and "plot 7 roofers", the number belongs to the word before it. */
function endsOtherPhrase({ mention }, words, { timePrefix, until, identifierPrefix }) {
  return endsWithCue(
    joinTexts(listWordsBefore(words, mention.start, CLAUSE_WORD_COUNT, ['separator'])),
    [timePrefix, until, identifierPrefix],
  );
}

/** In "Hale had 2 deliveries" and "Hale had 4 fitted", the number counts things. */
function countsSomethingElse({ mention }, words, { adverb, activity, notCountSuffix }) {
  const next = words[mention.end];
  const isObject =
    hasKind(next, 'other', 'place', 'verb') &&
    !mention.precedesName &&
    !equalsCue(next.norm, [adverb, activity]);
  return (
    isObject || hasKind(next, 'measure', 'degree', 'month') || equalsCue(next.norm, notCountSuffix)
  );
}

/** "Plot 18" and "tills 3 and 4 are wired" identify things. */
function isIdentifier({ mention, hasConstruction }, words, { addition, origin }) {
  const [link, number, next] = words.slice(mention.end);
  const isNextCrew =
    hasKind(next, 'trade', 'person', 'own', 'name', 'firm') ||
    equalsCue(next?.norm, origin) ||
    hasKind(words[mention.end + 3], 'trade');
  const opensPair =
    equalsCue(link.norm, addition) &&
    hasKind(number, 'number') &&
    !isNextCrew &&
    (!hasConstruction || Number(number.text) === mention.count + 1);
  return opensPair || hasKind(words[mention.start - 1], 'place');
}

/** "Roofers", "Hale Roofing", "Firma Roth" and "the kerb gang" need no context, unlike "Hale". */
function isUnmistakableCrew({ name: { kinds, start, end } }, words, { firmPrefix }) {
  return (
    kinds.includes('trade') ||
    kinds.includes('own') ||
    (kinds.includes('firm') && kinds.length > 1) ||
    equalsCue(words[start - 1]?.norm, firmPrefix) ||
    hasKind(words[end], 'group', 'person')
  );
}

/** Whether the nearest heading or entry is the workforce's, and not one of plant or deliveries. */
function isAmongCrews({ mention, name }, words, { workforceTopic, inventoryTopic }) {
  const [start, end] = [Math.min(name.start, mention.start), Math.max(name.end, mention.end)];
  const isCrewWord = (word) =>
    hasKind(word, 'trade', 'person', 'group', 'firm', 'own') ||
    equalsCue(word.norm, workforceTopic);
  const isTopicWord = (word) => isCrewWord(word) || equalsCue(word.norm, inventoryTopic);
  const topicWord =
    words.slice(Math.max(0, start - LIST_WORD_COUNT), start).findLast(isTopicWord) ??
    words.slice(end, end + LIST_WORD_COUNT).find(isTopicWord);
  return Boolean(topicWord) && isCrewWord(topicWord);
}

/** "Roofers, 4" and "roofers today only 4", unlike "the roofers have finished 4". */
function hasListLink({ isAdjacent, linkWords }, words, { listLink }) {
  const lastWord = linkWords.at(-1);
  return isAdjacent && (!hasKind(lastWord, 'common') || equalsCue(lastWord.norm, listLink));
}

/** "Hale 4" is an entry next to a heading or another entry, unlike "tested. Theatre 4 is done". */
function isListEntry(reading, words, vocabulary) {
  const { name, mention } = reading;
  const isWord = (word) =>
    !hasKind(word, 'separator', 'stop') &&
    !equalsCue(word.norm, [vocabulary.addition, vocabulary.today]);
  const previous = words.slice(0, name.start).findLast(isWord);
  const next = words.slice(mention.end).find(isWord);
  const followsEntry =
    hasKind(previous, 'number', 'person', 'trade') ||
    equalsCue(previous?.norm, vocabulary.workforceTopic);
  const opensPhrase = hasKind(words[name.start - 1], 'separator', 'stop');
  if (hasKind(next, 'trade', 'firm', 'name') || isAtWork(reading, words, vocabulary))
    return followsEntry || opensPhrase || name.kinds.includes('firm');
  const isPredicated = next?.sentence === words[mention.start].sentence && hasKind(next, 'verb');
  const isOwnEntry = followsEntry || (opensPhrase && name.kinds.includes('firm'));
  return isOwnEntry && !isWord(words[mention.end]) && !isPredicated;
}

/** Names what proves that the number of `reading` counts its name's people at work, or returns null. */
export function findCountProof(reading, words, vocabulary) {
  const { mention, hasConstruction, isAdjacent } = reading;
  const passes = (test) => test(reading, words, vocabulary);
  if (mention.count > MAX_COUNT_WITH_NOUN || passes(endsOtherPhrase) || !passes(isAttendance))
    return null;
  const isCrew =
    passes(isUnmistakableCrew) || ((isAdjacent || hasConstruction) && passes(isAmongCrews));
  // "3 of them" may be things.
  if (equalsCue(words[mention.end - 1].norm, vocabulary.objectPronoun))
    return passes(isUnmistakableCrew) || hasConstruction ? 'noun' : null;
  if (mention.hasPersonNoun)
    return isCrew || hasConstruction || (isAdjacent && reading.name.kinds.includes('firm'))
      ? 'noun'
      : null;
  if (mention.count > MAX_BARE_COUNT || passes(countsSomethingElse) || passes(isIdentifier))
    return null;
  if (hasConstruction && (isCrew || passes(isAtWork))) return 'construction';
  return passes(hasListLink) && isCrew && (passes(isUnmistakableCrew) || passes(isListEntry))
    ? 'list'
    : null;
}
