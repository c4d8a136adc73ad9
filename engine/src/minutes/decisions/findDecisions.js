import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { amendFigure } from './amendFigure.js';
import { canBeDecision } from './canBeDecision.js';
import { changesFigure } from './changesFigure.js';
import { composeDecision } from './composeDecision.js';
import { readProviso } from './findProviso.js';
import { groupExchanges } from './groupExchanges.js';
import { isContested } from './isContested.js';
import { isMereReport } from './isMereReport.js';
import { estimateConfidence, scoreDecision } from './scoreDecision.js';
import { scoreExchanges } from './scoreExchanges.js';

// Wording takes time, and is skipped where even a perfect line would hardly be a suggestion.
const MIN_CONFIDENCE = 0.2;
const MAX_COMPOSED_EXCHANGE_COUNT = 3;
const MIN_CITED_ASSENT = 0.3;

function isAssent(reply, statement) {
  // "Scrap the ramp" is a ruling too, but against the statement.
  const wasSettled = hasCue(statement, 'closure', 'settled') && !hasCue(statement, 'reversal');
  if (wasSettled && hasCue(reply, 'reversal')) return false;
  return (
    getProbability(reply, 'agree', 'decide') >= MIN_CITED_ASSENT ||
    hasCue(reply, 'consent', 'closure')
  );
}

/** What a line rests on: the sentence that it words, the likeliest one, and the assent to them. */
function listCitedSentences(exchanges, line) {
  const cited = exchanges
    .filter(({ statement }, index) => index === 0 || statement === line.statement)
    .flatMap(({ statement, link }) =>
      link && isAssent(link.reply, statement) ? [statement, link.reply] : statement,
    );
  return listUnique(cited).sort((first, second) => first.index - second.index);
}

/** Whether a likelier statement stands between a proposal and the assent that it relies on. */
function takesAssent(likelier, { statement, link }) {
  const { index } = likelier.statement;
  return (
    index > statement.index && index < link?.reply.index && !hasLikelyLabel(statement, 'decide')
  );
}

/** After "fifty" was proposed and "sixty" decided, the proposal must not word the line. */
function removeAmendedExchanges(exchanges) {
  const rulings = exchanges
    .map(({ statement }) => statement)
    .filter((statement) => hasLikelyLabel(statement, 'decide'));
  return exchanges.filter(
    ({ statement }) =>
      !rulings.some((ruling) => ruling.index > statement.index && changesFigure(statement, ruling)),
  );
}

/** A proviso or a corrected figure belongs to the line of the statement before it. */
function modifiesPrevious(statement, context) {
  const previous = context.sentences[statement.index - 1];
  if (!previous) return false;
  return Boolean(
    readProviso(statement, context.language.lexicon) ?? amendFigure(previous, context),
  );
}

/** Finds every candidate for a decision, each with its line and confidence. */
export function findDecisions(usedSentences, context) {
  const candidates = scoreExchanges(context).filter(
    ({ statement }) => !usedSentences.has(statement) && !modifiesPrevious(statement, context),
  );
  return groupExchanges(candidates, context).flatMap((group, index, groups) => {
    const exchanges = removeAmendedExchanges(group).slice(0, MAX_COMPOSED_EXCHANGE_COUNT);
    const [head] = exchanges;
    if (groups.slice(0, index).some(([likelier]) => takesAssent(likelier, head))) return [];
    const line =
      estimateConfidence(head, 1) >= MIN_CONFIDENCE && composeDecision(exchanges, context);
    if (!line || !canBeDecision(line.wording, context)) return [];
    const contestedLine = { ...line, isContested: isContested(line.statement, context) };
    const decision = {
      ...contestedLine,
      kind: 'decision',
      confidence: scoreDecision(head, contestedLine, context),
      spokenTerms: exchanges.flatMap(({ statement }) => statement.terms),
      sentences: listCitedSentences(exchanges, line),
    };
    return isMereReport(decision, exchanges, context) ? [] : decision;
  });
}
