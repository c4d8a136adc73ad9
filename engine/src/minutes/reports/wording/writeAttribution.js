import { writeClause } from '../../compose/writeStatement.js';
import { getSpeakerParty } from '../../sentences/attendees.js';
import { rewritePhrases } from '../../text/rewritePhrases.js';
import { capitalizeText, joinTokens } from '../../text/tokens.js';
import { formatWording } from './formatWording.js';

function describeSource(verbKey, speaker, context) {
  const { name } = getSpeakerParty(speaker, context.parties);
  return { name, verb: formatWording(verbKey, {}, context) };
}

/** Writes "Pia Lindqvist stated that …", unless the statement names its speaker anyway. */
export function writeAttribution(verbKey, tokens, speaker, context) {
  const [first, ...rest] = rewritePhrases(tokens, context.language.lexicon.maps.reportedPhrase);
  const opener = first.pos === 'PROPN' ? first : context.language.toMidSentence(first, 0, tokens);
  const clause = writeClause([opener, ...rest], speaker, context);
  const statement = capitalizeText(clause);
  const source = describeSource(verbKey, speaker, context);
  return statement.includes(source.name) || context.isMonologue
    ? statement
    : formatWording('attribution', { ...source, clause, statement }, context);
}

export function writeQuotation(verbKey, tokens, speaker, context) {
  const statement = capitalizeText(joinTokens(tokens));
  const source = describeSource(verbKey, speaker, context);
  return formatWording('quotation', { ...source, statement }, context);
}
