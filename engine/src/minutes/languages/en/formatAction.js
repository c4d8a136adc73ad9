import { findMatches } from '../../text/patterns.js';
import { createToken, isNoun, isVerb, joinTokens } from '../../text/tokens.js';
import { findObjectHead, findPlainVerb } from '../findPlainVerb.js';
import { lexicon } from './lexicon.js';
import { neutralizeDeterminer, toMidSentence } from './nounPhrases.js';
import { analyzeTaskVerb } from './verbForms.js';
import { getNounClass } from './wordClasses.js';

const { maps, words } = lexicon;
const AFTER_PARTICLE_TAGS = ['ADP', 'PUNCT', 'CCONJ', 'SCONJ', 'PART', 'ADV', undefined];

/** The index of the "up" in "put up the sign" and "put the sign up", or -1. */
function findParticleIndex(complement) {
  const stepEnd = complement.findIndex((token) => isVerb(token) || token.pos === 'PUNCT');
  return complement.findIndex(
    ({ norm }, index) =>
      words.particle.has(norm) &&
      (stepEnd < 0 || index < stepEnd) &&
      (index === 0 || AFTER_PARTICLE_TAGS.includes(complement[index + 1]?.pos)),
  );
}

/** Writes the "relaid" of "dug up and relaid" as "relay", like the verb that it is joined to. */
function toImperative(token, index, tokens) {
  const verb = ['and', 'or'].includes(tokens[index - 1]?.norm) && analyzeTaskVerb(token.norm);
  const isStep =
    ['past', 'gerund'].includes(verb?.form) &&
    (verb.form === 'past' || isVerb(token)) &&
    !isNoun(tokens[index + 1]) &&
    !tokens.slice(0, index).some(isVerb);
  return isStep ? { ...token, text: verb.lemma } : token;
}

/** The subject of "they need filling" becomes the object of "fill them". */
function toObjectCase(token, index, tokens) {
  return index === 0 && token.norm === 'they' && !isVerb(tokens[1])
    ? { ...token, text: 'them' }
    : token;
}

/** Returns `[verb, complement]` with a particle beside its verb, and a plain verb for a spoken one. */
function selectWording(verb, tokens) {
  const index = findParticleIndex(tokens);
  const rest = index < 0 ? tokens : tokens.toSpliced(index, 1);
  const findVerb = (spoken) => findPlainVerb(spoken, findObjectHead(rest), lexicon, getNounClass);
  // "Put" and "stick" need a place.
  const isPlaceMissing =
    words.placingVerb.has(verb) && !tokens.some(({ pos }) => ['ADP', 'ADV'].includes(pos));
  if (index < 0) return [isPlaceMissing ? 'install' : (findVerb(verb) ?? verb), tokens];
  const isOnlyParticle =
    !words.directionParticle.has(tokens[index + 1]?.norm) && tokens[index + 1]?.norm !== 'of';
  const phrasalVerb = isOnlyParticle && findVerb(`${verb} ${tokens[index].norm}`);
  if (phrasalVerb) return [phrasalVerb, rest];
  const plainVerb = findPlainVerb(verb, undefined, lexicon) ?? verb;
  const isMovable =
    isOnlyParticle &&
    words.directionParticle.has(tokens[index].norm) &&
    tokens.slice(0, index).some(isNoun) &&
    tokens[index + 1]?.pos !== 'ADP' &&
    !words.particle.has(tokens[index + 1]?.norm) &&
    !['get', 'have'].includes(verb);
  return [plainVerb, isMovable ? [tokens[index], ...rest] : tokens];
}

/** Replaces an idiom of several words, such as "have a word with" or "give Bob a ring", with its plain verb. */
function replaceIdiom(verb, tokens) {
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

/** Writes an action as an instruction: verb first. */
export function formatAction({ verb, complement, dependentClause = [] }) {
  const tokens = [...complement, ...dependentClause]
    .map(toMidSentence)
    .map(neutralizeDeterminer)
    .map(toImperative)
    .map(toObjectCase);
  const [plainVerb, rest] = replaceIdiom(verb, tokens) ?? selectWording(verb, tokens);
  return joinTokens([createToken(plainVerb), ...rest]);
}

/** Writes what was chosen, after the `subject` that it was chosen for, if that was spoken. */
export function formatChoice(chosen, subject) {
  const choice = `proceed with ${joinTokens(chosen.map(neutralizeDeterminer))}`;
  return subject.length > 0 ? `${joinTokens(subject)}, ${choice}` : choice;
}

/** Turns "could the pipe run here" into "the pipe is to run here", and "let us not" into "do not". */
export function toAssertion(tokens, isQuestion) {
  const [prohibition] = findMatches(tokens, lexicon.patterns.prohibition);
  if (prohibition?.start === 0) return [createToken('do not'), ...tokens.slice(prohibition.end)];
  if (!isQuestion || tokens[0]?.pos !== 'AUX') return tokens;
  const verbIndex = tokens.findIndex(
    (token, index) =>
      index > 1 &&
      (isVerb(token) ||
        (index > 2 &&
          words.taskVerb.has(token.norm) &&
          !isNoun(tokens[index + 1]) &&
          !isVerb(tokens[index + 1]))),
  );
  if (verbIndex < 0) return tokens;
  const isModal = words.modal.has(tokens[0].norm);
  const link = isModal
    ? `${/[^s]s$|^they$/.test(tokens[verbIndex - 1].norm) ? 'are' : 'is'} to`
    : tokens[0].norm;
  return [...tokens.slice(1, verbIndex), createToken(link), ...tokens.slice(verbIndex)];
}
