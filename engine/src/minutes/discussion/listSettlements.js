import { cleanTokens } from '../compose/cleanTokens.js';
import { limitWords } from '../compose/limitWords.js';
import { writeStatement } from '../compose/writeStatement.js';
import { splitWrittenTokens } from '../decisions/compareDecisions.js';
import { describeGaps } from '../decisions/describeQuality.js';
import { measureLead } from '../languages/splitConjuncts.js';
import { isFigure } from '../reports/wording/wordClasses.js';
import { findMatches, hasCue, hasMatch, removeMatches } from '../text/patterns.js';
import { rewritePhrases } from '../text/rewritePhrases.js';
import { getNounTerms, getTerms } from '../text/terms.js';
import { isAsserted, isComplete, trimRunOn } from './clauses.js';

/** Lists `{ start, end }` for the words that open a settling clause: "we will use", "the case has to be". */
function listLeads({ tokens, phrases }, { patterns }) {
  const subjectLeads = phrases
    .filter(({ preposition }) => !preposition)
    .flatMap(({ start, extendedTokens }) => {
      const subjectEnd = start + extendedTokens.length;
      const length = measureLead(tokens.slice(subjectEnd), patterns.settlingPredicate);
      return length > 0 ? { start, end: subjectEnd + length, hasOwnSubject: true } : [];
    });
  return [
    ...findMatches(tokens, patterns.settlingLead),
    ...findMatches(tokens, patterns.statingLead).map((lead) => ({ ...lead, hasOwnSubject: true })),
    ...subjectLeads,
  ].filter((lead, index, leads) => leads.findIndex(({ start }) => start === lead.start) === index);
}

/** The `tokens` and `form` of the statement that a lead opens, if that settles something by itself. */
function readSettlement({ start, end, hasOwnSubject }, sentence, language) {
  const { lexicon } = language;
  const { deliberation, procedure, decisionPreamble } = lexicon.patterns;
  const complement = trimRunOn(sentence.tokens.slice(end), lexicon);
  if (complement.length === 0 || !isAsserted(start, sentence, lexicon)) return undefined;
  const lead = rewritePhrases(
    rewritePhrases(sentence.tokens.slice(start, end), lexicon.maps.impersonalLead),
    lexicon.maps.groupPossessive,
  );
  const clause = cleanTokens([...lead, ...complement], lexicon);
  if (!isComplete(clause, lexicon) || hasMatch(clause, deliberation) || hasMatch(clause, procedure))
    return undefined;
  const tokens = removeMatches(clause, decisionPreamble);
  // "The case should be rubber" is printed as it was said.
  return hasOwnSubject ? { tokens, form: 'clause' } : language.toDecisionStatement(tokens, false);
}

/**
 * The decision lines of the clauses that settle something in their own words. Nothing is filled in
 * from other sentences, since in open discussion such a guess is mostly wrong.
 */
export function listSettlements(statement, context) {
  const { language } = context;
  const { lexicon } = language;
  if (statement.isQuestion && !hasCue(statement, 'conclusion', 'closure', 'decisionLead'))
    return [];
  return listLeads(statement, lexicon).flatMap((lead) => {
    const wording = readSettlement(lead, statement, language);
    if (!wording || Object.values(describeGaps(wording, language)).some(Boolean)) return [];
    return {
      kind: 'decision',
      text: limitWords(writeStatement(wording.tokens, statement.speaker, context), lexicon),
      statement,
      tokens: splitWrittenTokens(wording.tokens),
      hasOwnSubject: Boolean(lead.hasOwnSubject),
      hasFigure: wording.tokens.some((token) => isFigure(token, lexicon)),
      terms: getTerms(wording.tokens),
      nounTerms: getNounTerms(wording.tokens),
      subjectTerms: [],
      spokenTerms: [],
      sentences: [statement],
      sources: [],
    };
  });
}
