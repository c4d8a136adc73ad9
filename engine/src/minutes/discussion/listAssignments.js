import { isListenerPronoun, isPersonalPronoun, trimPhrase } from '../compose/cleanTokens.js';
import { limitWords } from '../compose/limitWords.js';
import { getSpeakerParty } from '../sentences/attendees.js';
import { findMatches, hasMatch } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { capitalizeText, createToken, isVerb, joinTokens } from '../text/tokens.js';
import { isAsserted, isComplete, trimRunOn } from './clauses.js';

const MAX_ADDRESS_DISTANCE = 2;

/** The speaker for "I", and else the party that is the agent or was just addressed as "you". */
function findOwner({ agent }, sentence, { parties, language: { lexicon } }) {
  if (!agent) return undefined;
  if (lexicon.words.speakerPronoun.has(agent.norm))
    return { ...getSpeakerParty(sentence.speaker, parties), sentence };
  const index = sentence.tokens.indexOf(agent);
  const address = isListenerPronoun(agent, lexicon)
    ? sentence.tokens.slice(Math.max(0, index - MAX_ADDRESS_DISTANCE), index)
    : [agent];
  const party = address.findLast((token) => token.party)?.party;
  return party && { ...party, sentence };
}

function isAssignment(action, sentence, lexicon) {
  const start = sentence.tokens.findIndex(({ clauseIndex }) => clauseIndex === action.clauseIndex);
  const agentIndex = sentence.tokens.indexOf(action.agent);
  return (
    !action.isSecondary &&
    !action.isImplied &&
    !hasMatch([createToken(action.verb)], lexicon.patterns.passingAction) &&
    !sentence.cues.some(
      ({ name, start }) =>
        name === 'negation' && sentence.tokens[start].clauseIndex === action.clauseIndex,
    ) &&
    isAsserted(Math.max(start, agentIndex), sentence, lexicon)
  );
}

/** "And Sam the budget" has the verb of the assignment before it, so its line names only the work. */
function listEllipticalActions({ tokens }, lexicon) {
  return findMatches(tokens, lexicon.patterns.ellipticalHandout)
    .map(({ start, end }) => ({
      agent: tokens.slice(start, end).find(({ party }) => party),
      complement: trimRunOn(tokens.slice(end + 1), lexicon),
    }))
    .filter(({ complement }) => !complement.some(isVerb));
}

function createLine(action, statement, context) {
  const { lexicon, formatAction, stemWord } = context.language;
  const complement = trimPhrase(trimRunOn(action.complement, lexicon), lexicon, () => false);
  if (
    !isComplete(complement, lexicon) ||
    complement.some((token) => isPersonalPronoun(token, lexicon))
  )
    return [];
  const text = action.verb
    ? formatAction({ verb: action.verb, complement })
    : joinTokens(complement);
  return {
    kind: 'openItem',
    text: capitalizeText(limitWords(text, lexicon)),
    statement,
    action,
    owner: findOwner(action, statement, context),
    dueDate: statement.dueDate?.rule === 'nextMeeting' ? statement.dueDate : undefined,
    verbTerms: action.verb ? [stemWord(action.verb)] : [],
    terms: getNounTerms(complement),
    subjectTerms: [],
    sentences: [statement],
    sources: [],
  };
}

/** The task lines that a sentence gives in its own words, of which it may hold several. */
export function listAssignments(statement, context) {
  const { lexicon, listActions } = context.language;
  return [
    ...listActions(statement).filter((action) => isAssignment(action, statement, lexicon)),
    ...listEllipticalActions(statement, lexicon),
  ]
    .flatMap((action) => createLine(action, statement, context))
    .filter(
      (line, index, lines) =>
        lines.findIndex(({ terms }) => terms.join() === line.terms.join()) === index,
    );
}
