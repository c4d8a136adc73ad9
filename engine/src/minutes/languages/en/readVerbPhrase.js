import { removeMatches } from '../../text/patterns.js';
import { createToken, isNoun, isVerb, isWord, trimTokens } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { isParticiple, readCausative, RECIPIENTS } from './readCausative.js';
import { readComplement } from './readComplement.js';
import { analyzeTaskVerb, analyzeVerb } from './verbForms.js';

const { maps, patterns, words } = lexicon;
const AGENT_PRONOUNS = ['i', 'we', 'you', 'he', 'she', 'they', 'someone', 'somebody'];

export const isAgent = (token) =>
  AGENT_PRONOUNS.includes(token.norm) || ['party', 'trade'].includes(token.kind);

export function skipAdverbs(tokens, start) {
  const isSkipped = (token) =>
    !words.taskVerb.has(token.norm) &&
    !words.verbModifier.has(token.norm) &&
    (['ADV', 'INTJ', 'DATE'].includes(token.pos) ||
      ['all', 'both', 'each', 'please'].includes(token.norm));
  let index = start;
  while (tokens[index] && isSkipped(tokens[index]) && tokens[index].norm !== 'never') index++;
  return index;
}

/** Who acts: the nearest person before the verb that no preposition governs. */
function findAgent(tokens, verbIndex) {
  const before = tokens.slice(0, verbIndex);
  const index = before.findLastIndex(
    (token, position) =>
      (isAgent(token) && before[position - 1]?.pos !== 'ADP') ||
      before[position - 1]?.norm === 'let',
  );
  return tokens[index]?.clauseIndex === tokens[verbIndex].clauseIndex ? tokens[index] : undefined;
}

/** The thing that the clause is about, where it is the subject: "the gate" in "the gate needs fixing". */
function readSubject(tokens, verbIndex) {
  const clause = tokens.filter(
    (token, index) => index <= verbIndex && token.clauseIndex === tokens[verbIndex].clauseIndex,
  );
  const end = clause.findIndex(
    (token) =>
      token.pos === 'AUX' || ['need', 'want', 'have', 'go', 'come', 'get'].includes(token.lemma),
  );
  const start =
    clause.slice(0, end).findLastIndex(({ lemma }) => words.reportingVerb.has(lemma)) + 1;
  return trimTokens(
    removeMatches(clause.slice(start, end), patterns.taskPadding),
    (token) => token.isDiscourseMarker || ['ADV', 'SCONJ', 'PART'].includes(token.pos),
  );
}

function readPassive(
  tokens,
  auxiliaryIndex,
  verbIndex,
  verb = analyzeVerb(tokens[verbIndex]).lemma,
) {
  const rest = readComplement(tokens, verbIndex + 1);
  const byIndex = rest.findIndex(
    ({ norm }, index) => norm === 'by' && rest.slice(index + 1, index + 3).some(isAgent),
  );
  const agent = byIndex < 0 ? undefined : rest.slice(byIndex).find(isAgent);
  return {
    agent,
    verb,
    isPassive: true,
    complement: [
      ...readSubject(tokens, auxiliaryIndex),
      ...(agent ? rest.slice(0, byIndex) : rest),
    ],
  };
}

/** "Deep clean" and "leak test" are one verb. */
const startsCompoundVerb = (tokens, index) =>
  words.verbModifier.has(tokens[index].norm) && words.taskVerb.has(tokens[index + 1]?.norm);

/** Reads the action whose verb stands at `start`. `chains` are the matches of "go and", "need to". */
export function readVerbPhrase(tokens, start, chains) {
  const index = skipAdverbs(tokens, start);
  const token = tokens[index];
  if (token && startsCompoundVerb(tokens, index))
    return {
      agent: findAgent(tokens, index),
      verb: `${token.norm}-${tokens[index + 1].norm}`,
      complement: readComplement(tokens, index + 2),
    };
  const mayBeVerb =
    isNoun(token) &&
    (tokens[index - 1].norm !== 'to' || ['DET', 'PRON'].includes(tokens[index + 1]?.pos));
  if (!token || !(isVerb(token) || mayBeVerb || analyzeTaskVerb(token.norm))) return undefined;
  const chain = chains.find((match) => match.start === index);
  const chained =
    chain &&
    (chain.end > index + 1 || analyzeTaskVerb(tokens[chain.end]?.norm ?? '')?.form === 'base') &&
    readVerbPhrase(tokens, chain.end, chains);
  if (chained) return chained;
  if (token.norm === 'do' && tokens[index + 1]?.norm === 'with')
    return { verb: 'provide', isImplied: true, complement: readComplement(tokens, index + 2) };
  const verb = token.pos === 'AUX' ? token.lemma : analyzeVerb(token).lemma;
  const nextIndex = skipAdverbs(tokens, index + 1);
  const next = tokens[nextIndex];
  const agent = findAgent(tokens, index);
  if (['be', 'get', 'need'].includes(verb) && isParticiple(next))
    return readPassive(tokens, index, nextIndex);
  if (['need', 'want'].includes(verb) && next?.norm.endsWith('ing') && next.pos !== 'PRON')
    return readPassive(tokens, index, nextIndex);
  // "Should have had" is about the past.
  if (
    verb === 'have' &&
    (isParticiple(next) || ['had', 'been'].includes(next?.norm)) &&
    tokens[index - 1]?.norm !== 'will'
  )
    return undefined;
  if (verb === 'be' && next?.form === 'gerund') return readVerbPhrase(tokens, nextIndex, chains);
  if (!agent || agent.norm === 'they') {
    const transitive = maps.intransitiveTask.get(`${verb} ${tokens[index + 1]?.norm}`);
    if (transitive && readSubject(tokens, index).length > 0)
      return readPassive(tokens, index, index + 1, transitive);
    if (verb === 'be' && token.norm === 'be')
      return { verb: 'provide', complement: readSubject(tokens, index), isImplied: true };
  }
  const complement = readComplement(tokens, index + 1);
  if (['need', 'want'].includes(verb) && !agent) {
    const causative = readCausative(verb, complement);
    if (causative.verb !== 'have') return causative;
    const purpose = [createToken('for', { pos: 'ADP' }), ...readSubject(tokens, index)];
    return {
      verb: 'provide',
      isImplied: true,
      complement:
        purpose.some(({ isSubjectNoun }) => isSubjectNoun) && complement.every(isWord)
          ? [...complement, ...purpose]
          : complement,
    };
  }
  if (['have', 'get', 'need', 'want'].includes(verb)) {
    const action = readCausative(verb, complement);
    return {
      agent,
      ...action,
      ...(['need', 'want'].includes(verb) && {
        agent: undefined,
        isImplied: action.verb === 'have',
      }),
    };
  }
  if (!RECIPIENTS.includes(complement[0]?.norm)) return { agent, verb, complement };
  const isReport = verb === 'let' && complement[1]?.norm === 'know';
  // "Give me till Friday" only asks for time.
  const isDelay =
    verb === 'give' &&
    complement.slice(1).every((word) => !word.isSubjectNoun && word.pos !== 'PRON');
  const hasOnlyRecipient = [undefined, 'PUNCT', 'CCONJ'].includes(complement[1]?.pos);
  if (hasOnlyRecipient && !words.taskVerb.has(verb)) return undefined;
  if (isDelay || (verb === 'let' && !isReport)) return undefined;
  return {
    agent,
    verb: maps.ditransitiveVerb.get(verb) ?? verb,
    complement: complement.slice(isReport ? 2 : 1),
  };
}
