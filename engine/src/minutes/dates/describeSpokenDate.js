import { getWordClass } from '../lines/sentenceFeatures.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { getTerms } from '../text/terms.js';
import { isWord } from '../text/tokens.js';
import { describeDate, isSuperseded } from './selectDueDate.js';

/** The features of a DATE token within its sentence. */
export function describeSpokenDate(token, sentence, language) {
  const { tokens, action } = sentence;
  const position = tokens.indexOf(token);
  const clause = tokens.filter(({ clauseIndex }) => clauseIndex === token.clauseIndex);
  const isOtherDate = ({ date }) => date && date !== token.date;
  return {
    ...describeDate(token, sentence, language.lexicon),
    [`rule ${token.rule}`]: true,
    [`after ${tokens[position - 1]?.pos}`]: true,
    [`before ${tokens[position + 1]?.pos}`]: true,
    [`clause ${getWordClass(clause.find(isWord))}`]: true,
    isSentenceDate: token === sentence.dueDate,
    isSuperseded: isSuperseded(token, sentence, language),
    isTentative: hasMatch(tokens, language.lexicon.patterns.tentativeDate),
    isAbsence: hasCue(sentence, 'absence'),
    isInQuestion: sentence.isQuestion,
    isInActionClause: action?.clauseIndex === token.clauseIndex,
    isAloneInClause: getTerms(clause).length === 0,
    isAloneInSentence: sentence.terms.length === 0,
    precedesOtherDate: tokens.slice(position).some(isOtherDate),
    followsOtherDate: tokens.slice(0, position).some(isOtherDate),
  };
}
