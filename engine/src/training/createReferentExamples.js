import { describeNoReferent } from '../minutes/compose/describeFit.js';
import { describeReferents } from '../minutes/compose/describeReferents.js';
import { tokenizeText } from '../minutes/text/tokens.js';

const STATEMENT_LABELS = ['request', 'commit', 'assign', 'propose', 'decide'];
const MIN_COMPOUND_PART_LENGTH = 4;

export const includesAnyWord = (tokens, words = []) =>
  tokens.some(({ norm }) => words.some((word) => norm.includes(word)));

/** Returns a test of whether a stem occurs in `text`, also as a part of a compound. */
export function createTermMatcher(text, { stemWord }) {
  const stems = tokenizeText(text).flatMap(({ norm }) => norm.split('-').map(stemWord));
  return (term) =>
    stems.some(
      (stem) => stem === term || (term.length >= MIN_COMPOUND_PART_LENGTH && stem.includes(term)),
    );
}

/** The sentences that state a task or decision, each with the `expectedText` of its lines. */
export function listAnnotatedStatements({ context, expected }) {
  const outcomes = expected ? [...expected.openItems, ...expected.decisions] : [];
  return context.sentences
    .filter(
      ({ line }) =>
        line.referents || (line.outcomeIds.length > 0 && STATEMENT_LABELS.includes(line.label)),
    )
    .map((sentence) => ({
      sentence,
      context,
      expectedText: outcomes
        .filter(({ turns }) => turns.includes(sentence.segmentIndexes[0]))
        .map(({ text }) => text)
        .join(' '),
    }));
}

/** One example for `fitRanker`: the phrases that `query` could refer to, and the choice of none. */
export function createReferentChoices(sentence, query, isExpected, context) {
  const choices = describeReferents(sentence, query, context).map((referent) => ({
    features: { ...referent.features, ...referent.distance, ...referent.fit },
    isExpected: isExpected(referent),
  }));
  const noReferent = {
    features: describeNoReferent(sentence, query, context),
    isExpected: !choices.some((choice) => choice.isExpected),
  };
  return [...choices, noReferent];
}

export const REFERENT_FIT_OPTIONS = {
  iterationCount: 60,
  learningRate: 0.3,
  l2Penalty: 8,
  minExampleCount: 20,
};
