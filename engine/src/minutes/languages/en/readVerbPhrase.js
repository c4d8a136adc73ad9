import { createToken, isNoun, isVerb } from '../../text/tokens.js';
import { findAgent } from './findAgent.js';
import { lexicon } from './lexicon.js';
import { readActive } from './readActive.js';
import { isParticiple } from './readCausative.js';
import { readComplement } from './readComplement.js';
import { readPassive, readSubject } from './readPassive.js';
import { analyzeTaskVerb, analyzeVerb } from './verbForms.js';

const { maps, words } = lexicon;

function isSkippedAdverb({ norm, pos }) {
  if (norm === 'never' || words.taskVerb.has(norm) || words.verbModifier.has(norm)) return false;
  return ['ADV', 'INTJ', 'DATE'].includes(pos) || ['all', 'both', 'each', 'please'].includes(norm);
}

/** The index of the first token from `start` that could be a verb. */
export function skipAdverbs(tokens, start) {
  let index = start;
  while (tokens[index] && isSkippedAdverb(tokens[index])) index++;
  return index;
}

/** "Deep clean" and "leak test" are one verb. */
function readCompoundVerb(tokens, index) {
  const [modifier, verb] = tokens.slice(index);
  if (!words.verbModifier.has(modifier.norm) || !words.taskVerb.has(verb?.norm)) return undefined;
  return {
    agent: findAgent(tokens, index),
    verb: `${modifier.norm}-${verb.norm}`,
    complement: readComplement(tokens, index + 2),
  };
}

/** The tagger takes many verbs for nouns, but a noun after "to" is a verb only if it has an object. */
function mayBeVerb(tokens, index) {
  const token = tokens[index];
  if (isVerb(token) || analyzeTaskVerb(token.norm)) return true;
  const hasObject = ['DET', 'PRON'].includes(tokens[index + 1]?.pos);
  return isNoun(token) && (tokens[index - 1].norm !== 'to' || hasObject);
}

/** The action after a "go and" or "need to" that starts at `index`. */
function readChainedVerb(tokens, index, chains) {
  const chain = chains.find(({ start }) => start === index);
  if (!chain) return undefined;
  const isSingleWord = chain.end === index + 1;
  const precedesTaskVerb = analyzeTaskVerb(tokens[chain.end]?.norm ?? '')?.form === 'base';
  return !isSingleWord || precedesTaskVerb ? readVerbPhrase(tokens, chain.end, chains) : undefined;
}

/** "Be fixed", "get fixed" and "needs fixing". */
function isPassive(verb, next) {
  const isGerund = next?.norm.endsWith('ing') && next.pos !== 'PRON';
  return (
    (['be', 'get', 'need'].includes(verb) && isParticiple(next)) ||
    (['need', 'want'].includes(verb) && isGerund)
  );
}

/** "Should have had" is about the past, and "will have finished" is not. */
function isPerfect(verb, previous, next) {
  const precedesParticiple = isParticiple(next) || ['had', 'been'].includes(next?.norm);
  return verb === 'have' && precedesParticiple && previous?.norm !== 'will';
}

/** An action whose object is the clause's subject: "the props come out", "the plan will be ready". */
function readIntransitive(tokens, index, verb) {
  const transitiveVerb = maps.intransitiveTask.get(`${verb} ${tokens[index + 1]?.norm}`);
  const subject = readSubject(tokens, index);
  if (transitiveVerb && subject.length > 0)
    return { ...readPassive(tokens, index, index + 1), verb: transitiveVerb };
  if (tokens[index].norm !== 'be') return undefined;
  if (
    tokens.slice(0, index).findLast(({ pos }) => pos !== 'AUX' && pos !== 'ADV')?.norm === 'there'
  )
    return { verb: 'provide', complement: readComplement(tokens, index + 1), isImplied: true };
  // "It will be off" is "have it off", whose particle selects the plain verb.
  const [particle, next] = readComplement(tokens, index + 1);
  const isPhrasal =
    words.removalParticle.has(particle?.norm) && [undefined, 'DATE', 'PUNCT'].includes(next?.pos);
  return isPhrasal
    ? { verb: 'have', complement: [...subject, particle], isImplied: true }
    : { verb: 'provide', complement: subject, isImplied: true };
}

/** Reads "the props must not be removed" as "do not remove the props". `tokens[index]` is its "not". */
function readProhibition(tokens, index, chains) {
  if (!words.obligingModal.has(tokens[index - 1]?.norm)) return undefined;
  const action = readVerbPhrase(tokens, index + 1, chains);
  if (!action?.isPassive || !analyzeTaskVerb(action.verb)) return undefined;
  const verb = createToken(action.verb, { pos: 'VERB', terms: [] });
  return { ...action, verb: 'do', complement: [tokens[index], verb, ...action.complement] };
}

function readMainVerb(tokens, index, chains) {
  const token = tokens[index];
  const verb = token.pos === 'AUX' ? token.lemma : analyzeVerb(token).lemma;
  const nextIndex = skipAdverbs(tokens, index + 1);
  const next = tokens[nextIndex];
  if (isPassive(verb, next)) return readPassive(tokens, index, nextIndex);
  if (isPerfect(verb, tokens[index - 1], next)) return undefined;
  if (verb === 'be' && next?.form === 'gerund') return readVerbPhrase(tokens, nextIndex, chains);
  const agent = findAgent(tokens, index);
  const mayHaveThingAsSubject = !agent || agent.norm === 'they';
  const intransitive = mayHaveThingAsSubject ? readIntransitive(tokens, index, verb) : undefined;
  return intransitive ?? readActive(tokens, index, { verb, agent });
}

/** Reads the action whose verb stands at `start`. `chains` are the matches of "go and", "need to". */
export function readVerbPhrase(tokens, start, chains) {
  const index = skipAdverbs(tokens, start);
  if (index >= tokens.length) return undefined;
  if (tokens[index].norm === 'not') return readProhibition(tokens, index, chains);
  const compoundVerbAction = readCompoundVerb(tokens, index);
  if (compoundVerbAction) return compoundVerbAction;
  if (!mayBeVerb(tokens, index)) return undefined;
  return readChainedVerb(tokens, index, chains) ?? readMainVerb(tokens, index, chains);
}
