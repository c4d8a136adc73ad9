import { equalsCue } from '../../text/cues.js';
import { hasKind } from '../words/spans.js';

// The maximum distance to another entry of a list of crews.
const LIST_WORD_COUNT = 18;
const ENTRY_WORD_COUNT = 7;
const MAX_SURNAME_LENGTH = 10;
const CREW_KINDS = ['trade', 'person', 'group', 'firm', 'own'];

/** "Roofers", "Hale Roofing", "Firma Roth" and "the kerb gang" need no context, unlike "Hale". */
export function isUnambiguousCrew({ name: { kinds, start, end } }, words, { firmPrefix }) {
  const namesPeople =
    kinds.includes('trade') || kinds.includes('own') || hasKind(words[end], 'group', 'person');
  const isFirmName = kinds.includes('firm') && kinds.length > 1;
  return namesPeople || isFirmName || equalsCue(words[start - 1]?.norm, firmPrefix);
}

/** Whether the nearest heading or entry is the workforce's, and not one of plant or deliveries. */
export function isAmongCrews({ mention, name }, words, { workforceTopic, inventoryTopic }) {
  const [start, end] = [Math.min(name.start, mention.start), Math.max(name.end, mention.end)];
  const isCrewWord = (word) =>
    hasKind(word, ...CREW_KINDS) || equalsCue(word?.norm, workforceTopic);
  const isTopicWord = (word) => isCrewWord(word) || equalsCue(word.norm, inventoryTopic);
  return isCrewWord(
    words.slice(Math.max(0, start - LIST_WORD_COUNT), start).findLast(isTopicWord) ??
      words.slice(end, end + LIST_WORD_COUNT).find(isTopicWord),
  );
}

/** Whether another name with a number follows `mention`. */
function precedesEntry(mention, words, isWord) {
  const nextWords = words.slice(mention.end, mention.end + ENTRY_WORD_COUNT).filter(isWord);
  return (
    hasKind(nextWords[0], 'trade', 'firm', 'name', 'own') &&
    nextWords.some((word) => hasKind(word, 'number'))
  );
}

/**
 * "Hale 4" is the weakest evidence, since any unknown noun looks like "Hale". It has to be a whole
 * entry, unlike "Gondolas, 24, were assembled", beside a heading or an entry of the same form.
 */
export function isListEntry({ name, mention, linkWords }, words, vocabulary) {
  const { addition, today, workforceTopic, listLink } = vocabulary;
  const isWord = (word) =>
    !hasKind(word, 'separator', 'stop') && !equalsCue(word.norm, [addition, today]);
  const isFirm = name.kinds.includes('firm');
  const isCompound = !isFirm && words[name.start].norm.length > MAX_SURNAME_LENGTH;
  if (isCompound || linkWords.some((word) => isWord(word) && !equalsCue(word.norm, listLink))) {
    return false;
  }

  const opensSentence = hasKind(words[name.start - 1], 'stop');
  const previous = words.slice(0, name.start).findLast(isWord);
  const followsEntry = hasKind(previous, 'number') || equalsCue(previous?.norm, workforceTopic);
  const followsCrew =
    hasKind(previous, 'person', 'trade') || hasKind(words[name.start - 1], 'separator');
  if (mention.isAtWork || precedesEntry(mention, words, isWord)) {
    return isFirm || followsEntry || followsCrew || opensSentence;
  }
  const next = words.slice(mention.end).find((word) => !hasKind(word, 'separator'));
  const isWholeEntry = hasKind(next, 'stop', 'number') || equalsCue(next.norm, addition);
  return isWholeEntry && (isFirm || followsEntry || (followsCrew && !opensSentence));
}
