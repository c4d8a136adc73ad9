import { createToken, isCapitalized, isNoun, isVerb } from '../../../text/tokens.js';
import { measureLead, splitConjuncts } from '../../splitConjuncts.js';
import { lexicon } from '../lexicon.js';
import { neutralizeDeterminer, toMidSentence } from '../nounPhrases.js';
import { analyzeTaskVerb } from '../verbForms.js';
import { readNounPhrase } from './readNounPhrase.js';
import { readProposal } from './readProposal.js';
import { toAssertion } from './toAssertion.js';
import { toChoiceStatement, toPassive } from './toPassive.js';

const { patterns, words } = lexicon;

/** "Goes to the yard" has lost its subject, whereas in "sample two is approved" the tagger erred. */
const lacksSubject = ([first, ...rest]) =>
  first.pos === 'AUX' || (isVerb(first) && !isCapitalized(first) && !rest.some(isVerb));

/** "Moves" after a noun is a verb, and so is "filling" in "we are cutting it out and filling it". */
function correctVerb(token, index, tokens) {
  // The tagger takes the subject of "the roundabout moves three metres" for an adjective.
  const followsSubject =
    isNoun(tokens[index - 1]) ||
    (tokens[index - 1]?.pos === 'ADJ' && tokens[index + 1]?.pos === 'NUM');
  if (words.decidingVerb.has(token.norm) && followsSubject) return { ...token, pos: 'VERB' };
  const isProgressive = measureLead(tokens, patterns.progressiveLead) > 0;
  const verb = isProgressive && tokens[index - 1]?.norm === 'and' && analyzeTaskVerb(token.norm);
  return verb?.form === 'gerund' ? { ...token, ...verb, pos: 'VERB', form: 'base' } : token;
}

/** The form that fits every proposal: "it was decided to carry on downstream". */
function toResolution({ verb, complement, isNegated }, isContinuation) {
  const lead = [
    !isContinuation && 'it was decided',
    isNegated && 'not',
    (isNegated || !isContinuation) && 'to',
  ];
  const plainVerb =
    verb !== 'get' && (words.wishingVerb.has(verb) || words.choosingVerb.has(verb)) ? 'have' : verb;
  return [...[...lead.filter(Boolean), plainVerb].map((text) => createToken(text)), ...complement];
}

/** States a clause that has no finite verb, such as "the grey one", as a choice. */
function completeFragment(clause, continuation) {
  const rest = clause.slice(readNounPhrase(clause).length);
  const isChoice =
    !rest.some((token) => isVerb(token) && token.form !== 'gerund') &&
    !['ADP', 'SCONJ', 'PART', 'PRON'].includes(clause[0].pos);
  if (!isChoice) return undefined;
  const statement = toChoiceStatement(clause, 'agreed');
  // "Agreed: plastic sheet, floor to ceiling" keeps together what a verb would split.
  return continuation.length > 0 && statement.at(-1).kind === 'choice'
    ? [createToken('agreed:', { kind: 'choiceLead' }), ...clause, ...continuation]
    : [...statement, ...continuation];
}

/** Rewrites each conjunct that is a proposal with `writeProposal`. Returns undefined if one fails. */
function rewriteProposals(conjuncts, writeProposal) {
  const parts = conjuncts.map(({ connective, body, proposal }, index) => {
    if (!proposal) return [...connective, ...body];
    const clause = writeProposal(proposal, Boolean(conjuncts[index - 1]?.proposal));
    return clause && [...connective, ...proposal.adverbial, ...clause];
  });
  return parts.every(Boolean) ? parts.flat() : undefined;
}

/** Writes a spoken proposal or ruling as a statement. Returns its `tokens` and the `form` that it got. */
export function toDecisionStatement(spokenTokens, isQuestion) {
  const tokens = spokenTokens
    .slice(measureLead(spokenTokens, patterns.choiceLead))
    .map(toMidSentence)
    .map(neutralizeDeterminer)
    .map(correctVerb);
  const startsConjunct = ({ norm }, index) =>
    norm === 'and' && readProposal(tokens.slice(index + 1))?.adverbial.length === 0;
  const parts = splitConjuncts(tokens, startsConjunct);
  const mainIndex = parts.findIndex(({ body }) => body.some(isVerb) || readProposal(body));
  // After "the crane stays", "and lift from there" is no proposal of its own.
  const isProposed = mainIndex >= 0 && readProposal(parts[mainIndex].body);
  const conjuncts = parts.map((part) => ({
    ...part,
    proposal: (isProposed || !isVerb(part.body[0])) && readProposal(part.body),
  }));
  if (conjuncts.some(({ proposal }) => proposal)) {
    const passive = rewriteProposals(conjuncts, toPassive);
    return passive
      ? { form: 'passive', tokens: passive }
      : { form: 'resolution', tokens: rewriteProposals(conjuncts, toResolution) };
  }
  const choice =
    conjuncts.length > 0 &&
    mainIndex <= 0 &&
    completeFragment(conjuncts[0].body, tokens.slice(tokens.indexOf(conjuncts[0].body.at(-1)) + 1));
  if (choice) return { form: 'choice', tokens: choice };
  const clause = mainIndex < 0 ? tokens : toAssertion(tokens, isQuestion);
  const hasMainClause = parts.some(({ body }) => body.some(isVerb) && body[0].pos !== 'SCONJ');
  return {
    form: hasMainClause && !lacksSubject(clause) ? 'clause' : 'fragment',
    tokens: clause,
  };
}
