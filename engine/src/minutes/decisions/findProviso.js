import { hasLikelyLabel } from '../classifier/labels.js';
import { cleanTokens } from '../compose/cleanTokens.js';
import { listFollowing } from '../lines/sentenceFeatures.js';
import { hasMainClause } from '../reports/wording/listSpans.js';
import { splitParts } from '../reports/wording/splitParts.js';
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

/** The `{ sentence, tokens }` by which a statement's speaker, or whoever assents, restricts it. */
export function findProviso(statement, { sentences, language }) {
  for (const sentence of listFollowing(statement, PROVISO_WINDOW, sentences)) {
    const tokens = readProviso(sentence, language.lexicon);
    if (tokens?.length > 0) return { sentence, tokens: tokens.map(language.toMidSentence) };
    // A later proviso would belong to this sentence.
    if (sentence.nounTerms.length > 0 || sentence.dueDate) return undefined;
  }
  return undefined;
}
