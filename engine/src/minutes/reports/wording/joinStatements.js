import { hasMatch } from '../../text/patterns.js';
import { createToken } from '../../text/tokens.js';
import { isClause } from './contextDependence.js';
import { splitParts, startsWithMatch } from './splitParts.js';

/** Writes a semicolon for a comma between two main clauses. */
function repairCommaSplices(tokens, lexicon) {
  const { conditionMarker, reporting, splicedClause, subordinateStart } = lexicon.patterns;
  return splitParts(tokens, lexicon).flatMap((part, index, parts) => {
    const previous = parts[index - 1];
    const isSpliced =
      part[0].text === ',' &&
      startsWithMatch(part, splicedClause) &&
      isClause(previous) &&
      !startsWithMatch(previous, subordinateStart) &&
      ![conditionMarker, reporting].some((patterns) => hasMatch(previous, patterns));
    return isSpliced ? [{ ...part[0], text: ';' }, ...part.slice(1)] : part;
  });
}

function appendStatement(tokens, statement, { toMidSentence }) {
  const clauseOffset = tokens.at(-1).clauseIndex + 1;
  const continuation = statement
    .map(toMidSentence)
    .map((token) => ({ ...token, clauseIndex: clauseOffset + token.clauseIndex }));
  return [...tokens, createToken(';'), ...continuation];
}

/** Joins the tokens of statements that make sense only together into one written sentence. */
export function joinStatements(statements, language) {
  const tokens = statements.reduce((joined, next) => appendStatement(joined, next, language));
  return repairCommaSplices(tokens, language.lexicon);
}
