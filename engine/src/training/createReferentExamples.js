import { describeCompleteLine, describeReferents } from '../minutes/compose/describeReferents.js';
import { createObjectQuery } from '../minutes/compose/createObjectQuery.js';

const includesAnyWord = (tokens, words) =>
  tokens.some(({ norm }) => words.some((word) => norm.includes(word)));

function createChoices(referents, words) {
  return referents.map(({ features, tokens }) => ({
    features,
    isExpected: includesAnyWord(tokens, words),
  }));
}

/** The choices that one annotated sentence poses: for its missing object, and for its subject. */
function createSentenceExamples(sentence, { objectWords, subjectWords }, context) {
  const action = sentence.action ?? { complement: objectWords.length > 0 ? [] : sentence.tokens };
  const query = createObjectQuery(action, sentence, context.language.lexicon) ?? {
    lineTokens: action.complement,
  };
  const objects = describeReferents(sentence, query, context);
  const object = objects.findLast(({ tokens }) => includesAnyWord(tokens, objectWords));
  const lineTokens = [...action.complement, ...(object?.extendedTokens ?? [])];
  const subjects = createChoices(
    describeReferents(sentence, { lineTokens }, context),
    subjectWords,
  );
  const completeLine = {
    features: describeCompleteLine(lineTokens),
    isExpected: !subjects.some(({ isExpected }) => isExpected),
  };
  return { object: createChoices(objects, objectWords), subject: [...subjects, completeLine] };
}

/** Lists the examples of a document, from the lines that name their referents. */
export function createReferentExamples({ context }) {
  return context.sentences
    .filter(({ line }) => line.referents)
    .map((sentence) => createSentenceExamples(sentence, sentence.line.referents, context));
}
