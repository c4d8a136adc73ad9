import { isNoun, isVerb, isWord, splitBefore } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { analyzeTaskVerb } from './verbForms.js';
import { isPluralNoun } from './wordClasses.js';

const { maps, words } = lexicon;
const OBJECT_PRONOUNS = ['it', 'them', 'me', 'us', 'him'];
const PLURAL_SUBJECT_ENDING = /s$|se$/;
const CONTEXT_LENGTH = 4;

export const readPrecedingTokens = (tokens, index) =>
  tokens.slice(Math.max(0, index - CONTEXT_LENGTH), index);

function isInVerbPosition({ form }, before, next) {
  const [previous, beforePrevious] = before.filter(({ pos }) => pos !== 'ADV').reverse();
  const hasObject =
    words.article.has(next?.norm) ||
    [...OBJECT_PRONOUNS, 'both', 'that', 'those', 'these'].includes(next?.norm);
  if (form !== 'base')
    return form !== 'thirdPerson' && ['be', 'need', 'want'].includes(previous?.lemma);
  if (['i', 'we', 'they', 'please', ...words.modal].includes(previous?.norm)) return true;
  const followsInvertedSubject =
    words.modal.has(before[0]?.norm) &&
    before[1]?.pos === 'DET' &&
    isNoun(previous) &&
    !before.slice(1).some(isVerb);
  if (followsInvertedSubject && !isNoun(next) && !isVerb(next)) return true;
  if (previous?.norm === 'you' && words.modal.has(beforePrevious?.norm)) return true;
  return (
    hasObject && (!previous || previous.pos === 'PUNCT' || ['to', 'and'].includes(previous.norm))
  );
}

/** The tokens between the punctuation marks on both sides of `index`. */
export function readPunctuatedPart(tokens, index) {
  return splitBefore(tokens, (token) => !isWord(token)).find((part) =>
    part.includes(tokens[index]),
  );
}

/** Whether a noun is really the only verb of its clause: "the cable stops at unit ten". */
function isMistaggedPredicate(tokens, index) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  if (previous?.norm === 'is')
    return (
      token.norm.endsWith('ing') && ['ADP', 'ADV'].includes(next?.pos) && isNoun(tokens[index - 2])
    );
  const followsLabel = previous?.pos === 'NUM' && isNoun(tokens[index - 2]) && isNoun(next);
  // A compound has no plural before its last noun: "once the racks land".
  const endsClause = isPluralNoun(previous);
  return (
    words.predicateVerb.has(token.lemma) &&
    (isNoun(previous) || followsLabel || words.pluralAnaphor.has(previous?.norm)) &&
    PLURAL_SUBJECT_ENDING.test(previous.norm) !== token.norm.endsWith('s') &&
    ((Boolean(next) && isWord(next)) || endsClause) &&
    next?.norm !== 'of' &&
    !readPunctuatedPart(tokens, index).some((other) => isVerb(other) && !other.norm.endsWith('ing'))
  );
}

/** The "pointing" of "a sensor pointing at the ledge" is no masonry. */
function isMistaggedParticiple({ norm }, previous, next) {
  return (
    words.directionParticiple.has(norm) && isNoun(previous) && words.directionLead.has(next?.norm)
  );
}

/** Whether a sentence's first word has an object, and no other verb after that: "Core the wall". */
function startsWithImperative([first, second, third]) {
  const isOtherOpener = [words.discourseMarker, words.vagueNoun, maps.weekday].some((list) =>
    list.has(first.norm),
  );
  return (
    [...OBJECT_PRONOUNS, 'the'].includes(second?.norm) &&
    !isVerb(third) &&
    !isOtherOpener &&
    (first.pos !== 'ADJ' || Boolean(analyzeTaskVerb(first.norm)))
  );
}

/** Whether the content word at `index` is a verb, whatever its tag says. */
export function isMistaggedVerb(tokens, index) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  const taskVerb = analyzeTaskVerb(token.norm);
  return (
    isMistaggedPredicate(tokens, index) ||
    isMistaggedParticiple(token, previous, next) ||
    (taskVerb && isInVerbPosition(taskVerb, readPrecedingTokens(tokens, index), next)) ||
    (index === 0 && startsWithImperative(tokens))
  );
}
