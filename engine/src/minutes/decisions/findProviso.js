import { hasLikelyLabel } from '../classifier/labels.js';
import { cleanTokens } from '../compose/cleanTokens.js';
import { listFollowing } from '../lines/sentenceFeatures.js';
import { hasMainClause } from '../reports/wording/listSpans.js';
import { splitParts } from '../reports/wording/splitParts.js';
import { isFirstPerson } from '../reports/wording/wordClasses.js';
import { findMatches, hasCue, hasMatch } from '../text/patterns.js';
import { isWord } from '../text/tokens.js';

const PROVISO_WINDOW = 3;

function findProvisoStart(tokens, lexicon) {
  const [restriction] = findMatches(tokens, lexicon.patterns.afterthought);
  if (restriction) return restriction.start;
  const [condition] = findMatches(tokens, lexicon.patterns.plainCondition);
  const isDependent =
    condition && !hasMainClause(splitParts(tokens.slice(condition.start), lexicon), lexicon);
  return isDependent ? condition.start : undefined;
}

/** The restriction in a sentence that holds nothing else but assent: "Yes, but only if they pay". */
export function readProviso(sentence, lexicon) {
  const { tokens, isQuestion } = sentence;
  const start = findProvisoStart(tokens, lexicon);
  if (start === undefined || isQuestion || hasMatch(tokens, lexicon.patterns.idiomaticCondition))
    return undefined;
  const lead = tokens.slice(0, start).filter(isWord);
  const isAssent =
    hasLikelyLabel(sentence, 'agree') ||
    hasCue(sentence, 'assent', 'consent') ||
    lead.every(({ isDiscourseMarker }) => isDiscourseMarker);
  const isBare = isAssent && !lead.some(({ isSubjectNoun }) => isSubjectNoun);
  return isBare ? cleanTokens(tokens.slice(start), lexicon) : undefined;
}

/** The condition of the question that a statement answers: "What if the cubes fail?" "Then we…" */
function findAskedCondition(statement, { sentences, language }) {
  const { contingencyQuestion, consequenceLead } = language.lexicon.patterns;
  const sentence = sentences[statement.index - 1];
  if (!sentence?.isQuestion || !hasMatch(statement.tokens, consequenceLead)) return undefined;
  const [lead] = findMatches(sentence.tokens, contingencyQuestion);
  const tokens = lead && sentence.tokens.slice(lead.end);
  // "What if we use zinc?" is a proposal.
  const isCondition = tokens && !tokens.some((token) => isFirstPerson(token, language.lexicon));
  return isCondition ? { sentence, tokens } : undefined;
}

function findLaterProviso(statement, { sentences, language }) {
  for (const sentence of listFollowing(statement, PROVISO_WINDOW, sentences)) {
    const tokens = readProviso(sentence, language.lexicon);
    if (tokens?.length > 0) return { sentence, tokens: tokens.map(language.toMidSentence) };
    // A later proviso would belong to this sentence.
    if (sentence.nounTerms.length > 0 || sentence.dueDate) return undefined;
  }
  return undefined;
}

/** The `{ sentence, tokens }` of a condition that restricts a statement from outside its own sentence. */
export function findProviso(statement, context) {
  return findAskedCondition(statement, context) ?? findLaterProviso(statement, context);
}
