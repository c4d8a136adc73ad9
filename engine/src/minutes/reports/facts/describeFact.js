import { getProbability } from '../../classifier/labels.js';
import { toLogOdds } from '../../lines/confidence.js';
import { getMaximum, sumBy } from '../../text/collections.js';
import { getCoverage, getNounTerms, getTerms } from '../../text/terms.js';
import { describeWording } from './describeSpan.js';
import { describeActs, toFlags } from '../../classifier/features.js';

const NEIGHBOUR_COUNT = 4;
const EDGE_SHARE = 0.04;
const NEAR_LINE_DISTANCE = 8;

function describeDialogue({ sentence, tokens }, { sentences, sentenceCountsByTerm }) {
  const { index, turnIndex } = sentence;
  const before = sentences.slice(Math.max(0, index - NEIGHBOUR_COUNT), index);
  const after = sentences.slice(index + 1, index + 1 + NEIGHBOUR_COUNT);
  const nounTerms = getNounTerms(tokens);
  const measureShare = (neighbours, label) =>
    sumBy(neighbours, (neighbour) => getProbability(neighbour, label)) / NEIGHBOUR_COUNT;
  const measureCoverage = (neighbours) =>
    getCoverage(
      nounTerms,
      neighbours.flatMap(({ terms }) => terms),
    );
  return {
    ...describeActs('previous', before.at(-1)),
    ...describeActs('next', after[0]),
    startsTurn: before.at(-1)?.turnIndex !== turnIndex,
    endsTurn: after[0]?.turnIndex !== turnIndex,
    chatBefore: measureShare(before, 'chat'),
    chatAfter: measureShare(after, 'chat'),
    reportsBefore: measureShare(before, 'report'),
    reportsAfter: measureShare(after, 'report'),
    nounsSaidBefore: measureCoverage(before),
    nounsSaidAfter: measureCoverage(after),
    hasRecurringNoun: nounTerms.some((term) => sentenceCountsByTerm.get(term) > 1),
    isAtStart: index + 1 <= EDGE_SHARE * sentences.length,
    isAtEnd: sentences.length - index <= EDGE_SHARE * sentences.length,
  };
}

function describeNearbyLines({ sentence, tokens }, lines) {
  const terms = getTerms(tokens);
  const getOffset = (line) => line.sentences[0].index - sentence.index;
  const nearLines = lines.filter((line) => Math.abs(getOffset(line)) <= NEAR_LINE_DISTANCE);
  return {
    lineCoverage: getMaximum(nearLines, (line) =>
      getCoverage(
        terms,
        line.sentences.flatMap((other) => (other === sentence ? [] : other.terms)),
      ),
    ),
    precedesAllLines: lines.length > 0 && lines.every((line) => getOffset(line) > 0),
    ...toFlags(
      nearLines.flatMap((line) => [
        ...(line.sentences.includes(sentence) ? [`partOf ${line.kind}`] : []),
        ...(line.sources.includes(sentence) ? [`sourceOf ${line.kind}`] : []),
        `${line.kind} at ${Math.ceil(getOffset(line) / 2)}`,
      ]),
    ),
  };
}

/** The features by which the `facts` model decides whether a span belongs in the minutes. */
export function describeFact(fact, lines, context) {
  const { sentence, tokens, before, after } = fact;
  return {
    bias: 1,
    statementOdds: toLogOdds(getProbability(sentence, 'report', 'done', 'object')),
    isMonologue: context.isMonologue,
    isPast: sentence.isPast,
    opensTopic: Boolean(sentence.opensTopic),
    dropsStart: before.length > 0,
    dropsEnd: after.length > 0,
    ...describeActs('act', sentence),
    ...describeWording(fact, context),
    ...describeDialogue(fact, context),
    ...describeNearbyLines(fact, lines),
    ...toFlags([
      `language ${context.meeting.language}`,
      ...sentence.cues.map(({ name }) => `cue ${name}`),
      ...tokens.flatMap(({ kind }) => (kind ? `kind ${kind}` : [])),
    ]),
  };
}
