import { findObjectHead, readDirectObject } from '../../compose/actionParts.js';
import { isAnaphor } from '../../compose/cleanTokens.js';
import { isPartyMention } from '../../sentences/attendees.js';
import { findMatches, hasMatch } from '../../text/patterns.js';
import { createToken, isNoun, isVerb } from '../../text/tokens.js';
import { findPlainVerb } from '../findPlainVerb.js';
import { lexicon } from './lexicon.js';
import { getNounClass } from './wordClasses.js';

const { maps, words } = lexicon;
const AFTER_PARTICLE_TAGS = ['ADP', 'PUNCT', 'CCONJ', 'SCONJ', 'PART', 'ADV', undefined];

/** The index of the "up" in "put up the sign" and "put the sign up", or -1. */
function findParticleIndex(complement) {
  const stepEnd = complement.findIndex(
    (token) => isVerb(token) || ['PUNCT', 'CCONJ'].includes(token.pos),
  );
  return complement.findIndex(
    ({ norm }, index) =>
      words.particle.has(norm) &&
      !words.article.has(complement[index - 1]?.norm) &&
      (stepEnd < 0 || index < stepEnd) &&
      (index === 0 || AFTER_PARTICLE_TAGS.includes(complement[index + 1]?.pos)),
  );
}

/** Moves a particle behind a pronoun ("put them in"), or up to a second one ("put the sign back up"). */
function splitPhrasalVerb(phrasalVerb, tokens) {
  const [verb, particle] = phrasalVerb.split(' ');
  const hasPronoun = tokens.length > 0 && isAnaphor(tokens, 0, lexicon);
  const endsInParticle = words.directionParticle.has(tokens.at(-1)?.norm);
  if (!words.directionParticle.has(particle) || !(hasPronoun || endsInParticle))
    return [phrasalVerb, tokens];
  return [verb, tokens.toSpliced(hasPronoun ? 1 : -1, 0, createToken(particle))];
}

/** Returns `[verb, complement]` with a particle beside its verb, and a plain verb for a spoken one. */
function replaceVerb(verb, tokens) {
  const index = findParticleIndex(tokens);
  const rest = index < 0 ? tokens : tokens.toSpliced(index, 1);
  const object =
    findObjectHead(rest, lexicon) ?? readDirectObject(rest, lexicon).find(isPartyMention);
  const findVerb = (spokenVerb) => findPlainVerb(spokenVerb, object, lexicon, getNounClass);
  // "Put" and "stick" need a location.
  const lacksLocation =
    words.placingVerb.has(verb) && !tokens.some(({ pos }) => ['ADP', 'ADV'].includes(pos));
  const simpleVerb = lacksLocation ? 'install' : verb;
  if (index < 0) return [findVerb(simpleVerb) ?? simpleVerb, tokens];
  const isOnlyParticle =
    !words.directionParticle.has(tokens[index + 1]?.norm) && tokens[index + 1]?.norm !== 'of';
  const phrasalVerb = isOnlyParticle && findVerb(`${verb} ${tokens[index].norm}`);
  if (phrasalVerb) return [phrasalVerb, rest];
  const plainVerb = findPlainVerb(verb, undefined, lexicon) ?? verb;
  const isMovable =
    isOnlyParticle &&
    !verb.includes(' ') &&
    words.directionParticle.has(tokens[index].norm) &&
    tokens.slice(0, index).some(isNoun) &&
    !['ADJ', 'ADV'].includes(tokens[index - 1].pos) &&
    tokens[index + 1]?.pos !== 'ADP' &&
    !words.particle.has(tokens[index + 1]?.norm) &&
    !['get', 'have'].includes(verb);
  return [plainVerb, isMovable ? [tokens[index], ...rest] : tokens];
}

/** Replaces an idiom of several words, such as "have a word with" or "give Bob a ring", with its plain verb. */
function replaceIdiom(verb, tokens) {
  const isConfirmation =
    words.lightVerb.has(verb) && hasMatch(tokens, lexicon.patterns.writtenForm);
  if (isConfirmation) return ['confirm', tokens];
  const [state] = findMatches(tokens, lexicon.patterns.orderedState);
  if (state && ['get', 'have', 'provide', 'put'].includes(verb))
    return [tokens[state.end - 1].norm, tokens.toSpliced(state.start, state.end - state.start)];
  const nounIndex = tokens.findIndex(
    ({ norm }, index) =>
      tokens[index - 1]?.norm === 'a' && maps.recipientIdiom.has(`${verb} ${norm}`),
  );
  if (nounIndex > 1)
    return [
      maps.recipientIdiom.get(`${verb} ${tokens[nounIndex].norm}`),
      tokens.toSpliced(nounIndex - 1, 2),
    ];
  const [idiom] = findMatches([createToken(verb), ...tokens], lexicon.idioms);
  return idiom?.start === 0
    ? [idiom.name.replaceAll('_', ' '), tokens.slice(idiom.end - 1)]
    : undefined;
}

/** Returns `[verb, complement]` as they are written, for a spoken verb and its complement. */
export function selectPlainWording(verb, tokens) {
  const isProhibition = verb === 'do' && tokens[0]?.norm === 'not';
  if (isProhibition) return [verb, tokens];
  return splitPhrasalVerb(...(replaceIdiom(verb, tokens) ?? replaceVerb(verb, tokens)));
}
