import { analyzeSentences } from '../minutes/analyzeTranscript.js';
import { describeCompleteLine, describeReferents } from '../minutes/compose/describeReferents.js';
import { createObjectQuery } from '../minutes/compose/createObjectQuery.js';
import { sumBy, weighFeatures } from '../minutes/text/collections.js';

const ITERATION_COUNT = 150;
const LEARNING_RATE = 0.8;
const L2_PENALTY = 0.008;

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

/** Lists the examples of a parsed corpus document, from the lines that name their referents. */
export function createReferentExamples({ sentences: parsedSentences, context }, classifier) {
  if (!parsedSentences.some(({ line }) => line.referents)) return [];
  const { sentences } = analyzeSentences(parsedSentences, classifier);
  return sentences
    .filter(({ line }) => line.referents)
    .map((sentence) =>
      createSentenceExamples(sentence, sentence.line.referents, { ...context, sentences }),
    );
}

/** Fits a softmax over each example's choices by gradient ascent. */
function fitWeights(allExamples) {
  const examples = allExamples.filter((choices) => choices.some(({ isExpected }) => isExpected));
  const weights = {};
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradients = {};
    for (const choices of examples) {
      const odds = choices.map(({ features }) => Math.exp(weighFeatures(features, weights)));
      const total = sumBy(odds, (value) => value);
      const expectedTotal = sumBy(choices, ({ isExpected }, index) => odds[index] * isExpected);
      choices.forEach(({ features, isExpected }, index) => {
        const error = odds[index] * (isExpected / expectedTotal - 1 / total);
        for (const name of Object.keys(features))
          gradients[name] = (gradients[name] ?? 0) + error * features[name];
      });
    }
    for (const [name, gradient] of Object.entries(gradients)) {
      const weight = weights[name] ?? 0;
      weights[name] = weight + LEARNING_RATE * (gradient / examples.length - L2_PENALTY * weight);
    }
  }
  return Object.fromEntries(
    Object.entries(weights).map(([name, weight]) => [name, Number(weight.toFixed(2))]),
  );
}

/** Trains the weights of `rankReferents`. Its features hold no words, so all languages share them. */
export function trainReferentRanker(examples) {
  return {
    object: fitWeights(examples.map(({ object }) => object)),
    subject: fitWeights(examples.map(({ subject }) => subject)),
  };
}
