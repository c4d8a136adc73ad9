import { hasLikelyLabel } from '../../classifier/labels.js';
import { hasCue } from '../../text/patterns.js';
import { countSharedTerms, getCoverage, getNounTerms, getTerms } from '../../text/terms.js';
import { tokenizeText } from '../../text/tokens.js';

const MAX_LINE_DISTANCE = 12;
const MAX_LINE_COVERAGE = 0.85;
const MAX_OWN_LINE_COVERAGE = 0.6;

function describeOverlap(tokens, line, { stemWord }) {
  const words = tokenizeText(line.item?.title ?? line.text).map(({ norm }) => norm);
  const stems = words.map(stemWord);
  const addsFigure = tokens.some(
    ({ pos, norm }) => pos === 'NUM' && !words.includes(norm.split(' ')[0]),
  );
  return {
    coverage: addsFigure ? 0 : getCoverage(getTerms(tokens), stems),
    sharesNoun: countSharedTerms(getNounTerms(tokens), stems) > 0,
  };
}

/** Whether a fact only states, dates or repeats a decision, open item or update. */
export function repeatsLine({ sentence, tokens }, line, language) {
  const isNear = ({ index }) => Math.abs(index - sentence.index) <= MAX_LINE_DISTANCE;
  // A due date can be moved long after its task was given.
  const isLaterSource =
    line.dueDate && sentence.index > line.sentences[0].index && line.sources.includes(sentence);
  if (!isLaterSource && !line.sentences.some(isNear)) return false;
  const date = tokens.find(({ kind }) => kind === 'futureDate');
  if (isLaterSource && date) return true;
  const { coverage, sharesNoun } = describeOverlap(tokens, line, language);
  if (line.sentences.includes(sentence)) {
    const isFinding = hasLikelyLabel(sentence, 'report', 'done') || hasCue(sentence, 'defect');
    return line.isCommand || !isFinding || Boolean(date) || coverage >= MAX_OWN_LINE_COVERAGE;
  }
  const isAboutDueDate =
    date && line.dueDate && (date.date === line.dueDate.date || hasCue(sentence, 'negation'));
  return coverage >= MAX_LINE_COVERAGE || (sharesNoun && Boolean(isAboutDueDate));
}
