import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { hasMatch, isCoveredBy } from '../text/patterns.js';
import { countWords, isDate } from '../text/tokens.js';
import { getComingWeekday, getDayInWeek } from './dateRules.js';
import { formatDay } from './markDates.js';

const MAX_LOOKBACK = 3;
const MAX_GAP_WORDS = 4;
const MAX_ASSENT_WORDS = 2;
const MAX_DAY_SHIFT = 7;
const LATER_WEEK_RULES = [
  'nextWeek',
  'startOfNextWeek',
  'middleOfNextWeek',
  'weekAfterNext',
  'calendarWeek',
  'weekOfDay',
  'weekOfMonth',
  'inWeeks',
];
const MONTH_RULES = ['dayOfMonth', 'startOfMonth', 'middleOfMonth', 'endOfMonth'];

const RELATIVE_RULES = {
  sameDay: (anchorDay) => anchorDay,
  precedingDay: (anchorDay) => addDays(anchorDay, -1),
  followingDay: (anchorDay) => addDays(anchorDay, 1),
  followingWeek: (anchorDay) => addDays(anchorDay, 7),
  followingWeekday: getComingWeekday,
};

/** The last date before `token`, with its sentence and the tokens between the two. */
function findAnchor(token, window) {
  const tokens = window.flatMap((sentence) => sentence.tokens);
  const preceding = tokens.slice(0, tokens.indexOf(token));
  const index = preceding.findLastIndex(({ date }) => date);
  if (index < 0) return undefined;
  return {
    token: preceding[index],
    sentence: window.find((sentence) => sentence.tokens.includes(preceding[index])),
    gapTokens: preceding.slice(index + 1),
  };
}

/** Whether the last sentence of `window` specifies a day in the week of `anchor`. */
function isRefinement(anchor, window, { patterns }) {
  const isSameSpeaker = ({ speaker }) => speaker === anchor.sentence.speaker;
  const answersWeekQuestion =
    anchor.sentence === window.at(-2) &&
    anchor.sentence.isQuestion &&
    anchor.token.isInexact &&
    countWords(anchor.gapTokens) <= MAX_ASSENT_WORDS;
  if (answersWeekQuestion) return true;
  return (
    isSameSpeaker(window.at(-1)) &&
    countWords(anchor.gapTokens) <= MAX_GAP_WORDS &&
    !anchor.gapTokens.some(({ pos }) => pos === 'CCONJ') &&
    window
      .slice(window.indexOf(anchor.sentence))
      .every(
        (sentence) => isSameSpeaker(sentence) || hasMatch(sentence.tokens, patterns.dayQuestion),
      )
  );
}

/** "End of July?" "The thirtieth." names a day of July, whatever the month of the meeting. */
function getDayInAnchorMonth(token, { date, rule }) {
  if (!token.date || token.weekday || !MONTH_RULES.includes(rule) || token.date > date)
    return undefined;
  const [day, anchorDay] = [parseISO(token.date).getDate(), parseISO(date)];
  return Math.abs(day - anchorDay.getDate()) <= MAX_DAY_SHIFT ? setDate(anchorDay, day) : undefined;
}

function resolveAnchoredDay(token, window, lexicon) {
  const anchor = findAnchor(token, window);
  if (!anchor) return undefined;
  const { date, rule, weekday = 0 } = anchor.token;
  if (token.rule in RELATIVE_RULES)
    return RELATIVE_RULES[token.rule](parseISO(date), token.weekday);
  if (token.rule === 'timeOfDay') {
    const isNearby =
      anchor.sentence === window.at(-1) || countWords(anchor.gapTokens) <= MAX_GAP_WORDS;
    return isNearby ? parseISO(date) : undefined;
  }
  if (token.rule === 'bareOrdinal') return getDayInAnchorMonth(token, anchor.token);
  // "Next week, exceptionally on Wednesday" is one phrase.
  const continuesAnchor =
    anchor.sentence === window.at(-1) &&
    anchor.gapTokens.every(({ pos }) => pos === 'ADV' || pos === 'ADJ' || pos === 'PUNCT');
  const isBareWeekday =
    token.rule === 'weekday' &&
    (continuesAnchor || isCoveredBy(token, window.at(-1).tokens, lexicon.patterns.bareDate));
  if (!isBareWeekday || !isRefinement(anchor, window, lexicon)) return undefined;
  if (hasMatch(anchor.sentence.tokens, lexicon.patterns.ruledOutWeek))
    return rule === 'thisWeek' && !weekday
      ? getDayInWeek(parseISO(date), 1, token.weekday)
      : undefined;
  return LATER_WEEK_RULES.includes(rule) && token.weekday >= weekday
    ? getDayInWeek(parseISO(date), 0, token.weekday)
    : undefined;
}

/** Resolves dates that count from one spoken just before: "Next week. Thursday.", "the day after". */
export function anchorDates(sentences, lexicon) {
  return sentences.map((sentence, index) => {
    const window = sentences.slice(Math.max(0, index - MAX_LOOKBACK), index + 1);
    const tokens = sentence.tokens.map((token) => {
      const day = isDate(token) && resolveAnchoredDay(token, window, lexicon);
      if (!day) return token;
      return { ...token, date: formatDay(day), kind: token.date ? token.kind : 'futureDate' };
    });
    return { ...sentence, tokens };
  });
}
