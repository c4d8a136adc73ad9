import { isDate, joinTokens } from '../../minutes/text/tokens.js';
import { containsCue, equalsCue, listCueMatches } from '../text/cues.js';

const MONTHS_PER_YEAR = 12;
const WORDS_BEFORE_DATE = 2;

function readPeriodMonths({ text }, { vocabulary: { singleArticle, years, months, exclusion } }) {
  const cue = `(?<!(?:${exclusion}) )(\\d+|${singleArticle})[ -](${years}|${months})`;
  const [first, second] = listCueMatches(text, cue).map(([, count, unit]) => ({
    count: Number(count) || 1,
    isYears: equalsCue(unit, years),
  }));
  if (!first?.isYears) return first?.count;
  const extraMonths =
    second && !second.isYears && second.count < MONTHS_PER_YEAR ? second.count : 0;
  return first.count * MONTHS_PER_YEAR + extraMonths;
}

function readStartDate(
  { text, tokens },
  { vocabulary: { warrantyStart, inspectionDay }, meetingDay },
) {
  const isStartDate = (token, index) =>
    isDate(token) &&
    !/^in[A-Z]/.test(token.rule) &&
    containsCue(
      joinTokens(tokens.slice(Math.max(0, index - WORDS_BEFORE_DATE), index + 1)),
      warrantyStart,
    ) &&
    token.kind !== 'deadline';
  const startsToday = containsCue(text, [
    `(?:${warrantyStart}) … (?:${inspectionDay})`,
    `(?:${inspectionDay}) (?:${warrantyStart})`,
  ]);
  return startsToday ? meetingDay : tokens.find(isStartDate)?.date;
}

/** Reads the start and the period. The end is calculated from them, and never taken from speech. */
export function extractWarranty(section, context) {
  const { sentences, vocabulary } = context;
  const namesWarranty = (sentence) => containsCue(sentence?.text ?? '', vocabulary.warrantyTopic);
  const candidates = sentences.filter(
    (sentence, index) =>
      !sentence.isQuestion && (namesWarranty(sentence) || namesWarranty(sentences[index - 1])),
  );
  const readers = { startDate: readStartDate, periodMonths: readPeriodMonths };
  return Object.entries(readers).flatMap(([fieldKey, readValue]) => {
    const sentence = candidates.findLast((candidate) => readValue(candidate, context));
    return sentence
      ? { fieldKey, value: String(readValue(sentence, context)), sentences: [sentence] }
      : [];
  });
}
