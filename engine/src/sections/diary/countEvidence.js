import { containsCue, endsWithCue, equalsCue, startsWithCue } from '../text/cues.js';
import { hasFigure, isContentWord, isSeparator, startsWithCapital } from '../text/words.js';

// The less a phrase says about people, the smaller the crew that it may stand for.
const MAX_COUNT_WITH_NOUN = 300;
const MAX_COUNT_OF_CERTAIN_FIRM = 80;
const MAX_COUNT_OF_UNCERTAIN_NAME = 35;

function hasPlausibleSize({ count, hasNoun, firm }) {
  if (firm && !firm.isCertain) return count <= MAX_COUNT_OF_UNCERTAIN_NAME;
  return count <= (hasNoun ? MAX_COUNT_WITH_NOUN : MAX_COUNT_OF_CERTAIN_FIRM);
}

/** Recognition without capitals has no punctuation either, so its clauses have no visible start. */
const isUnpunctuated = ({ tokens }) => /^\p{Ll}/u.test(tokens[0].text);

/** In "Plot 7 bricklayers" and "bought 4 cleaners", the number belongs to the word before it. */
function continuesOtherPhrase({ words, start, firm, followsEntry, sentence }, vocabulary) {
  if (firm?.start < start || followsEntry || isUnpunctuated(sentence)) return false;
  const { adverb, countPrefix, workforceTopic } = vocabulary;
  return (
    isContentWord(words[start - 1], vocabulary) &&
    !equalsCue(words[start - 1], [adverb, countPrefix, workforceTopic])
  );
}

/** "Plant, 3 mast climbers" lists things. */
function isInventoryEntry({ sentence, textBefore }, { inventoryTopic, workforceTopic }) {
  return startsWithCue(sentence.text, inventoryTopic) && !containsCue(textBefore, workforceTopic);
}

/** A proper name has a capital and no article, and names nothing on a site, unlike "Skips, 2". */
function hasProperName({ words, firm, start, hasNoun, trade, sentence }, vocabulary) {
  const isSiteObject = sentence.tokens.some(
    ({ text, isSiteNoun }) => isSiteNoun && text.toLowerCase() === firm.name.toLowerCase(),
  );
  const needsName = hasNoun && (!trade || equalsCue(trade, vocabulary.genericRole));
  if (isSiteObject && !needsName && !/[iu]ng$/.test(firm.name)) return false;
  if (isUnpunctuated(sentence)) return true;
  const { definiteArticle, newClause, countPrefix, firmPreposition, workforceTopic } = vocabulary;
  const previousWord = words[firm.start - 1] ?? ',';
  const opensPhrase =
    firm.start > start
      ? !equalsCue(previousWord, definiteArticle)
      : isSeparator(previousWord) ||
        hasFigure(previousWord) ||
        equalsCue(previousWord, [newClause, countPrefix, firmPreposition, workforceTopic]);
  return opensPhrase && startsWithCapital(words[firm.start]);
}

/** A number without a noun needs a staffing verb, "Hale had 4", or a list of crews, "Hale 4". */
function isBareHeadCount(mention, { isAboutWorkforce, listsCrews, adjoinsCrewList }, vocabulary) {
  const { firm, firmLinkText, start, textBefore, textAfter } = mention;
  const { singularVerb, staffingVerb, countPrefix } = vocabulary;
  if (!firm || equalsCue(textAfter.split(' ')[0], singularVerb)) return false;
  if (hasFigure(firmLinkText) && !mention.isContinuation) return false;
  if (firm.isCertain) return true;
  if (firm.start > start || endsWithCue(textBefore, [staffingVerb, countPrefix]))
    return isAboutWorkforce;
  return (
    listsCrews || (adjoinsCrewList && !/\p{L}/u.test(firmLinkText) && !/^\p{L}/u.test(textAfter))
  );
}

/** Incidents and visits involve "1 roofer" or "2 engineers" too, so these must be listed or at work. */
function isTradeCrew({ trade, count, nearbyText, textAfter }, { entryCount }, vocabulary) {
  const { total, otherTopic, firmPronoun, genericRole, activity } = vocabulary;
  // "They brought an apprentice" is part of a firm's count.
  if (
    !trade ||
    containsCue(nearbyText, total) ||
    startsWithCue(nearbyText, [firmPronoun, otherTopic])
  )
    return false;
  if (count > 1 && !equalsCue(trade, genericRole)) return true;
  return entryCount > 1 || !/^\p{L}/u.test(textAfter) || startsWithCue(textAfter, activity);
}

/** A row needs a listed trade, or a firm with a noun for people, a staffing verb or a crew list. */
export function isHeadCount(mention, evidence, vocabulary) {
  const { count, hasNoun, firm, firmText, nearbyText } = mention;
  if (count === null || !hasPlausibleSize(mention)) return false;
  if (containsCue(`${firmText} ${nearbyText}`, vocabulary.notAttendance)) return false;
  if (isInventoryEntry(mention, vocabulary) || continuesOtherPhrase(mention, vocabulary))
    return false;
  if (firm?.end && !firm.isCertain && !hasProperName(mention, vocabulary)) return false;
  if (!hasNoun) return isBareHeadCount(mention, evidence, vocabulary);
  return Boolean(firm) || isTradeCrew(mention, evidence, vocabulary);
}
