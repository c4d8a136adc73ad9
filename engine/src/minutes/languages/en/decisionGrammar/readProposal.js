import { findMatches } from '../../../text/patterns.js';
import { isCapitalized, isNoun, isVerb } from '../../../text/tokens.js';
import { measureLead } from '../../splitConjuncts.js';
import { lexicon } from '../lexicon.js';
import { analyzeVerb } from '../verbForms.js';

const { patterns, words } = lexicon;

/** "For the roof" can stand before "we will", whereas "until" makes it a dependent clause. */
const isAdverbial = (tokens) =>
  !tokens.some((token) => isVerb(token) || token.pos === 'SCONJ') &&
  (tokens.length === 0 || ['ADP', 'ADV', 'DATE'].includes(tokens[0].pos)) &&
  !words.conditionWord.has(tokens.at(-1)?.norm) &&
  !['so', 'as', 'where'].includes(tokens.at(-1)?.norm);

/** Reads "we could move the hoist" and "move the hoist" as `{ adverbial, verb, complement, isNegated }`. */
export function readProposal(clause) {
  const { start = 0, end = 0 } = findMatches(clause, patterns.proposalLead)[0] ?? {};
  const [adverbial, lead, token] = [clause.slice(0, start), clause.slice(start, end), clause[end]];
  // The tagger takes many verbs of site work for nouns.
  const isLedVerb = lead.length > 0 && (isVerb(token) || isNoun(token) || token?.pos === 'ADJ');
  const isImperative =
    isVerb(token) &&
    !isCapitalized(token) &&
    (token.form === 'base' || ['have', 'do'].includes(token.norm)) &&
    measureLead(clause, patterns.nounLikeVerb) === 0;
  if (!isAdverbial(adverbial) || !(isLedVerb || isImperative)) return undefined;
  // "Could we not" and "why not" propose the action itself.
  const isRhetorical = words.modal.has(lead[0]?.norm) || lead[0]?.norm === 'why';
  return {
    adverbial,
    verb: token.pos === 'AUX' ? token.lemma : analyzeVerb(token).lemma,
    isVerbCertain: token.pos !== 'ADJ',
    complement: clause.slice(end + 1),
    isNegated: !isRhetorical && lead.some(({ norm }) => ['not', 'never'].includes(norm)),
  };
}
