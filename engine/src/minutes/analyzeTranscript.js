import { readClassifier, readReferentWeights } from './classifier/classifierFile.js';
import { classifySentences } from './classifier/classifySentences.js';
import { createContext } from './createContext.js';
import { parseSentences } from './sentences/parseSentences.js';
import { hasCue } from './text/patterns.js';
import { markTopicOpenings } from './topics/markTopicOpenings.js';

const MIN_SITE_SHARE = 0.3;
const MIN_MUSING_SHARE = 0.06;
const MAX_MUSING_SHARE = 0.2;
// Keeps one "I think" in a short recording from counting as a habit.
const MUSING_PRIOR_COUNT = 30;

/** Whether the talk is about building work, so that a passage without a word of it is an aside. */
function isAboutSite(sentences) {
  const naming = sentences.filter(({ nounTerms }) => nounTerms.length > 0);
  return (
    naming.filter(({ siteNounCount }) => siteNounCount > 0).length >= MIN_SITE_SHARE * naming.length
  );
}

/**
 * How far the talk is thinking aloud (1) as opposed to getting through business (0). In the first
 * kind, most of what sounds like a task or a decision is an idea, and "yeah" only means "go on".
 */
function measureMusing(sentences) {
  const share =
    sentences.filter((sentence) => hasCue(sentence, 'musing')).length /
    (sentences.filter(({ terms }) => terms.length > 0).length + MUSING_PRIOR_COUNT);
  return Math.min(
    1,
    Math.max(0, (share - MIN_MUSING_SHARE) / (MAX_MUSING_SHARE - MIN_MUSING_SHARE)),
  );
}

/** Parses and classifies a transcript. The result is the `context` that every later step takes. */
export async function analyzeTranscript(transcript, meeting) {
  const context = await createContext(meeting);
  const classifier = await readClassifier(meeting.language);
  const sentences = markTopicOpenings(
    classifySentences(parseSentences(transcript, context), classifier),
  );
  return {
    ...context,
    transcript,
    sentences,
    isAboutSite: isAboutSite(sentences),
    musing: measureMusing(sentences),
    referentWeights: await readReferentWeights(),
  };
}
