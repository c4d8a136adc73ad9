import { deriveRowKey } from '@chalkline/domain/sections';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, equalsCue, startsWithCue } from '../text/cues.js';
import { listContentWords, splitWords } from '../text/words.js';
import { assignFirms } from './assignFirms.js';
import {
  hasPlausibleSize,
  hasStaffingLink,
  isIdentifier,
  isInventoryEntry,
  isListEntry,
  namesPeople,
} from './countEvidence.js';
import { listNames } from './findFirm.js';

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

/** "Hale 4" has the form of "Pin 4", so it counts people only in a list of crews. */
function isBareHeadCount(mention, { isAboutWorkforce, listsCrews, adjoinsCrewList }, vocabulary) {
  if (hasStaffingLink(mention, vocabulary)) return isAboutWorkforce;
  return listsCrews || (adjoinsCrewList && isListEntry(mention));
}

/** A count needs a firm or a trade. A name that may be neither needs more evidence of people. */
function isHeadCount(mention, evidence, vocabulary) {
  const { notAttendance, total, firmPronoun, genericRole } = vocabulary;
  const { count, hasNoun, firm, firmText, trade, nearbyText } = mention;
  if (count === null || containsCue(`${firmText} ${nearbyText}`, notAttendance)) return false;
  if (!hasPlausibleSize(mention) || isIdentifier(mention, vocabulary)) return false;
  if (isInventoryEntry(mention, vocabulary)) return false;
  if (mention.isInferred && !evidence.isAboutWorkforce) return false;
  if (firm?.isCertain) return true;
  if (firm && namesSiteObject(mention)) return hasNoun && (!trade || equalsCue(trade, genericRole));
  if (firm) return hasNoun || isBareHeadCount(mention, evidence, vocabulary);
  // "They brought an apprentice" is part of a firm's count.
  return (
    Boolean(trade) && !containsCue(nearbyText, total) && !startsWithCue(nearbyText, firmPronoun)
  );
}

/** "A roofer did the valley" adds nobody to "4 roofers". */
function isNewTrade({ trade }, headCounts, { genericRole, incidentalRole }) {
  if (equalsCue(trade, [genericRole, incidentalRole])) return false;
  return !headCounts.some(({ sentence }) =>
    sentence.text.toLowerCase().includes(trade.toLowerCase()),
  );
}

/** Describes what a sentence and its neighbours say about the workforce. */
function collectEvidence(
  { sentence, mentions, previousSentence, followsCount, nextMention },
  { workforceTopic, staffingPhrase },
) {
  const listsCrews =
    mentions.some(namesPeople) || containsCue(sentence.text, [workforceTopic, staffingPhrase]);
  const adjoinsCrew =
    followsCount ||
    startsWithCue(previousSentence?.text ?? '', workforceTopic) ||
    nextMention?.firm?.isCertain ||
    (nextMention?.trade && !nextMention.isInferred);
  return {
    listsCrews,
    adjoinsCrewList: adjoinsCrew && mentions[0]?.firm?.start === 0,
    isAboutWorkforce: listsCrews || adjoinsCrew,
  };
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
    const evidence = collectEvidence(
      {
        sentence,
        mentions,
        previousSentence,
        followsCount,
        nextMention: mentionsBySentence[sentence.index + 1]?.[0],
      },
      vocabulary,
    );
    const [first] = mentions;
    const refersBack =
      containsCue(sentence.text, vocabulary.firmPronoun) ||
      listContentWords(sentence.text, vocabulary).length === 0;
    if (first?.hasNoun && !first.trade && previousSentence && !followsCount && refersBack) {
      first.firm ??= findFirmInSentence(previousSentence, context);
    }
    headCounts.push(
      ...mentions
        .filter((mention) => isHeadCount(mention, evidence, vocabulary))
        .filter(
          (mention) =>
            !mention.isIndefinite || (followsCount && isNewTrade(mention, headCounts, vocabulary)),
        ),
    );
  }
  return headCounts;
}

/** "Malern" is the dative of "Maler". */
function isSameName(firstName, secondName) {
  const normalizeName = (name) => name.toLowerCase().replace(/(?<=er|eure)n$/, '');
  return normalizeName(firstName) === normalizeName(secondName);
}

/**
 * Gives each firm or trade one row. Of a firm's counts in one sentence it keeps the highest, and a
 * later sentence replaces that. A count without a firm or trade gets no row.
 */
export function extractHeadCounts({ fields: [nameField, countField] }, context) {
  const rows = new Map();
  for (const { firm, trade, count, isAddition, sentence } of listHeadCounts(context)) {
    const spokenName = firm?.name ?? capitalizeText(trade);
    const name = [...rows.keys()].find((rowName) => isSameName(rowName, spokenName)) ?? spokenName;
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
