import { findBest, weighFeatures } from '../text/collections.js';
import { isCoveredBy } from '../text/patterns.js';
import { isDate, splitClauses } from '../text/tokens.js';

const WEEK_RULES = ['thisWeek', 'nextWeek', 'startOfNextWeek', 'middleOfNextWeek', 'weekAfterNext'];
const DAY_RULES = ['dayOfMonth', 'bareOrdinal'];

const DATE_WEIGHTS = {
  isCorrection: 4,
  isReplacement: 4,
  isConsequence: 2,
  isDeadline: 1.5,
  isDayOfMonth: 1,
  isWholeWeek: -1,
  isInSubordinateClause: -3,
  isBareDate: 1.2,
  isEventDate: -3,
  position: 0.01,
};

/** Whether the date is ruled out ("not Thursday") or only recalled ("I said Friday"). */
export function isSuperseded(token, { tokens, cues }, language) {
  const clauseCues = cues.filter(({ start }) => tokens[start].clauseIndex === token.clauseIndex);
  const coversDate = (name) =>
    cues.some((cue) => cue.name === name && tokens.slice(cue.start, cue.end).includes(token));
  if (coversDate('affirmedDate')) return false;
  return (
    coversDate('supersededDate') ||
    isInPastClause(token, { tokens }, language) ||
    clauseCues.some(({ name }) => name === 'negation')
  );
}

/** "It went out Friday" speaks of the Friday before, whatever day the phrase alone would give. */
function isInPastClause(token, { tokens }, { isPastTense }) {
  return (
    token.kind !== 'deadline' &&
    isPastTense(tokens.filter(({ clauseIndex }) => clauseIndex === token.clauseIndex))
  );
}

/** "I can't do it by Friday" refuses the day, whereas "I can't do it until Friday" offers it. */
function isRefused(token, { tokens }, { patterns, words }) {
  const [preposition] = token.norm.split(' ');
  return (
    !words.earliestDateMarker.has(preposition) && isCoveredBy(token, tokens, patterns.refusedDate)
  );
}

/** What its own sentence says about the role of a date. */
export function describeDate(token, sentence, { patterns }) {
  const position = sentence.tokens.indexOf(token);
  const clause = splitClauses(sentence.tokens).find((tokens) => tokens.includes(token));
  const isCorrection = sentence.cues.some(
    ({ name, end }) => name === 'correction' && end <= position,
  );
  return {
    isCorrection,
    isReplacement: isCoveredBy(token, sentence.tokens, patterns.replacementDate),
    isConsequence: isCoveredBy(token, sentence.tokens, patterns.consequentDate),
    isDeadline: token.kind === 'deadline',
    isDayOfMonth: DAY_RULES.includes(token.rule),
    isWholeWeek: WEEK_RULES.includes(token.rule) && !token.weekday,
    isInSubordinateClause: clause.slice(0, 2).some(({ pos }) => pos === 'SCONJ'),
    isBareDate: isCoveredBy(token, sentence.tokens, patterns.bareDate),
    isEventDate: isCoveredBy(token, sentence.tokens, patterns.eventDate),
  };
}

/** The DATE tokens of a sentence on which something could be due. */
export function listPossibleDates(sentence, lexicon) {
  return (
    sentence.tokens
      .filter((token) => isDate(token) && (token.date || token.rule === 'nextMeeting'))
      // "After the 20th" and "the day before Friday's pour" name a day on which nothing is due.
      .filter((token) => !isCoveredBy(token, sentence.tokens, lexicon.patterns.referenceDate))
      .filter((token) => !isRefused(token, sentence, lexicon))
  );
}

/** The DATE token that a sentence gives as a deadline, if any. */
export function selectDueDate(sentence, language) {
  const { lexicon } = language;
  return findBest(
    listPossibleDates(sentence, lexicon).filter(
      (token) => !isSuperseded(token, sentence, language),
    ),
    (token) =>
      weighFeatures(
        { ...describeDate(token, sentence, lexicon), position: sentence.tokens.indexOf(token) },
        DATE_WEIGHTS,
      ),
  );
}
