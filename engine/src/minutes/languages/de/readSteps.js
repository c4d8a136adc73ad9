import { removeMatches } from '../../text/patterns.js';
import { createToken, isVerb, splitBefore } from '../../text/tokens.js';
import { trimClause } from './addContinuation.js';
import { lexicon } from './lexicon.js';
import { removeTaskPadding } from './removeTaskPadding.js';
import { getVerbClass } from './wordClasses.js';

const { patterns, words } = lexicon;

/** Finds the verb that carries the meaning, and puts a separated particle back on it. */
export function readMainVerb(conjunct, hasAgent) {
  const verbs = conjunct.filter(isVerb);
  const token =
    verbs.findLast(({ pos, lemma }) => pos === 'VERB' && !['lassen', 'tun'].includes(lemma)) ??
    verbs.at(-1);
  const isState = words.modal.has(token.lemma) || (words.stateVerb.has(token.lemma) && !hasAgent);
  const particle = conjunct.findLast(
    (candidate, index) =>
      words.particle.has(candidate.text) &&
      (index > conjunct.indexOf(token) || (isState && verbs.length > 1)) &&
      ['ADP', 'DATE', 'CCONJ', 'AUX', undefined].includes(conjunct[index + 1]?.pos),
  );
  const isRequired = token.lemma !== 'sein' || verbs.length > 1;
  const impliedVerb = isState && isRequired && lexicon.maps.verbByParticle.get(particle?.norm);
  if (impliedVerb || words.modal.has(token.lemma)) return { token, particle, verb: impliedVerb };
  const prefix = token.pos === 'VERB' ? particle?.norm : undefined;
  return { token, particle, verb: (prefix ?? '') + token.lemma };
}

function readConjunct(conjunct, agentTokens, hasAgent) {
  const { token, particle, verb } = readMainVerb(conjunct, hasAgent);
  const isKept = (candidate, index) =>
    !isVerb(candidate) &&
    candidate !== particle &&
    !agentTokens.includes(candidate) &&
    !(candidate.norm === 'um' && verb === 'kümmern') &&
    !(candidate.norm === 'zu' && isVerb(conjunct[index + 1]));
  const rest = removeMatches(removeTaskPadding(conjunct.filter(isKept)), patterns.padding);
  const isDelegated = token.lemma !== 'lassen' && conjunct.some(({ lemma }) => lemma === 'lassen');
  return { verb: isDelegated && verb ? `${verb} lassen` : verb, complement: trimClause(rest) };
}

/** "Bauen es aus und setzen es neu" becomes one action whose complement holds the first step. */
function joinConjuncts(conjuncts) {
  const workSteps = conjuncts.filter(
    ({ verb, complement }) =>
      verb &&
      getVerbClass(verb) !== 'travelling' &&
      !words.nonTaskVerb.has(verb) &&
      (!words.lightVerb.has(verb) || complement.some(({ isSubjectNoun }) => isSubjectNoun)),
  );
  const steps = workSteps.length > 0 ? workSteps : conjuncts.slice(-1);
  const earlierSteps = steps
    .slice(0, -1)
    .flatMap(({ verb, complement }) => [
      ...complement,
      createToken(verb, { pos: 'VERB', endsStep: true }),
    ]);
  return { verb: steps.at(-1).verb, complement: [...earlierSteps, ...steps.at(-1).complement] };
}

/** The `verb` and `complement` of a clause, which may join several steps with "und". */
export function readSteps(clause, agentTokens) {
  const isConjunctStart = (token, index) =>
    token.norm === 'und' &&
    clause.slice(0, index).some(({ pos }) => pos === 'VERB') &&
    splitBefore(clause.slice(index), ({ norm }) => norm === 'und')[0].some(isVerb);
  const conjuncts = splitBefore(clause, isConjunctStart);
  // "Die" is a thing in "die kommen raus", and a firm in "die kommen raus und messen".
  const hasAgent = agentTokens.some(({ norm }) => conjuncts.length > 1 || !words.anaphor.has(norm));
  return joinConjuncts(conjuncts.map((conjunct) => readConjunct(conjunct, agentTokens, hasAgent)));
}
