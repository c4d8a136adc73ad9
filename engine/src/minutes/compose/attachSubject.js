import { findObjectHead } from '../languages/findPlainVerb.js';
import { isLabel } from '../sentences/findNounPhrases.js';
import { isNoun } from '../text/tokens.js';
import { isAnaphor } from './cleanTokens.js';
import { readFirstStep } from './createObjectQuery.js';
import { getHeadNoun } from './describePhrase.js';
import { readReferentTokens, removeCount } from './findSubject.js';

/** The span of the "for it" or "dafür" that stands for a line's subject, with its `preposition`. */
export function findSubjectPronoun({ complement }, lexicon) {
  const step = readFirstStep(complement);
  const index = step.findIndex(
    ({ norm, pos }, position) =>
      lexicon.words.proAdverb.has(norm) ||
      (pos === 'ADP' &&
        isNoun(step[position - 1]) &&
        step[position + 1] &&
        isAnaphor(complement, position + 1, lexicon)),
  );
  if (index < 0) return undefined;
  const { norm, pos } = step[index];
  return pos === 'ADP'
    ? { index, length: 2, preposition: norm }
    : { index, length: 1, preposition: lexicon.maps.subjectPreposition.get(norm) };
}

/** How the subject relates to the action, as a key of `[map.subjectPreposition]`, if that is certain. */
function findRelation(verb, object, subject, { lexicon, getNounClass, getVerbClass }) {
  const [objectClass, subjectClass] = [object, subject].map((noun) => noun && getNounClass(noun));
  const verbClass = getVerbClass(verb);
  if (subjectClass === 'person' || (objectClass && subjectClass === objectClass)) return undefined;
  if (objectClass === 'picture') return 'content';
  if (['document', 'activity'].includes(objectClass)) return 'purpose';
  if (verbClass === 'addressing') return 'topic';
  if (verbClass === 'supplying') {
    const isPurpose = object
      ? subjectClass !== 'document'
      : lexicon.words.intransitiveVerb.has(verb);
    return isPurpose ? 'purpose' : undefined;
  }
  if (['room', 'surface'].includes(subjectClass)) return object && subjectClass;
  return ['part', 'defect'].includes(objectClass) &&
    subject.isSiteNoun &&
    subjectClass !== 'document'
    ? 'whole'
    : undefined;
}

/** The subject as it was spoken with a preposition of place: "behind the vestry", "im Flur". */
function findSpokenPlace({ mentions }, { lexicon, getNounClass }) {
  const mention = mentions.findLast(
    (phrase) =>
      lexicon.words.placePreposition.has(phrase.preposition?.norm) &&
      (phrase.features.isAttachedToLine ||
        ['room', 'surface'].includes(getNounClass(getHeadNoun(phrase)))),
  );
  return mention && { tokens: [mention.preposition, ...mention.tokens], source: mention.sentence };
}

/** "The pane" is "the cracked vestry pane" that was spoken of before. */
function replaceObject({ complement }, object, referent) {
  const tokens = readReferentTokens(referent, complement);
  const index = complement.indexOf(object);
  const start = complement.slice(0, index).findLastIndex((token) => !isNoun(token)) + 1;
  const isFuller =
    getHeadNoun(referent).norm.endsWith(object.norm) &&
    complement.slice(start, index).every(({ norm }) => tokens.some((token) => token.norm === norm));
  return (
    isFuller &&
    complement.toSpliced(start, index + 1 - start, ...tokens.slice(tokens.findIndex(isNoun)))
  );
}

/**
 * Works a subject into an action: "ask the mason about the pinnacle". Returns the new `complement`
 * and the subject's `source`, or nothing if no preposition is certain to fit.
 */
export function attachSubject(action, referent, language) {
  const { verb, complement, subjectPreposition } = action;
  const step = readFirstStep(complement);
  const object = findObjectHead(step);
  const fuller = object && replaceObject(action, object, referent);
  if (fuller) return { complement: fuller, source: referent.sentence };
  const relation = findRelation(verb, object, getHeadNoun(referent), language);
  const preposition = subjectPreposition ?? language.lexicon.maps.subjectPreposition.get(relation);
  const isPlace =
    object && !subjectPreposition && !['content', 'purpose', 'topic'].includes(relation);
  const phrase = { ...referent, tokens: removeCount(readReferentTokens(referent, complement)) };
  const { tokens, source } = (isPlace && findSpokenPlace(referent, language)) || {
    tokens: preposition && language.toPrepositionalPhrase(preposition, phrase),
    source: referent.sentence,
  };
  const objectEnd = step.indexOf(object) + 1;
  const index =
    relation === 'topic' || !object
      ? step.length
      : objectEnd + Number(objectEnd < step.length && isLabel(step[objectEnd]));
  // A second "for", or a phrase between "a list" and "of names", would garble the line.
  const isBlocked =
    step.some(({ norm }) => norm === (preposition ?? tokens?.[0].norm)) ||
    ['of', 'von', 'vom', 'der', 'des', 'and', 'und'].includes(step[index]?.norm) ||
    ((relation === 'topic' || !object) &&
      (complement.length > step.length || step.some(({ pos }) => pos === 'PRON')));
  return tokens && !isBlocked
    ? { complement: complement.toSpliced(index, 0, ...tokens), source }
    : undefined;
}
