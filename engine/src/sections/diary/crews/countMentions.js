import { endsWithCue, equalsCue, listCueMatches, startsWithCue } from '../../text/cues.js';
import { splitWords } from '../../text/words.js';
import { getTextAfter, getTextBefore, hasKind } from '../words/spans.js';
import { isInNameFirstList } from './listOrder.js';

const COUNT_UP_TO_299 = /^(?:[1-9]\d?|[12]\d\d)$/;

/** Reads the people that the number at `index` counts: "men", "steel fixers", "Corran operatives". */
function readCountedPeople(words, index, name, { person, singularForm }) {
  if (name?.kinds.at(-1) === 'trade') {
    // In "they did 22 surveyor is due", the noun does not agree with the number.
    const isSingular = equalsCue(words[name.end - 1].norm, singularForm);
    return isSingular && Number(words[index].text) > 1
      ? null
      : { countedName: name, end: name.end };
  }
  const nounIndex = name?.end ?? index + 1;
  const [match] = listCueMatches(getTextAfter(words, nounIndex - 1), `^(?:${person})`);
  if (match) return { countedName: name, end: nounIndex + splitWords(match[0]).length };
  return name?.kinds.at(-1) === 'own' ? { countedName: name, end: name.end } : null;
}

/**
 * Lists the numbers that may count people, as `{ start, end, count, countedName, precedesName,
 * hasPersonNoun, isIncrement, isAtWork }`. `isIncrement` is true for "another 2", and `isAtWork` for
 * "4 on the roof" and "1 welder all day".
 */
export function listCountMentions(words, names, vocabulary) {
  const { singleArticle, timePrefix, until, identifierPrefix, groupPrefix, activity } = vocabulary;
  return words.flatMap(({ norm }, start) => {
    const isArticle = equalsCue(norm, singleArticle);
    if (!isArticle && !COUNT_UP_TO_299.test(norm)) return [];
    // In "at 8 scaffolders arrived" and "plot 7 roofers", the number belongs to the word before it.
    if (endsWithCue(getTextBefore(words, start), [timePrefix, until, identifierPrefix])) return [];

    const nextName = names.find((name) => name.start === start + 1);
    const endsEntry = nextName && !isArticle && isInNameFirstList(words, start, names, vocabulary);
    const people = endsEntry ? null : readCountedPeople(words, start, nextName, vocabulary);
    if (isArticle && !people) return [];
    const { countedName, end = start + 1 } = people ?? {};
    return {
      start,
      end,
      count: isArticle ? 1 : Number(norm),
      countedName,
      precedesName: Boolean(nextName),
      hasPersonNoun: Boolean(people) || endsWithCue(getTextBefore(words, start), groupPrefix),
      isIncrement: endsWithCue(getTextBefore(words, start), vocabulary.incrementPrefix),
      isAtWork: startsWithCue(getTextAfter(words, end - 1, []), activity),
    };
  });
}

/** Lists the mentions that add to the first of `mentions`: "2 fitters, 1 mate and an apprentice". */
export function listAdditions([mention, next, ...laterMentions], words, vocabulary) {
  const { addition, supportingRole, origin } = vocabulary;
  if (!mention.hasPersonNoun || !next?.hasPersonNoun || equalsCue(words[next.end].norm, origin)) {
    return [];
  }
  // After a comma, "6 men" is the sum and no part.
  const isLink = (word) =>
    equalsCue(word.norm, addition) || (next.countedName && hasKind(word, 'separator'));
  const hasSupportingRole = [mention, next].some(({ countedName }) =>
    equalsCue(countedName?.text, supportingRole),
  );
  const isAddition = hasSupportingRole && words.slice(mention.end, next.start).every(isLink);
  return isAddition ? [next, ...listAdditions([next, ...laterMentions], words, vocabulary)] : [];
}
