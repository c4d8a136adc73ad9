import { isLabel } from '../sentences/findNounPhrases.js';
import { findObjectHead, getFirstVerb, readFirstStep } from './actionParts.js';
import { getHeadNoun } from './describePhrase.js';

const LOCATION_CLASSES = ['room', 'surface'];
// Of a verb that takes no object: "quote for", "look at".
const RELATION_BY_VERB_CLASS = { supplying: 'purpose', checking: 'target' };

/** How the subject relates to the action, as a key of `[map.subjectPreposition]`, if that is certain. */
function findRelation(verb, object, subject, { lexicon, getNounClass, getVerbClass }) {
  const [objectClass, subjectClass] = [object, subject].map((noun) => noun && getNounClass(noun));
  const verbClass = getVerbClass(verb);
  if (objectClass && subjectClass === objectClass) return undefined;
  if (objectClass === 'picture') return 'content';
  if (['document', 'activity'].includes(objectClass)) return 'purpose';
  if (verbClass === 'addressing') return 'topic';
  if (!object)
    return lexicon.words.intransitiveVerb.has(verb) ? RELATION_BY_VERB_CLASS[verbClass] : undefined;
  if (subjectClass === 'document') return undefined;
  if (verbClass === 'supplying' || subjectClass === 'activity') return 'purpose';
  if (LOCATION_CLASSES.includes(subjectClass)) return subjectClass;
  return ['part', 'defect'].includes(objectClass) && subject.isSiteNoun ? 'whole' : undefined;
}

/** The subject as it was spoken with a preposition of place: "behind the vestry", "im Flur". */
function findSpokenLocation({ mentions }, { lexicon, getNounClass }) {
  const isLocation = ({ features, fit, tokens }) =>
    fit.isAttachedToLine ||
    features.hasLabel ||
    LOCATION_CLASSES.includes(getNounClass(getHeadNoun({ tokens })));
  const mention = mentions.findLast(
    (phrase) => lexicon.words.placePreposition.has(phrase.preposition?.norm) && isLocation(phrase),
  );
  return mention && { tokens: [mention.preposition, ...mention.tokens], source: mention.sentence };
}

/** Where a prepositional phrase can stand in the complement without garbling it, or -1. */
function findInsertionIndex(complement, object, { words }) {
  const step = readFirstStep(complement);
  if (!object) {
    const isOpenEnded =
      complement.length === step.length && !step.some(({ pos }) => pos === 'PRON');
    return isOpenEnded ? step.length : -1;
  }
  const end = step.indexOf(object) + 1;
  const index = end < step.length && isLabel(step[end]) ? end + 1 : end;
  const next = step[index];
  // Nothing may come between "a list" and "of names".
  return words.attributeLead.has(next?.norm) || next?.pos === 'CCONJ' ? -1 : index;
}

/**
 * Works a subject into an action: "ask the mason about the pinnacle". Returns the new `complement`
 * and the subject's `source`, or nothing if no preposition is certain to fit.
 */
export function attachSubject(action, subject, language) {
  const { complement, subjectPreposition } = action;
  const { lexicon } = language;
  const step = readFirstStep(complement);
  const object = findObjectHead(step, lexicon);
  const relation = findRelation(
    getFirstVerb(action),
    object,
    getHeadNoun(subject.mentions[0]),
    language,
  );
  const preposition = subjectPreposition ?? lexicon.maps.subjectPreposition.get(relation);
  const mayBeLocation =
    object && !subjectPreposition && !['content', 'purpose', 'topic'].includes(relation);
  const phrase =
    (mayBeLocation && findSpokenLocation(subject, language)) ||
    (preposition && {
      tokens: language.toPrepositionalPhrase(preposition, subject),
      source: subject.sentence,
    });
  const index = findInsertionIndex(complement, relation === 'topic' ? undefined : object, lexicon);
  const repeatsPreposition = ({ norm }) =>
    norm === preposition || (relation === 'topic' && lexicon.words.topicPreposition.has(norm));
  if (!phrase || index < 0 || step.some(repeatsPreposition)) return undefined;
  return { complement: complement.toSpliced(index, 0, ...phrase.tokens), source: phrase.source };
}
