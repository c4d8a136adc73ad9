import { capitalizeText, createToken, isVerb } from '../../text/tokens.js';
import { isNote } from './contextDependence.js';
import { isCoordinated, isSubordinate, trimConnectives } from './splitParts.js';

/** An adverb resumes an adverbial ("Am Tor, da fehlt"), and a pronoun a definite noun phrase. */
function isResumed([opener], [subject, verb], { words }) {
  if (!words.resumptivePronoun.has(subject.norm) || !isVerb(verb)) return false;
  return subject.pos === 'ADV' ? opener.pos === 'ADP' : words.definiteDeterminer.has(opener.norm);
}

/**
 * Joins `parts`, the first of which may only name what the rest is about. "The gate, it sticks" is
 * "The gate sticks", and "The gate, there is no latch" is "The gate: There is no latch".
 */
export function repairFronting(parts, lexicon) {
  const clauseIndex = parts.findIndex((part) => part.some(isVerb));
  const phrase = trimConnectives(parts.slice(0, Math.max(0, clauseIndex)).flat(), lexicon);
  const clause = parts[clauseIndex];
  const isFronted =
    phrase.some(({ isSubjectNoun, kind }) => isSubjectNoun || kind === 'trade') &&
    !isNote(clause) &&
    !isCoordinated(clause, lexicon) &&
    !isSubordinate(clause, lexicon);
  if (!isFronted) return trimConnectives(parts.flat(), lexicon);
  const [separator, subject, ...rest] = parts.slice(clauseIndex).flat();
  if (isResumed(phrase, [subject, ...rest], lexicon))
    return [...phrase, ...(clauseIndex > 1 ? [separator] : []), ...rest];
  if (phrase[0].pos === 'ADP') return [...phrase, separator, subject, ...rest];
  return [...phrase, createToken(':'), { ...subject, text: capitalizeText(subject.text) }, ...rest];
}
