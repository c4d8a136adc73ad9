import { deriveRowKey } from '@chalkline/domain/sections';
import { capitalizeText } from '../../minutes/text/tokens.js';
import {
  applyRules,
  containsCue,
  endsWithCue,
  equalsCue,
  replaceCues,
  startsWithCue,
} from '../text/cues.js';
import { listContentWords, splitWords } from '../text/words.js';
import { listCountMentions } from './countMentions.js';
import { findAdjacentFirm, findFirmAfter, findFirmBefore, listNames } from './findFirm.js';
import {
  findHeadingFirm,
  findQualifierFirm,
  findSubjectFirm,
  findTrailingFirm,
} from './findFirmByPosition.js';

/** "Voltec had 2 fitters and 1 apprentice", or "Voltec had 6 yesterday, but only 3 today". */
function continuesFirm(previous, mention, words, vocabulary) {
  if (!previous?.firm || previous.firm.start > previous.start) return false;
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

function assignFirms(sentence, context) {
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
      findAdjacentFirm(words, mention, context) ??
      findTrailingFirm(words, mention, context) ??
      findQualifierFirm(words, mention, sentence, context);
    const isAddition = !namedFirm && continuesFirm(previous, mention, words, vocabulary);
    const isChange = !namedFirm && changesCount(previous, mention, words, vocabulary);
    const firm =
      isAddition || isChange ? previous.firm : (namedFirm ?? findOwnStaff(mention, vocabulary));
    const firmText =
      namedFirm && !namedFirm.isCertain
        ? words.slice(namedFirm.start, mention.start).join(' ')
        : '';
    const isAtWork = startsWithCue(words.slice(mention.end).join(' '), vocabulary.activity);
    mentions.push({ ...mention, firm, firmText, isAtWork, isAddition, sentence });
  }
  return mentions;
}

/** "Voltec were here. They had 4 men." */
function findFirmInSentence({ todayText }, context) {
  const words = splitWords(todayText);
  const names = listNames(words, { start: 0, end: words.length }, context);
  const firms = names.filter(
    ({ isCertain, start, end }) => isCertain || end - start === words.length,
  );
  return firms.length === 1 ? firms[0] : null;
}

/** "Skips, 2" counts things, where "Drylining, 2" counts the people of a trade. */
function namesSiteObject({ firm, sentence }) {
  const isName = ({ text }) => text.toLowerCase() === firm.name.toLowerCase();
  return (
    !/[iu]ng$/.test(firm.name) && sentence.tokens.some((token) => token.isSiteNoun && isName(token))
  );
}

/** "Caulkers" and "tampers" have one form, so a crew must be at work or listed among crews. */
function isCrewEntry(
  { isAtWork, nearbyText, sentence },
  mentions,
  { aboutThings, workforceTopic },
) {
  if (containsCue(nearbyText, aboutThings)) return false;
  return (
    isAtWork ||
    startsWithCue(sentence.text, workforceTopic) ||
    mentions.some(({ isInferred, hasNoun, firm }) => !isInferred && (hasNoun || firm))
  );
}

/** A count needs a firm or a trade. A name that may be neither needs more evidence of people. */
function isHeadCount(
  mention,
  isAboutWorkforce,
  { notAttendance, total, firmPronoun, genericRole },
) {
  const { count, hasNoun, firm, firmText, trade, nearbyText } = mention;
  if (count === null || containsCue(`${firmText} ${nearbyText}`, notAttendance)) return false;
  if (mention.isInferred && !isAboutWorkforce) return false;
  if (firm)
    return (
      firm.isCertain ||
      (namesSiteObject(mention)
        ? hasNoun && (!trade || equalsCue(trade, genericRole))
        : hasNoun || isAboutWorkforce)
    );
  // "They brought an apprentice" is part of a firm's count.
  return (
    Boolean(trade) && !containsCue(nearbyText, total) && !startsWithCue(nearbyText, firmPronoun)
  );
}

function listHeadCounts(context) {
  const { sentences, vocabulary } = context;
  const headCounts = [];
  const mentionsBySentence = sentences.map((sentence) => assignFirms(sentence, context));
  for (const sentence of sentences.filter(({ isQuestion }) => !isQuestion)) {
    const previousSentence = sentences[sentence.index - 1];
    const followsCount =
      Boolean(previousSentence) && headCounts.at(-1)?.sentence === previousSentence;
    const mentions = mentionsBySentence[sentence.index].filter(
      (mention, index, allMentions) =>
        !mention.isInferred || isCrewEntry(mention, allMentions, vocabulary),
    );
    const [nextMention] = mentionsBySentence[sentence.index + 1] ?? [];
    const isAboutWorkforce =
      followsCount ||
      nextMention?.firm?.isCertain ||
      (nextMention?.trade && !nextMention.isInferred) ||
      mentions.some(({ hasNoun, isInferred }) => hasNoun && !isInferred) ||
      containsCue(sentence.text, [vocabulary.workforceTopic, vocabulary.staffingPhrase]) ||
      startsWithCue(previousSentence?.text ?? '', vocabulary.workforceTopic);
    const [first] = mentions;
    const refersBack =
      containsCue(sentence.text, vocabulary.firmPronoun) ||
      listContentWords(sentence.text, vocabulary).length === 0;
    if (first?.hasNoun && !first.trade && previousSentence && !followsCount && refersBack) {
      first.firm ??= findFirmInSentence(previousSentence, context);
    }
    headCounts.push(
      ...mentions.filter((mention) => isHeadCount(mention, isAboutWorkforce, vocabulary)),
    );
  }
  return headCounts;
}

/**
 * Gives each firm or trade one row. Of a firm's counts in one sentence it keeps the highest, and a
 * later sentence replaces that. A count without a firm or trade gets no row.
 */
export function extractHeadCounts({ fields: [nameField, countField] }, context) {
  const rows = new Map();
  for (const { firm, trade, count, isAddition, sentence } of listHeadCounts(context)) {
    const name = firm?.name ?? capitalizeText(trade);
    const earlierCount = rows.get(name)?.sentence === sentence ? rows.get(name).count : 0;
    rows.set(name, {
      count: isAddition ? earlierCount + count : Math.max(earlierCount, count),
      sentence,
    });
  }
  return [...rows].flatMap(([name, { count, sentence }], order) => {
    const row = { rowKey: deriveRowKey(name), order, sentences: [sentence] };
    return [
      { ...row, fieldKey: nameField.key, value: name },
      { ...row, fieldKey: countField.key, value: String(count) },
    ];
  });
}
