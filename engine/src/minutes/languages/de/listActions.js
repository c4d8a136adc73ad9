import { isListenerPronoun, isPersonalPronoun } from '../../compose/cleanTokens.js';
import { removeMatches } from '../../text/patterns.js';
import {
  createToken,
  isDate,
  isVerb,
  isWord,
  splitBefore,
  splitClauses,
  trimTokens,
} from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { patterns, words } = lexicon;
const AGENT_PRONOUNS = ['ich', 'wir', 'du', 'man', 'er', 'jemand', 'irgendwer', 'einer', 'ihr'];

const isFinite = (token) => isVerb(token) && !['participle', 'zuInfinitive'].includes(token.form);
const trimClause = (clause) =>
  trimTokens(
    clause,
    (token) => token.isDiscourseMarker,
    () => false,
  );

/** The tokens of the subject, if it is a person or firm. */
function findAgentTokens(clause, finiteVerb) {
  const hasNoPreposition = (index) =>
    clause[index - (clause[index - 1]?.pos === 'DET' ? 2 : 1)]?.pos !== 'ADP';
  const pronouns = clause.filter((token, index) => token.pos === 'PRON' && hasNoPreposition(index));
  const pronoun =
    AGENT_PRONOUNS.map((word) => pronouns.find(({ norm }) => norm === word)).find(Boolean) ??
    pronouns.find(({ text }) => text === 'Sie');
  if (pronoun) return [pronoun];
  const index = clause.findIndex(
    (token, position) => ['party', 'trade'].includes(token.kind) && hasNoPreposition(position),
  );
  if (index >= 0)
    return clause.slice(
      words.article.has(clause[index - 1]?.norm) &&
        (clause[index - 1].norm !== 'das' || index === 1)
        ? index - 1
        : index,
      index + 1,
    );
  // In "meine Jungs", the possessive shows who answers for the task, so it goes last.
  const crewIndex = clause.findIndex(
    ({ norm }, position) => position > 0 && words.crewNoun.has(norm) && hasNoPreposition(position),
  );
  if (crewIndex > 0 && isPersonalPronoun(clause[crewIndex - 1], lexicon))
    return [clause[crewIndex], clause[crewIndex - 1]];
  const candidates = finiteVerb?.form === 'base' ? ['die', 'sie'] : ['der', 'sie', 'die'];
  return pronouns
    .filter(({ norm }) => finiteVerb?.form !== 'firstPerson' && candidates.includes(norm))
    .slice(0, 1);
}

/** Finds the verb that carries the meaning, and puts a separated particle back on it. */
function readMainVerb(conjunct) {
  const verbs = conjunct.filter(isVerb);
  const token =
    verbs.findLast(({ pos, lemma }) => pos === 'VERB' && lemma !== 'lassen') ?? verbs.at(-1);
  const particle = conjunct.findLast(
    (candidate, index) =>
      words.particle.has(candidate.text) &&
      index > conjunct.indexOf(token) &&
      ['ADP', 'DATE', 'CCONJ', undefined].includes(conjunct[index + 1]?.pos),
  );
  if (!words.modal.has(token.lemma))
    return { token, particle, verb: (particle?.norm ?? '') + token.lemma };
  return { token, particle, verb: lexicon.maps.verbByParticle.get(particle?.norm) };
}

function readConjunct(conjunct, agentTokens) {
  const { token, particle, verb } = readMainVerb(conjunct);
  const isKept = (candidate, index) =>
    !isVerb(candidate) &&
    candidate !== particle &&
    !agentTokens.includes(candidate) &&
    !(candidate.norm === 'zu' && isVerb(conjunct[index + 1]));
  const rest = removeMatches(
    removeMatches(conjunct.filter(isKept), patterns.taskPadding),
    patterns.padding,
  );
  const isDelegated = token.lemma !== 'lassen' && conjunct.some(({ lemma }) => lemma === 'lassen');
  return { verb: isDelegated && verb ? `${verb} lassen` : verb, complement: trimClause(rest) };
}

