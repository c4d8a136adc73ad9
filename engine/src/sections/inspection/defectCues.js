import { containsCue, getTextAround, listCueMatches, replaceCues } from '../text/cues.js';

/** "The drawing is missing" is about a document, unlike "the rail on the drawing is missing". */
function isAboutPaperwork(text, { paperwork, referencePrefix }) {
  return containsCue(replaceCues(text, `(?:${referencePrefix}) (?:${paperwork})`, ''), paperwork);
}

/** Whether `sentence` says that something is wrong with the work now. */
export function statesDefect({ text, isQuestion }, vocabulary) {
  const { defect, defectAnnouncement, malfunction, negation } = vocabulary;
  const { hypothetical, earlierVisit, personalMatter } = vocabulary;
  if (isQuestion || isAboutPaperwork(text, vocabulary)) return false;
  if (containsCue(text, [hypothetical, earlierVisit, personalMatter])) return false;
  const affirmsDefect = (clause) =>
    containsCue(clause, [defect, defectAnnouncement]) && !containsCue(clause, negation);
  return containsCue(text, malfunction) || text.split(',').some(affirmsDefect);
}

/** "That is within tolerance" dismisses a defect, unless it is negated, conditional or a question. */
export function dismissesDefect({ text, isQuestion }, vocabulary) {
  const { dismissal, negation, verbNegation, hypothetical } = vocabulary;
  const isAffirmed = (match) => {
    const clauseBefore = getTextAround(match).before.split(',').at(-1);
    return !containsCue(clauseBefore, [negation, verbNegation, hypothetical]);
  };
  return !isQuestion && listCueMatches(text, dismissal).some(isAffirmed);
}
