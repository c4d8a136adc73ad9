import { readClassifier } from './classifier/classifierFile.js';
import { classifySentences } from './classifier/classifySentences.js';
import { readWeights } from './classifier/weightFiles.js';
import { createContext } from './createContext.js';
import { markOrdinalReplies } from './dates/markOrdinalReplies.js';
import { describeMeeting } from './describeMeeting.js';
import { parseSentences } from './sentences/parseSentences.js';
import { markTopicOpenings } from './topics/markTopicOpenings.js';

/** The context of a meeting with its `transcript` and its parsed, unclassified `sentences`. */
export async function parseTranscript(transcript, meeting) {
  const context = { ...(await createContext(meeting)), weights: await readWeights() };
  return { ...context, transcript, sentences: parseSentences(transcript, context) };
}

/** Classifies the sentences of a parsed transcript, and marks those that open a topic. */
export function classifyTranscript(parsedContext, classifier) {
  const context = { ...parsedContext, ...describeMeeting(parsedContext.sentences) };
  const sentences = markTopicOpenings(classifySentences(context.sentences, classifier), context);
  return { ...context, sentences: markOrdinalReplies(sentences, context) };
}

/** Parses and classifies a transcript. The result is the `context` that every later step takes. */
export async function analyzeTranscript(transcript, meeting) {
  return classifyTranscript(
    await parseTranscript(transcript, meeting),
    await readClassifier(meeting.language),
  );
}
