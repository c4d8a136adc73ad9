import { endsWithCue, equalsCue } from '../../text/cues.js';
import { findKnownFirm } from '../../text/firmNames.js';
import { isListedName } from './dictionary.js';
import { getTextBefore, hasKind } from './spans.js';

const CAPITALIZED_WORD = /^\p{Lu}./u;
const ORDINARY_KINDS = ['weather', 'temperature', 'place', 'verb', 'other'];

const isCapitalized = (word) => Boolean(word?.isCased) && CAPITALIZED_WORD.test(word.text);

/** An ordinary word is a name in "Firma Frost", "we had Summit in" and "Level Best Flooring". */
function isUsedAsName([previous, word, next], context) {
  const { firmPrefix, legalSuffix, presenceVerb, isTradeFirst, hasCapitalNouns } =
    context.vocabulary;
  const isIntroduced =
    equalsCue(previous?.norm, firmPrefix) || (isTradeFirst && hasKind(previous, 'firm'));
  if (isIntroduced) {
    return word.isCased
      ? isCapitalized(word)
      : equalsCue(next?.norm, presenceVerb) || hasKind(next, 'number');
  }
  if (equalsCue(next?.norm, legalSuffix)) return true;
  if (!isCapitalized(word) || hasCapitalNouns) return false;
  const opensName = isCapitalized(next) && !hasKind(next, 'common', 'month', 'place');
  return opensName || (Boolean(previous) && !hasKind(word, 'place'));
}

/** A word that the dictionary lacks is still an ordinary one in "a newel" and "am Pylon". */
function isUsedAsNoun(words, index, { nounDeterminer, placePreposition, hasCapitalNouns }) {
  if (words[index].isCased && !isCapitalized(words[index])) return true;
  if ((words[index].isCased && !hasCapitalNouns) || hasKind(words[index + 1], 'firm')) return false;
  return endsWithCue(getTextBefore(words, index), [nounDeterminer, placePreposition]);
}

/** A plural, or a word of the tagger's larger vocabulary, is a name only where it acts as one. */
function isDoubtfulName([previous, word, next], context) {
  const { pluralForm, origin, staffingVerb, hasTaggerVocabulary } = context.vocabulary;
  const isOrdinary =
    equalsCue(word.norm, pluralForm) ||
    (hasTaggerVocabulary && !context.language.isUnknownWord(word.norm));
  if (
    !isOrdinary ||
    isListedName(word.norm, context) ||
    isUsedAsName([previous, word, next], context)
  ) {
    return false;
  }
  return !(
    equalsCue(previous?.norm, origin) ||
    equalsCue(next?.norm, staffingVerb) ||
    hasKind(next, 'firm', 'group')
  );
}

/** Whether the firm of an attendee begins with `word`. A glossary also lists things. */
function opensKnownFirm({ norm }, context) {
  const meeting = { attendees: context.meeting.attendees };
  return findKnownFirm([norm], { ...context, meeting })
    ?.toLowerCase()
    .startsWith(norm);
}

/** Corrects the kind that a word has on its own by the words around it. */
export function resolveKind(words, index, context) {
  const { vocabulary } = context;
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  // "Dry liners", "tree surgeons".
  if (previous && equalsCue(`${previous.norm} ${word.norm}`, vocabulary.trade)) return 'trade';
  if (hasKind(word, 'name')) {
    const isNoun =
      isUsedAsNoun(words, index, vocabulary) || isDoubtfulName([previous, word, next], context);
    return isNoun ? 'other' : 'name';
  }
  if (!hasKind(word, ...ORDINARY_KINDS)) return word.kind;
  // "Granger steel", "Fliesen Nowak".
  const owner = vocabulary.isTradeFirst ? next : previous;
  if (hasKind(owner, 'name') && equalsCue(word.norm, vocabulary.firmDescriptor)) return 'firm';
  return isUsedAsName([previous, word, next], context) || opensKnownFirm(word, context)
    ? 'name'
    : word.kind;
}
