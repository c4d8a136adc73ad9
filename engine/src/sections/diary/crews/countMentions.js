import { containsCue, endsWithCue, equalsCue, listCueMatches } from '../../text/cues.js';
import { splitWords } from '../../text/words.js';
import { hasKind, joinTexts, listWordsAfter, listWordsBefore } from '../words/spans.js';
import { isInNameFirstList } from './listOrder.js';

const COUNT = /^[1-9]\d{0,2}$/;
const MAX_NOUN_WORDS = 3;

/** Reads the people that the number at `index` counts: "men", "steel fixers", "Corran operatives". */
function readCountedPeople(words, index, names, vocabulary) {
  const name = names.find(({ start }) => start === index + 1);
  if (name && hasKind(words[index], 'number') && isInNameFirstList(words, index, names, vocabulary))
    return null;
  if (name?.kinds.at(-1) === 'trade') {
    // In "they did 22 surveyor is due", the noun does not agree with the number.
    const disagrees =
      Number(words[index].text) > 1 && equalsCue(words[name.end - 1].norm, vocabulary.singularForm);
    return disagrees ? null : { countedName: name, end: name.end };
  }
  const nounIndex = name?.end ?? index + 1;
  const nounText = joinTexts(listWordsAfter(words, nounIndex - 1, MAX_NOUN_WORDS));
  const [match] = listCueMatches(nounText, `^(?:${vocabulary.person})`);
  if (match) return { countedName: name, end: nounIndex + splitWords(match[0]).length };
  return name?.kinds.at(-1) === 'own' ? { countedName: name, end: name.end } : null;
}

/** Lists the numbers that may count people, as `{ start, end, count, countedName, hasPersonNoun }`. */
export function listCountMentions(words, names, vocabulary) {
  return words.flatMap((word, start) => {
    const isArticle = equalsCue(word.norm, vocabulary.singleArticle);
    if (!isArticle && !COUNT.test(word.norm)) return [];
    const people = readCountedPeople(words, start, names, vocabulary);
    if (isArticle && !people) return [];
    const textBefore = joinTexts(listWordsBefore(words, start, MAX_NOUN_WORDS));
    return {
      start,
      end: start + 1,
      count: isArticle ? 1 : Number(word.norm),
      precedesName: names.some((name) => name.start === start + 1),
      hasPersonNoun: Boolean(people) || endsWithCue(textBefore, vocabulary.groupPrefix),
      ...people,
    };
  });
}

/** Lists the mentions that add to the first of `mentions`: "2 fitters, 1 mate and an apprentice". */
export function listAdditions([mention, ...laterMentions], words, vocabulary) {
  const [next] = laterMentions;
  if (!mention.hasPersonNoun || !next?.hasPersonNoun) return [];
  const isLink = (word) => hasKind(word, 'separator') || equalsCue(word.norm, vocabulary.addition);
  const hasSupportingRole = [mention, next].some(({ countedName }) =>
    equalsCue(countedName?.text, vocabulary.supportingRole),
  );
  const hasOwnFirm = containsCue(words[next.end].norm, vocabulary.origin);
  const isSum = !next.countedName && !equalsCue(words[next.start - 1].norm, vocabulary.addition);
  const isAddition =
    !isSum &&
    words.slice(mention.end, next.start).every(isLink) &&
    hasSupportingRole &&
    !hasOwnFirm;
  return isAddition ? [next, ...listAdditions(laterMentions, words, vocabulary)] : [];
}
