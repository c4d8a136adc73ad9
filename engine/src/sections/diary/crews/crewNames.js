import { capitalizeText, splitBefore } from '../../../minutes/text/tokens.js';
import { endsWithCue, equalsCue } from '../../text/cues.js';
import { MAX_NAME_WORDS, formatFirmName } from '../../text/firmNames.js';
import { startsWithCapital } from '../../text/words.js';
import { getTextBefore, hasKind, joinTexts, listWordsAfter } from '../words/spans.js';

const NAME_KINDS = ['name', 'firm', 'trade', 'own'];
// "Mit 3 Maurern" counts the "Maurer".
const DATIVE_ENDING = /(?<=er|eure|leute|kräfte|werke)n$/;
const PLURAL_ENDING = /s$/;
const MAX_MODIFIER_COUNT = 2;

/** Returns a key that is equal for the singular and the plural of a name. */
export const getCrewKey = ({ text }) => text.toLowerCase().replace(PLURAL_ENDING, '');

/** Whether an ordinary word is part of a name: "fire alarm engineers", "Delgado concrete had". */
function isModifier(words, index, vocabulary) {
  const canModify = (word) =>
    hasKind(word, 'other', 'verb', 'weather', 'place') &&
    !equalsCue(word.norm, vocabulary.notQualifier);
  const isOrdinary =
    canModify(words[index]) ||
    (hasKind(words[index], 'other', 'verb') && !hasKind(words[index + 1], 'trade'));
  if (
    isOrdinary &&
    equalsCue(words[index + 1].norm, [vocabulary.firmSuffix, vocabulary.genericRole])
  ) {
    return true;
  }
  if (!canModify(words[index])) return false;
  const head = listWordsAfter(words, index, MAX_MODIFIER_COUNT).find((word) => !canModify(word));
  const previous = words[index - 1];
  if (hasKind(previous, 'name', 'firm') && equalsCue(head?.norm, vocabulary.presenceVerb)) {
    return true;
  }
  const hasHead =
    hasKind(head, 'trade', 'firm') ||
    equalsCue(head?.norm, [vocabulary.groupSuffix, vocabulary.workerNoun]);
  return hasHead && !endsWithCue(getTextBefore(words, index), vocabulary.placePreposition);
}

/** "Smith and Jones", "Roth und Söhne". */
function joinsPartners(words, index, { partnerLink, firmPartner }) {
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  if (!equalsCue(word.norm, partnerLink) || !hasKind(previous, 'name')) return false;
  return hasKind(next, 'name') || equalsCue(next.norm, firmPartner);
}

/** Without punctuation, two names may adjoin: "4 sparks morgan plumbing had 3". */
function endsName(words, index, { isTradeFirst }) {
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  if (hasKind(word, 'trade')) {
    return !isTradeFirst || hasKind(previous, 'number') || !hasKind(next, 'name');
  }
  if (isTradeFirst) {
    return hasKind(previous, 'firm') && hasKind(word, 'name') && hasKind(next, 'trade');
  }
  return hasKind(word, 'firm') && hasKind(next, 'name') && !startsWithCapital(word.text);
}

function formatName(nameWords, context) {
  if (nameWords.every((word) => hasKind(word, 'own'))) return context.vocabulary.ownStaffName;
  const isFirm =
    nameWords.some((word) => hasKind(word, 'name')) && !hasKind(nameWords.at(-1), 'trade');
  return isFirm
    ? formatFirmName(
        nameWords.map(({ text }) => text),
        context,
      )
    : capitalizeText(joinTexts(nameWords).replace(DATIVE_ENDING, ''));
}

/**
 * Lists the spans that are proven to name a firm or trade, with their `text` and the `kinds` of
 * their words. The proof is a word of NAME_KINDS, or a noun for people: "the soft strip gang".
 */
export function listCrewNames(words, context) {
  const { vocabulary } = context;
  const indexes = [...words.keys()].filter(
    (index) =>
      hasKind(words[index], ...NAME_KINDS) ||
      isModifier(words, index, vocabulary) ||
      joinsPartners(words, index, vocabulary),
  );
  const opensName = (wordIndex, listIndex) =>
    indexes[listIndex - 1] !== wordIndex - 1 || endsName(words, wordIndex - 1, vocabulary);
  return splitBefore(indexes, opensName)
    .map((nameIndexes) => nameIndexes.slice(-MAX_NAME_WORDS))
    .map((nameIndexes) => {
      const nameWords = nameIndexes.map((index) => words[index]);
      return {
        start: nameIndexes[0],
        end: nameIndexes.at(-1) + 1,
        text: formatName(nameWords, context),
        kinds: nameWords.map(({ kind }) => kind),
      };
    });
}
