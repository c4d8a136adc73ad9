import { resolveAction } from '../../minutes/compose/resolveAction.js';
import { getTerms } from '../../minutes/text/terms.js';
import {
  createReferentChoices,
  createTermMatcher,
  includesAnyWord,
  listAnnotatedStatements,
  REFERENT_FIT_OPTIONS,
} from '../createReferentExamples.js';
import { fitRanker } from '../fitWeights.js';

/** A subject is the annotated word, or any noun of the expected line that the spoken one lacks. */
function createExample({ sentence, expectedText, context }) {
  const action = sentence.action && resolveAction(sentence.action, sentence, context);
  if (action?.uncertainObject) return [];
  const lineTokens = action?.complement ?? sentence.tokens;
  const lineTerms = [...getTerms(lineTokens), ...sentence.terms];
  const isInExpectedLine = createTermMatcher(expectedText, context.language);
  const { objectWords = [], subjectWords = [] } = sentence.line.referents ?? {};
  const isExpected = ({ tokens, terms }) =>
    includesAnyWord(tokens, subjectWords) ||
    (includesAnyWord(tokens, objectWords) && !includesAnyWord(lineTokens, objectWords)) ||
    terms.some((term) => isInExpectedLine(term) && !lineTerms.includes(term));
  return createReferentChoices(sentence, { lineTokens, verb: action?.verb }, isExpected, context);
}

export function trainWeights(documents) {
  return fitRanker(
    documents.flatMap(listAnnotatedStatements).map(createExample),
    REFERENT_FIT_OPTIONS,
  );
}
