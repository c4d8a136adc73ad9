import { hasLikelyLabel } from '../classifier/labels.js';
import { findMatches, hasMatch } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';

/** "We ordered the lead" finishes an item that was to order it, and no other. */
function reportsPreparation({ tokens }, item, patterns) {
  return findMatches(tokens, patterns.preparation).some(
    ({ start }) =>
      countSharedTerms(tokens[start].terms, item.terms) === 0 &&
      !item.tokens.some(({ lemma }) => lemma === tokens[start].lemma),
  );
}

function isInconclusive(answer, item, { patterns, words }) {
  const [firstToken] = answer.tokens;
  const isConditional = words.provisoWord.has(firstToken.norm) && firstToken.pos !== 'ADP';
  return (
    isConditional ||
    hasMatch(answer.tokens, patterns.partialProgress) ||
    hasMatch(answer.tokens, patterns.uncertainStatus) ||
    reportsPreparation(answer, item, patterns)
  );
}

function isDenied(answer, { sentences, language }) {
  const reply = sentences[answer.index + 1];
  return (
    Boolean(reply) &&
    reply.speaker !== answer.speaker &&
    hasMatch(reply.tokens, language.lexicon.patterns.denial)
  );
}

/** Whether the `answers` about an earlier `item` are contradicted, or report less than completion. */
export function isCompletionInDoubt(answers, item, context) {
  if (answers.some((answer) => isDenied(answer, context))) return true;
  const inconclusiveAnswers = answers.filter((answer) =>
    isInconclusive(answer, item, context.language.lexicon),
  );
  const hasClearReport = answers.some(
    (answer) => !inconclusiveAnswers.includes(answer) && hasLikelyLabel(answer, 'done'),
  );
  return inconclusiveAnswers.length > 0 && !hasClearReport;
}