/** "Bauen es aus und setzen es neu" becomes one action whose complement holds the first step. */
function joinConjuncts(conjuncts) {
  const meaningful = conjuncts.filter(
    ({ verb, complement }) =>
      verb && (!words.lightVerb.has(verb) || complement.some(({ isSubjectNoun }) => isSubjectNoun)),
  );
  const steps = meaningful.length > 0 ? meaningful : conjuncts.slice(-1);
  const earlier = steps
    .slice(0, -1)
    .flatMap(({ verb, complement }) => [
      ...complement,
      createToken(`${verb} und`, { pos: 'VERB' }),
    ]);
  return { verb: steps.at(-1).verb, complement: [...earlier, ...steps.at(-1).complement] };
}

function readClause(clause, dueDate) {
  const finiteVerb = clause.find(isFinite);
  const { token: mainVerb } = readMainVerb(clause);
  const hasLemma = (lemma) =>
    clause.some((token) => token !== mainVerb && isVerb(token) && token.lemma === lemma);
  const isParticiple = mainVerb.isParticiple && mainVerb !== finiteVerb;
  const isPassive =
    mainVerb.form === 'zuInfinitive'
      ? hasLemma('sein')
      : isParticiple && ['werden', 'sein', 'gehören'].some(hasLemma);
  const isPerfect =
    isParticiple && !['werden', 'gehören'].some(hasLemma) && !words.modal.has(finiteVerb?.lemma);
  if (finiteVerb?.form === 'past' && finiteVerb.lemma !== 'sollen') return undefined;
  if (isPerfect && !clause.includes(dueDate)) return undefined;
  const agentTokens = isPassive ? [] : findAgentTokens(clause, finiteVerb);
  const isConjunctStart = (token, index) =>
    token.norm === 'und' &&
    clause.slice(0, index).some(({ pos }) => pos === 'VERB') &&
    splitBefore(clause.slice(index), ({ norm }) => norm === 'und')[0].some(isVerb);
  const action = joinConjuncts(
    splitBefore(clause, isConjunctStart).map((conjunct) => readConjunct(conjunct, agentTokens)),
  );
  const agent = agentTokens.at(-1);
  // "Sie bekommen den Plan" and "ich brauche den Plan" both mean that someone else supplies it.
  if (words.receivingVerb.has(action.verb) || words.needingVerb.has(action.verb)) {
    const isSupplier = action.verb === 'schulden';
    const isOwedToSpeaker = clause.some((token) => isPersonalPronoun(token, lexicon));
    const isPossession =
      action.verb === 'haben' &&
      finiteVerb?.form !== 'subjunctive' &&
      !(agent && isListenerPronoun(agent, lexicon));
    if (isPossession && !words.questionWord.has(clause[0].norm)) return undefined;
    return {
      ...action,
      verb: action.verb === 'fehlen' && !isOwedToSpeaker ? 'ergänzen' : 'liefern',
      isImplied: true,
      isLed: action.verb !== 'haben',
      agent: isSupplier ? agent : undefined,
    };
  }
  const isLed = Boolean(agent) || words.modal.has(finiteVerb?.lemma) || isPassive;
  return action.verb && { ...action, agent, isLed, isPassive };
}

/** What follows the clause and belongs to it: a detail without a verb, or a dependent clause. */
function readContinuation(nextClause = []) {
  const tokens = trimClause(nextClause);
  if (tokens.length < 2 || !tokens.some(({ isSubjectNoun }) => isSubjectNoun)) return {};
  if (words.conditionWord.has(tokens[0].norm))
    return { dependentClause: removeMatches(tokens, patterns.padding) };
  const isDetail = !tokens.some(
    (token) => isVerb(token) || isDate(token) || isPersonalPronoun(token, lexicon),
  );
  return isDetail ? { dependentClause: tokens } : {};
}

/** Lists what a sentence says is to be done, each as `{ agent, verb, complement, isLed }`. */
export function listActions({ tokens, dueDate }) {
  return splitClauses(tokens).flatMap((spokenClause, index, clauses) => {
    const clause = trimClause(spokenClause.filter(isWord));
    const action =
      clause.some(isVerb) &&
      readClause(clause[0].pos === 'SCONJ' ? clause.slice(1) : clause, dueDate);
    return action
      ? { ...action, ...readContinuation(clauses[index + 1]), clauseIndex: clause[0].clauseIndex }
      : [];
  });
}
