import { containsCue, endsWithCue, equalsCue } from '../../text/cues.js';
import { getSurroundingText, getTextBefore, hasKind, joinTexts } from '../words/spans.js';

const MAX_NAMES_BEFORE = 3;
const MAX_LINK_WORDS = 14;
const PRONOUN_WORD_COUNT = 4;
const LINK_KINDS = ['separator', 'common', 'group', 'person', 'masked', 'trade'];

const isFirm = ({ kinds }) => kinds.includes('name') || kinds.includes('own');

/** Finds the name in "4 men from Voltec" and "4 Mann Elektro". */
function linkNameAfter(mention, { words, names }, { firmPreposition }) {
  const name = names.find(({ start }) => start >= mention.end);
  if (!name) return [];
  const linkWords = words.slice(mention.end, name.start);
  const isLabel =
    linkWords.length === 0 &&
    mention.hasPersonNoun &&
    hasKind(words[name.end], 'separator', 'stop');
  const hasConstruction = equalsCue(joinTexts(linkWords), firmPreposition);
  return hasConstruction || isLabel
    ? [{ name, position: 'after', linkWords, isAdjacent: true, hasConstruction }]
    : [];
}

/** "On the drainage" and "finished the roofing" name the work, and not its crew. */
function namesWork(name, words, { placePreposition, definiteArticle }) {
  if (isFirm(name) || name.kinds.at(-1) !== 'firm' || hasKind(words[name.end], 'group', 'person')) {
    return false;
  }
  const hasArticle = equalsCue(words[name.start - 1]?.norm, definiteArticle);
  const governor = words[name.start - (hasArticle ? 2 : 1)];
  // Without punctuation, the word before is the name's own only after an article: "the stone cleaning".
  const isGoverned = governor?.isCased || equalsCue(words[name.start - 2]?.norm, definiteArticle);
  const isObject =
    hasKind(governor, 'measure') || (isGoverned && hasKind(governor, 'verb', 'other'));
  return isObject || endsWithCue(getTextBefore(words, name.start), placePreposition);
}

/** The trade only describes a firm in "Voltec, the electricians, 4" and "Voltec had # fitters". */
function describesFirm({ start, end }, words, { definiteArticle }) {
  const [firm, separator, previous] = [words[start - 3], words[start - 2], words[start - 1]];
  const isEnclosed = hasKind(separator, 'separator') && hasKind(words[end], 'separator');
  return (
    hasKind(previous, 'masked') ||
    (isEnclosed && hasKind(firm, 'name') && equalsCue(previous.norm, definiteArticle))
  );
}

function describeLinkBefore(name, mention, words, vocabulary) {
  const linkWords = words.slice(name.end, mention.start);
  const linkText = joinTexts(linkWords);
  const lastWord = linkWords.at(-1);
  const isAdjacent =
    linkWords.every((word) => hasKind(word, ...LINK_KINDS)) &&
    !equalsCue(lastWord?.norm, vocabulary.addition);
  // In "Voltec did the roof. They had 4", the pronoun keeps the subject. "But we had 4" changes it.
  const opensStatement =
    linkWords.some((word) => hasKind(word, 'stop')) ||
    (!isAdjacent && containsCue(linkText, vocabulary.speakerPronoun));
  const keepsSubject =
    !opensStatement || mention.hasPersonNoun || containsCue(linkText, vocabulary.firmPronoun);
  return {
    name,
    position: 'before',
    linkWords,
    isAdjacent,
    hasConstruction: keepsSubject && endsWithCue(linkText, vocabulary.staffingVerb),
    hasListLink:
      isAdjacent && (!hasKind(lastWord, 'common') || equalsCue(lastWord.norm, vocabulary.listLink)),
  };
}

/** A pronoun, as in "There were 5 of them", refers to the subject of the whole sentence before. */
function isInLinkRange(name, mention, words, { firmPronoun }) {
  if (mention.start - name.end <= MAX_LINK_WORDS) return true;
  const { sentence } = words[mention.start];
  const isSubject =
    hasKind(words[name.start - 1], 'stop') || hasKind(words[name.start - 2], 'stop');
  return (
    isSubject &&
    mention.hasPersonNoun &&
    words[name.start].sentence.index === sentence.index - 1 &&
    containsCue(getSurroundingText(words, mention.start, PRONOUN_WORD_COUNT), firmPronoun)
  );
}

/** Finds the names in "Voltec had 4" and "Voltec were on the roof with 4 men". */
function linkNamesBefore(mention, diary, vocabulary) {
  const { words, names, mentions } = diary;
  const linkedNames = mentions
    .filter(({ start }) => start < mention.start)
    .slice(-MAX_NAMES_BEFORE)
    .flatMap((earlier) => [
      earlier.countedName,
      linkNameAfter(earlier, diary, vocabulary)[0]?.name,
    ]);
  // Without punctuation, a name may only seem linked: "week 3 tilers 6", "they did 9 tilers had 6".
  const endsEntry = (word) =>
    hasKind(word, 'separator', 'stop') || equalsCue(word.norm, vocabulary.addition);
  const isAlreadyLinked = ({ name, linkWords }) =>
    linkedNames.includes(name) &&
    (linkWords.length > 0 ? linkWords.some(endsEntry) : mention.countedName);
  const hasOwnCount = ({ linkWords }) =>
    hasKind(
      linkWords.find((word) => !hasKind(word, 'separator')),
      'number',
    );
  return names
    .filter((name) => name.end <= mention.start && isInLinkRange(name, mention, words, vocabulary))
    .filter(
      (name) => !namesWork(name, words, vocabulary) && !describesFirm(name, words, vocabulary),
    )
    .slice(-MAX_NAMES_BEFORE)
    .map((name) => describeLinkBefore(name, mention, words, vocabulary))
    .filter((link) => !isAlreadyLinked(link) && (link.hasConstruction || !hasOwnCount(link)));
}

/** Without capitals, only a construction or a firm's word tells "hale 9 roofers" from "thunder 9 roofers". */
function mayBeFirmOfTrade({ name, hasConstruction }, words) {
  const isMarked = hasConstruction || words[name.start].isCased || name.kinds.includes('firm');
  return isMarked && (isFirm(name) || !name.kinds.includes('trade'));
}

/**
 * Lists the names that `mention` may belong to, with their `position` and `linkWords`. A
 * construction gives a crew's size ("had 4", "4 from"), and a list link only joins ("today 4").
 */
export function linkNames(mention, diary, vocabulary) {
  const { countedName } = mention;
  const links = [
    ...linkNamesBefore(mention, diary, vocabulary),
    ...linkNameAfter(mention, diary, vocabulary),
  ];
  if (!countedName) return links;
  const countedLink = { name: countedName, position: 'counted', linkWords: [], isAdjacent: true };
  if (!equalsCue(countedName.text, [vocabulary.genericRole, vocabulary.supportingRole])) {
    return [...links.filter((link) => mayBeFirmOfTrade(link, diary.words)), countedLink];
  }
  // In "Voltec had 2 fitters", the firm names the crew better than the role does.
  const hasFirm = links.some(
    (link) => isFirm(link.name) && link.isAdjacent && link.hasConstruction,
  );
  return hasFirm ? links : [...links, countedLink];
}
