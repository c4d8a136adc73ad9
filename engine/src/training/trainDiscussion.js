import { citesLabel } from '../evaluation/matchLines.js';
import { classifyTranscript } from '../minutes/analyzeTranscript.js';
import { readClassifier } from '../minutes/classifier/classifierFile.js';
import { LANGUAGE_CODES } from '../minutes/createContext.js';
import { listCandidates } from '../minutes/discussion/findDiscussionLines.js';
import { describeDiscussion } from '../minutes/discussion/scoreSentences.js';
import { findThreadLines } from '../minutes/draftMinutes.js';
import { fitLogisticRegression } from './fitWeights.js';
import { parseDocument } from './parseDocument.js';
import { readCorpus } from './readCorpus.js';

const SENTENCE_OPTIONS = { l2Penalty: 8, iterationCount: 60, learningRate: 0.25 };
const LINE_OPTIONS = { l2Penalty: 2 };
// A line that is this likely to be labelled gets a confidence of 0.5. Many right lines have no label.
const DRAFT_PROBABILITIES = { decisions: 0.17, openItems: 0.11 };

/** Adds to a labelled meeting what does not depend on the weights under training. */
export function prepareMeeting(meeting) {
  const { context } = meeting;
  return {
    ...meeting,
    discussion: describeDiscussion(context),
    threadLines: findThreadLines(context),
  };
}

/** The corpus's lectures and chats. Every labelled meeting has lines, so only these show that some have none. */
export async function readMeetingsWithoutLines() {
  const meetings = [];
  for (const languageCode of LANGUAGE_CODES) {
    const classifier = await readClassifier(languageCode);
    for (const corpusFile of await readCorpus(languageCode)) {
      const kinds = (corpusFile.annotations ?? []).map(({ kind }) => kind);
      if (kinds.length === 0 || kinds.includes('task') || kinds.includes('decision')) continue;
      const { context, expected } = await parseDocument(corpusFile, languageCode);
      meetings.push(prepareMeeting({ context: classifyTranscript(context, classifier), expected }));
    }
  }
  return meetings;
}

/** A sentence beside a labelled turn may or may not belong to the line, so it is no example. */
function listSentenceExamples({ discussion, expected }, kind) {
  const turns = new Set(expected[kind].flatMap((label) => label.turns));
  return [...discussion.featuresBySentence].flatMap(([sentence, features]) => {
    const isExpected = sentence.segmentIndexes.some((index) => turns.has(index));
    const isNearLabel = expected[kind].some((label) => citesLabel(sentence, label));
    return isExpected || !isNearLabel ? { features, isExpected } : [];
  });
}

/** A line is right if it cites a label's turns and shares a word with its text. */
function createLineExample({ features, sentences, sources, terms }, labels) {
  const isExpected = labels.some(
    (label) =>
      [...sentences, ...sources].some((sentence) => citesLabel(sentence, label)) &&
      terms.some((term) => label.text.toLowerCase().includes(term)),
  );
  return { features, isExpected };
}

function fitLineModel(examples, kind) {
  const weights = fitLogisticRegression(examples, LINE_OPTIONS);
  const probability = DRAFT_PROBABILITIES[kind];
  const offset = Math.log((1 - probability) / probability) / examples[0].features.bias;
  return { ...weights, bias: Number(((weights.bias ?? 0) + offset).toFixed(2)) };
}

/** Trains the four models for open discussion on the results of `prepareMeeting`. Returns their weights by name. */
export function trainDiscussion(meetings) {
  const fitSentenceModel = (kind) =>
    fitLogisticRegression(
      meetings.flatMap((meeting) => listSentenceExamples(meeting, kind)),
      SENTENCE_OPTIONS,
    );
  const weights = {
    discussionDecisionSentences: fitSentenceModel('decisions'),
    discussionTaskSentences: fitSentenceModel('openItems'),
  };
  const examples = { decisions: [], openItems: [] };
  for (const { threadLines, discussion, context, expected } of meetings) {
    const { tasks, decisions } = listCandidates(threadLines, discussion, { ...context, weights });
    examples.decisions.push(
      ...decisions.map((line) => createLineExample(line, expected.decisions)),
    );
    examples.openItems.push(...tasks.map((line) => createLineExample(line, expected.openItems)));
  }
  return {
    ...weights,
    discussionDecisions: fitLineModel(examples.decisions, 'decisions'),
    discussionTasks: fitLineModel(examples.openItems, 'openItems'),
  };
}
