import { createObjectQuery } from '../../minutes/compose/createObjectQuery.js';
import { resolvePerson } from '../../minutes/compose/resolvePerson.js';
import {
  createReferentChoices,
  createTermMatcher,
  includesAnyWord,
  listAnnotatedStatements,
  REFERENT_FIT_OPTIONS,
} from '../createReferentExamples.js';
import { fitRanker } from '../fitWeights.js';

/** The object is the annotated word, or else a noun of the expected line. */
function createExample({ sentence, expectedText, context }) {
  const { language } = context;
  const { objectWords = [] } = sentence.line.referents ?? {};
  const query = sentence.action
    ? createObjectQuery(resolvePerson(sentence.action, sentence, context), sentence, language)
    : objectWords.length > 0 && { lineTokens: [] };
  const isInExpectedLine = createTermMatcher(expectedText, language);
  const isExpected = ({ tokens, terms }) =>
    objectWords.length > 0 ? includesAnyWord(tokens, objectWords) : isInExpectedLine(terms.at(-1));
  return query ? createReferentChoices(sentence, query, isExpected, context) : [];
}

export function trainWeights(documents) {
  return fitRanker(
    documents.flatMap(listAnnotatedStatements).map(createExample),
    REFERENT_FIT_OPTIONS,
  );
}
