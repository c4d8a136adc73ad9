import { applyRules, containsCue, endsWithCue, equalsCue, replaceCues } from '../text/cues.js';
import { listContentWords, splitWords } from '../text/words.js';
import { listCountMentions } from './countMentions.js';
import { findAdjacentFirm, findFirmAfter, findFirmBefore } from './findFirm.js';
import { findHeadingFirm, findSubjectFirm } from './findFirmByPosition.js';

/** "Voltec had 2 fitters and 1 apprentice", or "Voltec had 6 yesterday, but only 3 today". */
function continuesFirm(previous, mention, words, vocabulary) {
  if (!previous?.firm || previous.firm.start > previous.start) return false;
  if (containsCue(mention.nearbyText, vocabulary.total) && !mention.trade) return false;
  const linkText = words.slice(previous.end, mention.start).join(' ');
  if (previous.count === null) return listContentWords(linkText, vocabulary).length === 0;
  return (
    (linkText === ',' || equalsCue(linkText, [vocabulary.conjunction, 'plus'])) &&
    [previous, mention].some(({ trade }) => containsCue(trade ?? '', vocabulary.supportingRole))
  );
}

/** "Voltec had 4 men, and 7 after lunch". */
function changesCount(previous, mention, words, vocabulary) {
  if (!previous?.firm || mention.trade) return false;
  const linkText = words.slice(previous.end, mention.start).join(' ');
  return (
    containsCue(mention.nearbyText, vocabulary.countChange) &&
    listContentWords(replaceCues(linkText, vocabulary.countChange, ''), vocabulary).length === 0
  );
}

function findOwnStaff({ nearbyText }, { ownStaff, ownStaffName }) {
  return containsCue(nearbyText, ownStaff) ? { name: ownStaffName } : null;
}

/** In "Hale finished and we had 2 jointers", the count has a trade and a clause of its own. */
function findOwnClauseStart(words, { start, trade }, { newClause }) {
  return trade && endsWithCue(words.slice(0, start).join(' '), newClause) ? start : 0;
}

/** Lists the counts of `sentence`, each with the firm that it belongs to, if one is named. */
export function assignFirms(sentence, context) {
  const { vocabulary } = context;
  const words = splitWords(applyRules(sentence.figureText, vocabulary.countRules));
  const mentions = [];
  for (const mention of listCountMentions(words, vocabulary)) {
    const previous = mentions.findLast(({ firm, hasNoun }) => firm || hasNoun);
    const start = Math.max(
      previous?.end ?? 0,
      previous?.firm?.end ?? 0,
      findOwnClauseStart(words, mention, vocabulary),
    );
    const namedFirm =
      findFirmAfter(words, mention, context) ??
      findSubjectFirm(words, mention, context) ??
      findHeadingFirm(words, mention, context) ??
      findFirmBefore(words, start, mention, context) ??
      findAdjacentFirm(words, mention, context);
    const isAddition = !namedFirm && continuesFirm(previous, mention, words, vocabulary);
    const isChange = !namedFirm && changesCount(previous, mention, words, vocabulary);
    const firm =
      isAddition || isChange ? previous.firm : (namedFirm ?? findOwnStaff(mention, vocabulary));
    const firmText =
      namedFirm && !namedFirm.isCertain
        ? words.slice(namedFirm.start, mention.start).join(' ')
        : '';
    mentions.push({
      ...mention,
      firm,
      firmText,
      firmLinkText: words.slice(firm?.end, mention.start).join(' '),
      textBefore: words.slice(0, mention.start).join(' '),
      textAfter: words.slice(mention.end).join(' '),
      words,
      followsEntry: [previous?.end, previous?.firm?.end].includes(mention.start),
      isContinuation: isAddition || isChange,
      isAddition,
      sentence,
    });
  }
  return mentions;
}
