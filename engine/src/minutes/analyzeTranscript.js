import { readClassifier, readReferentWeights } from './classifier/classifierFile.js';
import { classifySentences } from './classifier/classifySentences.js';
import { createContext } from './createContext.js';
import { markOrdinalReplies } from './dates/markOrdinalReplies.js';
import { describeMeeting } from './describeMeeting.js';
import { parseSentences } from './sentences/parseSentences.js';
import { markTopicOpenings } from './topics/markTopicOpenings.js';

/** Classifies parsed sentences, and marks where the talk turns to a new subject. */
export function analyzeSentences(parsedSentences, classifier) {
  const profile = describeMeeting(parsedSentences);
  return {
    ...profile,
    sentences: markTopicOpenings(classifySentences(parsedSentences, classifier), profile),
  };
}

/** Parses and classifies a transcript. The result is the `context` that every later step takes. */
export async function analyzeTranscript(transcript, meeting) {
  const context = await createContext(meeting);
  const analysis = analyzeSentences(
    parseSentences(transcript, context),
    await readClassifier(meeting.language),
  );
  return {
    ...context,
    ...analysis,
    sentences: markOrdinalReplies(analysis.sentences, context),
    transcript,
    referentWeights: await readReferentWeights(),
  };
}
