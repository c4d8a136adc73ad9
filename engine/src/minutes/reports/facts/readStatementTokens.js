import { findCue, hasCue, hasMatch } from '../../text/patterns.js';
import { createToken } from '../../text/tokens.js';
import { hasMainClause } from '../wording/listSpans.js';
import { replaceFigure } from '../wording/replaceFigure.js';
import { splitParts, startsWithMatch } from '../wording/splitParts.js';

function removeHeading(sentence) {
  const heading = findCue(sentence, 'standardHeading');
  const isHeaded = heading?.start === 0 && sentence.tokens[heading.end]?.pos === 'PUNCT';
  return sentence.tokens.slice(isHeaded ? heading.end : 0);
}

function isRestriction(sentence, lexicon) {
  return (
    startsWithMatch(sentence.tokens, lexicon.patterns.afterthought) ||
    (hasCue(sentence, 'condition') && !hasMainClause(splitParts(sentence.tokens, lexicon), lexicon))
  );
}

function correctFigure(tokens, correction, lexicon) {
  const isCorrection = hasMatch(correction.tokens, lexicon.patterns.figureCorrection);
  return (isCorrection && replaceFigure(tokens, correction, lexicon)) || tokens;
}

/** A sentence without a leading "Safety,", and with its speaker's afterthought: "Unless it rains." */
export function readStatementTokens(sentence, { sentences, language }) {
  const tokens = removeHeading(sentence);
  const next = sentences[sentence.index + 1];
  if (next?.turnIndex !== sentence.turnIndex) return tokens;
  if (!isRestriction(next, language.lexicon)) return correctFigure(tokens, next, language.lexicon);
  const comma = createToken(',', { terms: [], opensClause: true });
  return [...tokens, comma, ...next.tokens.map(language.toMidSentence)];
}
