import { removeMatches } from '../../text/patterns.js';
import { trimTokens } from '../../text/tokens.js';
import { isAgent } from './findAgent.js';
import { lexicon } from './lexicon.js';
import { toActiveSteps } from './readCausative.js';
import { readComplement } from './readComplement.js';
import { analyzeVerb } from './verbForms.js';

const { patterns, words } = lexicon;
const SEMI_AUXILIARIES = ['need', 'want', 'have', 'go', 'come', 'get'];
// An article may stand between "by" and the agent.
const MAX_AGENT_DISTANCE = 2;

/** The thing that the clause is about, where it is the subject: "the gate" in "the gate needs fixing". */
export function readSubject(tokens, verbIndex) {
  const clause = tokens.filter(
    (token, index) => index <= verbIndex && token.clauseIndex === tokens[verbIndex].clauseIndex,
  );
  const end = clause.findIndex(
    ({ pos, lemma }) => pos === 'AUX' || SEMI_AUXILIARIES.includes(lemma),
  );
  const start =
    clause.slice(0, end).findLastIndex(({ lemma }) => words.reportingVerb.has(lemma)) + 1;
  return trimTokens(
    removeMatches(clause.slice(start, end), patterns.taskPadding),
    (token) => token.isDiscourseMarker || ['ADV', 'SCONJ', 'PART'].includes(token.pos),
  );
}

/** Reads "the gate has to be fixed by the joiner" as "fix the gate", with the joiner as its agent. */
export function readPassive(tokens, auxiliaryIndex, verbIndex) {
  const rest = readComplement(tokens, verbIndex + 1);
  const byIndex = rest.findIndex(
    ({ norm }, index) =>
      norm === 'by' && rest.slice(index + 1, index + 1 + MAX_AGENT_DISTANCE).some(isAgent),
  );
  const agent = byIndex < 0 ? undefined : rest.slice(byIndex).find(isAgent);
  return {
    agent,
    verb: analyzeVerb(tokens[verbIndex]).lemma,
    isPassive: true,
    complement: [
      ...readSubject(tokens, auxiliaryIndex),
      ...toActiveSteps(agent ? rest.slice(0, byIndex) : rest),
    ],
  };
}
