import { compareByPosition } from '../lines/confidence.js';
import { sortByDescending, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { splitBefore } from '../text/tokens.js';
import { describeBoundaries, REVIEW_GAP_LENGTH } from './describeBoundaries.js';
import { findPreambleEnd } from './smallTalk.js';

// Log-odds of a topic's start: a logistic regression on labelled meetings, rounded.
const BOUNDARY_WEIGHTS = {
  bias: -2.1,
  topicProbability: 1.6,
  opensTopic: 1.4,
  hasLead: 0.6,
  responseProbability: -2.5,
  isAnswer: -1.9,
  startsWithAnaphor: -1.9,
  resumesTopic: -1.2,
  isNearEnd: -1.4,
  similarity: -1.7,
  termOverlap: -1.4,
  introducesSubject: 0.4,
  isWithinLine: -0.7,
  followsLine: 0.4,
  precedesCorrection: -1.2,
  startsReview: 0.5,
  isWithinReview: -3.1,
  endsReview: 0.4,
  // The weights below are heuristic, and were not fitted.
  raisesSubject: 1.5,
  spontaneity: -1.6,
  speakerShift: 5,
  hasHandoverCue: 3,
};
const MIN_SCORE = -2.2;
const LENGTH_WEIGHT = 2;
const MAX_LENGTH_PENALTY = 3;
const MONOLOGUE_LENGTH_FACTOR = 0.6;

/** Whether a sentence names its agenda item outright: "Next item: roof", "Deliveries". */
export function isExplicitStart(sentence) {
  return sentence.opensTopic && hasCue(sentence, 'topicCommand', 'standardHeading');
}

/** The length in sentences below which a passage needs a clearer start. It grows with the meeting. */
function getReferenceLength({ sentences, isMonologue }) {
  const factor = isMonologue ? MONOLOGUE_LENGTH_FACTOR : 1;
  return factor * Math.sqrt(sentences.length);
}

/** The indexes at which each run of reports on earlier open items starts and ends. */
function listReviewBoundaries(lines, { sentences }) {
  const ordered = lines.toSorted(compareByPosition);
  const runs = splitBefore(ordered, (line, index) => {
    const previous = ordered[index - 1];
    const gapLength = line.sentences[0].index - previous.sentences.at(-1).index;
    return line.kind !== previous.kind || gapLength > REVIEW_GAP_LENGTH;
  });
  return runs
    .filter((run) => run.length > 1 && run[0].kind === 'update')
    .flatMap((run) => {
      const start = run[0].sentences[0].index;
      const leadIn = sentences.slice(Math.max(0, start - 2), start + 1);
      const last = run.at(-1).sentences.at(-1);
      const next = sentences
        .slice(last.index + 1, last.index + 1 + REVIEW_GAP_LENGTH)
        .find((sentence) => sentence.opensSubtopic);
      return [
        (leadIn.find(({ opensTopic }) => opensTopic) ?? sentences[start]).index,
        next?.index ?? [],
      ].flat();
    });
}

/** Splits a meeting into passages, at the clearest changes of subject first. */
export function splitPassages(lines, context) {
  const { sentences } = context;
  const referenceLength = getReferenceLength(context);
  const firstIndex = findPreambleEnd(lines, context);
  const starts = new Set([
    firstIndex,
    ...sentences.filter(isExplicitStart).map(({ index }) => index),
    ...listReviewBoundaries(lines, context),
  ]);
  const candidates = describeBoundaries(lines, context)
    .filter(({ sentence }) => sentence.index > firstIndex)
    .map(({ sentence, features }) => ({
      sentence,
      score: weighFeatures(features, BOUNDARY_WEIGHTS),
    }));
  for (const { sentence, score } of sortByDescending(candidates, (candidate) => candidate.score)) {
    const start = Math.max(...[...starts].filter((index) => index <= sentence.index));
    const end = Math.min(...[...starts, sentences.length].filter((index) => index > start));
    // After a "next item" command, only an announcement starts another passage.
    if (hasCue(sentences[start], 'topicCommand') && !sentence.opensTopic) continue;
    const length = Math.min(sentence.index - start, end - sentence.index);
    const penalty = Math.min(
      LENGTH_WEIGHT * Math.log(referenceLength / length),
      MAX_LENGTH_PENALTY,
    );
    if (score - penalty > MIN_SCORE) starts.add(sentence.index);
  }
  return splitBefore(sentences.slice(firstIndex), ({ index }) => starts.has(index));
}
