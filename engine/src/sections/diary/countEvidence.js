import { containsCue, endsWithCue, equalsCue, startsWithCue } from '../text/cues.js';

// The less a phrase says about people, the smaller the crew that it may stand for.
const MAX_COUNT_WITH_NOUN = 300;
const MAX_COUNT_OF_CERTAIN_FIRM = 80;
const MAX_COUNT_OF_UNCERTAIN_NAME = 40;

export function hasPlausibleSize({ count, hasNoun, isInferred, firm }) {
  if (hasNoun && !isInferred) return count <= MAX_COUNT_WITH_NOUN;
  return count <= (firm?.isCertain ? MAX_COUNT_OF_CERTAIN_FIRM : MAX_COUNT_OF_UNCERTAIN_NAME);
}

/** In "Hoist 2 was serviced" and "for 14 and 15", a number identifies one thing. */
export function isIdentifier({ hasNoun, textBefore, textAfter }, vocabulary) {
  const { singularVerb, placePreposition, conjunction, firmPreposition } = vocabulary;
  if (hasNoun || startsWithCue(textAfter, firmPreposition)) return false;
  return (
    equalsCue(textAfter.split(' ')[0], singularVerb) ||
    endsWithCue(textBefore, `(?:${placePreposition}) \\d+ (?:${conjunction})`)
  );
}

/** "Plant, 3 mast climbers" lists things. */
export function isInventoryEntry({ sentence, textBefore }, { inventoryTopic, workforceTopic }) {
  return startsWithCue(sentence.text, inventoryTopic) && !containsCue(textBefore, workforceTopic);
}

export const namesPeople = ({ hasNoun, firm, isInferred }) =>
  Boolean(hasNoun || firm?.isCertain) && !isInferred;

/** "Hale 4" and "Hale, 4". */
export const isListEntry = ({ firm, firmLinkText, start }) =>
  firm?.end <= start && !/\p{L}/u.test(firmLinkText);

/** "Hale had 4" and "4 from Hale". */
export function hasStaffingLink({ firm, start, textBefore }, { staffingVerb, countPrefix }) {
  return firm.start > start || endsWithCue(textBefore, [staffingVerb, countPrefix]);
}
