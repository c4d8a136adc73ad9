import { readClassifier } from './classifier/classifierFile.js';
import { classifySentences } from './classifier/classifySentences.js';
import { createContext, loadLanguage } from './createContext.js';
import { findNextMeeting } from './dates/findNextMeeting.js';
import { findDecisions } from './decisions/findDecisions.js';
import { formatDraft } from './formatDraft.js';
import { applyCorrections } from './lines/applyCorrections.js';
import { mergeDuplicates } from './lines/mergeDuplicates.js';
import { readCommands } from './lines/readCommands.js';
import { removeReversed } from './lines/removeReversed.js';
import { selectSuggestions } from './lines/selectSuggestions.js';
import { parseSentences } from './sentences/parseSentences.js';
import { findTasks } from './tasks/findTasks.js';
import { findTopics } from './topics/findTopics.js';
import { markTopicOpenings } from './topics/markTopicOpenings.js';
import { findUpdates } from './updates/findUpdates.js';
import { validateDraft } from './validateDraft.js';

/** Loads a language's grammar and classifier, so that a caller can overlap that with other work. */
export async function preloadDrafting(languageCode) {
  await Promise.all([loadLanguage(languageCode), readClassifier(languageCode)]);
}

/** Drafts the minutes of a transcript. docs/drafting.md describes the steps, input and output. */
export async function draftMinutes({ transcript, meeting }) {
  const context = await createContext(meeting);
  const classifier = await readClassifier(meeting.language);
  const sentences = markTopicOpenings(
    classifySentences(parseSentences(transcript, context), classifier),
  );

  const commands = readCommands(sentences, context);
  const updates = findUpdates(sentences, context);
  const nextMeeting = findNextMeeting(sentences, context);
  const usedSentences = new Set(
    [...commands, ...updates, nextMeeting].flatMap((line) => line.sentences),
  );
  const tasks = findTasks(sentences, usedSentences, context);
  const decisions = findDecisions(sentences, usedSentences, context);

  const corrected = applyCorrections(
    [...commands, ...updates, ...tasks, ...decisions],
    sentences,
    context,
  );
  const lines = mergeDuplicates(removeReversed(corrected, sentences), sentences);
  const suggestions = selectSuggestions(lines, { ...context, sentences, transcript });
  const topics = findTopics(sentences, { lines, nextMeeting }, context);

  return validateDraft(
    formatDraft({ topics, lines, suggestions, nextMeeting }, context),
    sentences,
    context,
  );
}
