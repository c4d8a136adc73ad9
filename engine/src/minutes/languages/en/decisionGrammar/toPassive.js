import { createToken, isVerb } from '../../../text/tokens.js';
import { findMatches, hasMatch } from '../../../text/patterns.js';
import { lexicon } from '../lexicon.js';
import { toMidSentence, toPrepositionalPhrase } from '../nounPhrases.js';
import { isPluralPhrase, readNounPhrase } from './readNounPhrase.js';
import { toParticiple } from './toParticiple.js';

const { maps, patterns, words } = lexicon;

const isIndefinite = ([first]) => ['a', 'an', 'no'].includes(first.norm);
const toSubjectCase = (token) => (token.norm === 'them' ? { ...token, text: 'they' } : token);

/** States a bare choice: "oak was chosen", "there will be a night guard". */
export function toChoiceStatement(choice, participle) {
  if (isIndefinite(choice)) return [createToken('there will be'), ...choice];
  const auxiliary = isPluralPhrase(choice) ? 'were' : 'was';
  return [...choice, createToken(`${auxiliary} ${participle}`, { kind: 'choice' })];
}

/** "We want the wall painted", "we'll have a ramp". */
function stateWish({ complement, isNegated }) {
  const [compound] = findMatches(complement, patterns.compoundParticiple);
  const object = readNounPhrase(complement.slice(0, compound?.start)).map(toSubjectCase);
  const rest = complement.slice(object.length);
  const auxiliary = isNegated ? 'will not' : 'will';
  if (object.length === 0) return undefined;
  if (rest[0]?.form === 'past' || compound?.start === object.length)
    return [...object, createToken(`${auxiliary} be`), ...rest];
  if (rest[0]?.norm === 'to' && isVerb(rest[1]))
    return [...object, createToken(auxiliary), ...rest.slice(1)];
  const isDefinite = object[0].pos === 'PRON' || (object[0].pos === 'DET' && !isIndefinite(object));
  return isDefinite ? undefined : [createToken(`there ${auxiliary} be`), ...complement];
}

/** Writes a proposal with its object as the subject, or returns undefined if that could misstate it. */
export function toPassive(proposal, isContinuation) {
  const { verb, complement, isNegated, isVerbCertain } = proposal;
  if (words.rejectingVerb.has(`${verb} ${complement[0]?.norm}`))
    return toPassive({ ...proposal, verb: 'omit', complement: complement.slice(1) });
  const hasParticle = words.particle.has(complement[0]?.norm) && complement[1]?.pos !== 'ADP';
  const choice = complement.slice(words.choosingVerb.has(`${verb} ${complement[0]?.norm}`) ? 1 : 0);
  if (choice.length < complement.length || words.choosingVerb.has(verb))
    return isNegated ||
      choice.length === 0 ||
      choice.slice(readNounPhrase(choice).length).some(isVerb)
      ? undefined
      : toChoiceStatement(choice, 'chosen');
  if (words.wishingVerb.has(verb)) return stateWish(proposal);
  const particles = complement.slice(0, Number(hasParticle));
  const object = readNounPhrase(complement.slice(particles.length));
  const rest = complement.slice(particles.length + object.length);
  // "All the doors will not be painted" reads as if none were.
  const negatesQuantifier =
    isNegated && object.some(({ norm }) => words.universalQuantifier.has(norm));
  const isUnsafe =
    !isVerbCertain ||
    negatesQuantifier ||
    object.length === 0 ||
    words.activeOnlyVerb.has(verb) ||
    hasMatch(rest, patterns.objectContinuation);
  if (isUnsafe) return undefined;
  const participle = createToken(toParticiple(maps.formalVerb.get(verb) ?? verb));
  const hasSameSubject = isContinuation && !isNegated && object[0].pos === 'PRON';
  const subject = hasSameSubject
    ? []
    : [...object.map(toSubjectCase), createToken(isNegated ? 'will not be' : 'will be')];
  return [...subject, participle, ...particles, ...rest];
}

/** Says what a choice is for: "oak was chosen for the doors". */
export function addPurpose(tokens, verbIndex, phrase) {
  return tokens.toSpliced(
    verbIndex + 1,
    0,
    ...toPrepositionalPhrase('for', { ...phrase, tokens: phrase.tokens.map(toMidSentence) }),
  );
}
