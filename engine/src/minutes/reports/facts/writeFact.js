import { hasLikelyLabel } from '../../classifier/labels.js';
import { formatLabel } from '../../compose/findSubject.js';
import { writeStatement } from '../../compose/writeStatement.js';
import { countSharedTerms, getTerms } from '../../text/terms.js';
import { capitalizeText } from '../../text/tokens.js';
import { findRaisedSubject } from '../wording/addAntecedent.js';
import { isNote } from '../wording/contextDependence.js';
import { joinStatements } from '../wording/joinStatements.js';
import { isContested } from '../objections/classifyObjection.js';
import { writeAttribution, writeQuotation } from '../wording/writeAttribution.js';

/** Puts what was asked about before an answer that has no verb: "Piles: Forty so far". */
function writeNote(tokens, sentence, context) {
  const note = writeStatement(tokens, sentence.speaker, context);
  const subject = findRaisedSubject(sentence, context);
  const isAnswer = subject && countSharedTerms(subject.terms, getTerms(tokens)) === 0;
  return isAnswer
    ? `${capitalizeText(formatLabel(subject.extendedTokens, context.language))}: ${note}`
    : note;
}

/** The verb by which a fact is attributed, if it is one speaker's view and not common ground. */
function getAttributionVerb(sentence, context) {
  if (hasLikelyLabel(sentence, 'propose', 'hypothetical')) return 'suggestion';
  const isView = hasLikelyLabel(sentence, 'object', 'reject') || isContested(sentence, context);
  return isView ? 'statement' : undefined;
}

/** Writes a group of `selectFacts` as one sentence. */
export function writeFact(group, context) {
  const [{ sentence }] = group;
  const tokens = joinStatements(
    group.map((fact) => fact.tokens),
    context.language,
  );
  const verbKey = getAttributionVerb(sentence, context);
  if (isNote(tokens))
    return verbKey
      ? writeQuotation(verbKey, tokens, sentence.speaker, context)
      : writeNote(tokens, sentence, context);
  return verbKey
    ? writeAttribution(verbKey, tokens, sentence.speaker, context)
    : writeStatement(tokens, sentence.speaker, context);
}
