import { deriveRowKey } from '@chalkline/domain/sections';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, startsWithCue } from '../text/cues.js';
import { listContentWords, splitWords } from '../text/words.js';
import { assignFirms } from './assignFirms.js';
import { isHeadCount } from './countEvidence.js';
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

/** Describes what a sentence and its neighbours say about the workforce. */
function collectEvidence(
  { sentence, mentions, previousSentence, followsCount, nextMention },
  { workforceTopic, staffingPhrase },
) {
  const listsCrews =
    mentions.some(({ hasNoun, firm }) => hasNoun || firm?.isCertain) ||
    containsCue(sentence.text, [workforceTopic, staffingPhrase]);
  const adjoinsCrew =
    followsCount ||
    startsWithCue(previousSentence?.text ?? '', workforceTopic) ||
    nextMention?.firm?.isCertain ||
    nextMention?.trade;
  return {
    listsCrews,
    entryCount: mentions.filter(({ firm, trade }) => firm || trade).length,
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
    const mentions = mentionsBySentence[sentence.index];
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
    headCounts.push(...mentions.filter((mention) => isHeadCount(mention, evidence, vocabulary)));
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
