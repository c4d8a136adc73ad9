import { equalsCue } from '../text/cues.js';
import { listCrewNames } from './crewNames.js';
import { hasUncertainSource, MIN_PROBABILITY, selectWords } from './tagger/selectWords.js';

const COUNT_TAGS = ['countAfterCrew', 'countBeforeCrew', 'sharedCount', 'addedCount'];
const WHOLE_NUMBER = /^[1-9]\d{0,2}$/;
const MAX_WORD_DISTANCE = 40;
const NAMING_WORD_COUNT = 2;
// The tagger divides its probability between the counts of "3 in the morning, and 5 later".
const MIN_ALTERNATIVE_PROBABILITY = 0.25;

const isNear = (first, second) => Math.abs(first.index - second.index) <= MAX_WORD_DISTANCE;

/** Reads digits, a word such as "alone" or "pair", or the number that opens "foursome". */
function readCount({ norm }, { language, vocabulary }) {
  if (WHOLE_NUMBER.test(norm)) return Number(norm);
  const listedIndex = vocabulary.countWords.findIndex((cue) => equalsCue(norm, cue));
  if (listedIndex >= 0) return listedIndex + 1;
  const numbers = [...language.lexicon.maps.number];
  return Number(numbers.findLast(([numberWord]) => norm.startsWith(numberWord))?.[1]);
}

/** A count's tag says on which side its name is. */
function selectNames(word, names) {
  const nearNames = names.filter((name) => isNear(name, word));
  if (word.tag === 'countBeforeCrew')
    return nearNames.filter(({ index }) => index > word.index).slice(0, 1);
  return nearNames
    .filter(({ index }) => index < word.index)
    .slice(word.tag === 'sharedCount' ? -2 : -1);
}

/** Whether `word` is a second candidate for the name of an uncertain `crewCount`. */
function isAlternativeCount(word, crewCount, names) {
  return (
    word.tag === 'countAfterCrew' &&
    word.sentence === crewCount?.words[0].sentence &&
    selectNames(word, names).includes(crewCount.name) &&
    hasUncertainSource(crewCount.words)
  );
}

/** Further people join the last crew, unless they are named: "2 more roofers". */
function findIncreasedCount(word, crewCounts, { words }) {
  const nextNorms = words
    .slice(word.index + 1, word.index + 1 + NAMING_WORD_COUNT)
    .map(({ norm }) => norm);
  const named = crewCounts.findLast(({ name }) => nextNorms.includes(name.text.toLowerCase()));
  const last = crewCounts.at(-1);
  return named ?? (last && isNear(last.words.at(-1), word) ? last : undefined);
}

/** Lists each spoken count of a crew as `{ name, count, words }`. `words` are the figures summed in `count`. */
export function listCrewCounts(context) {
  const names = listCrewNames(context);
  const crewCounts = [];
  for (const word of selectWords(context.words, COUNT_TAGS, MIN_ALTERNATIVE_PROBABILITY)) {
    const count = readCount(word, context);
    const isLikely =
      word.probability >= MIN_PROBABILITY || isAlternativeCount(word, crewCounts.at(-1), names);
    if (!count || !isLikely) continue;
    if (word.tag !== 'addedCount') {
      crewCounts.push(...selectNames(word, names).map((name) => ({ name, count, words: [word] })));
      continue;
    }
    const crewCount = findIncreasedCount(word, crewCounts, context);
    if (crewCount)
      Object.assign(crewCount, {
        count: crewCount.count + count,
        words: [...crewCount.words, word],
      });
  }
  return crewCounts;
}
