import { containsCue, endsWithCue, equalsCue } from '../../text/cues.js';
import { hasKind, joinTexts, listWordsBefore } from '../words/spans.js';

const MAX_NAMES_BEFORE = 3;
const MAX_LINK_WORDS = 14;
const MAX_PREPOSITION_WORDS = 3;
const LINK_KINDS = ['separator', 'common', 'group', 'person', 'masked', 'trade'];

const isFirm = ({ kinds }) => kinds.includes('name') || kinds.includes('own');

/** Finds the name in "4 men from Voltec" and "4 Mann Elektro". */
function linkNameAfter(mention, { words, names }, { firmPreposition, firmPrefix }) {
  const name = names.find(({ start }) => start >= mention.end);
  if (!name) return undefined;
  const linkWords = words.slice(mention.end, name.start);
  const isApposition =
    linkWords.length === 0 &&
    mention.hasPersonNoun &&
    hasKind(words[name.end], 'separator', 'stop');
  const hasConstruction = equalsCue(joinTexts(linkWords), firmPreposition);
  return hasConstruction || isApposition || equalsCue(joinTexts(linkWords), firmPrefix)
    ? { name, position: 'after', linkWords, isAdjacent: true, hasConstruction }
    : undefined;
}

/** "On the drainage" and "finished the roofing" name work, and "# fitters" are another day's. */
function canOwnCount(name, words, { placePreposition, definiteArticle }) {
  const wordsBefore = listWordsBefore(words, name.start, MAX_PREPOSITION_WORDS, ['separator']);
  const governor = wordsBefore.findLast(({ norm }) => !equalsCue(norm, definiteArticle));
  const isObject =
    hasKind(governor, 'measure') ||
    (hasKind(governor, 'verb', 'other') &&
      (governor.isCased || equalsCue(words[name.start - 2]?.norm, definiteArticle)));
  const namesPeople =
    isFirm(name) || name.kinds.at(-1) !== 'firm' || hasKind(words[name.end], 'group', 'person');
  const isWork =
    !namesPeople && (isObject || endsWithCue(joinTexts(wordsBefore), placePreposition));
  return !isWork && !hasKind(words[name.start - 1], 'masked');
}

/** In "Voltec did the roof. They had 4", only the pronoun carries the name into a new sentence. */
function hasStaffingVerb(mention, linkWords, { staffingVerb, firmPronoun }) {
  const linkText = joinTexts(linkWords);
  const isNewSentence = linkWords.some((word) => hasKind(word, 'stop'));
  return (
    endsWithCue(linkText, staffingVerb) &&
    (!isNewSentence || mention.hasPersonNoun || containsCue(linkText, firmPronoun))
  );
}

/** Finds the names in "Voltec had 4" and "Voltec were on the roof with 4 men". */
function linkNamesBefore(mention, diary, vocabulary) {
  const { words, names, mentions } = diary;
  const takenNames = mentions
    .filter(({ start }) => start < mention.start)
    .slice(-MAX_NAMES_BEFORE)
    .flatMap((earlier) => [earlier.countedName, linkNameAfter(earlier, diary, vocabulary)?.name]);
  // Without punctuation, a name may only seem taken: "until 5 the roofers had 4", "week 3 tilers 6".
  const isAvailable = ({ name, linkWords }) =>
    (linkWords.length > 0 || !mention.countedName || !takenNames.includes(name)) &&
    (!takenNames.includes(name) ||
      !linkWords.some(
        (word) => hasKind(word, 'separator', 'stop') || equalsCue(word.norm, vocabulary.addition),
      ));
  return names
    .filter(({ end }) => end <= mention.start && mention.start - end <= MAX_LINK_WORDS)
    .filter((name) => canOwnCount(name, words, vocabulary))
    .slice(-MAX_NAMES_BEFORE)
    .map((name) => {
      const linkWords = words.slice(name.end, mention.start);
      return {
        name,
        position: 'before',
        linkWords,
        isAdjacent:
          linkWords.every((word) => hasKind(word, ...LINK_KINDS)) &&
          !equalsCue(linkWords.at(-1)?.norm, vocabulary.addition),
        hasConstruction: hasStaffingVerb(mention, linkWords, vocabulary),
      };
    })
    .filter(isAvailable);
}

/**
 * Lists the names that `mention` may belong to, as `{ name, position, linkWords, isAdjacent,
 * hasConstruction }`. A construction is a phrase that gives a crew's size: "had 4", "4 from".
 */
export function linkNames(mention, diary, vocabulary) {
  const { countedName } = mention;
  const isRole = equalsCue(countedName?.text, [vocabulary.genericRole, vocabulary.supportingRole]);
  const links = [
    ...linkNamesBefore(mention, diary, vocabulary),
    linkNameAfter(mention, diary, vocabulary),
  ]
    .filter(Boolean)
    .filter(({ name }) => !countedName || isRole || !name.kinds.includes('trade') || isFirm(name));
  // In "Voltec had 2 fitters", the firm names the crew better than the role does.
  const hasOwner =
    isRole &&
    links.some(
      ({ name, isAdjacent, hasConstruction }) => isFirm(name) && isAdjacent && hasConstruction,
    );
  if (!countedName || hasOwner) return links;
  return [...links, { name: countedName, position: 'counted', linkWords: [], isAdjacent: true }];
}
