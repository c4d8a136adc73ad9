import { extractSections } from '../sections/extractSections.js';
import { analyzeTranscript } from './analyzeTranscript.js';
import { readClassifier } from './classifier/classifierFile.js';
import { readWeights } from './classifier/weightFiles.js';
import { loadLanguage } from './createContext.js';
import { findNextMeeting } from './dates/findNextMeeting.js';
import { findDecisions } from './decisions/findDecisions.js';
import { SPONTANEITY_THRESHOLD } from './describeMeeting.js';
import { findDiscussionLines } from './discussion/findDiscussionLines.js';
import { formatDraft } from './formatDraft.js';
import { demoteIsolatedLines } from './lines/demoteIsolatedLines.js';
import { labelBareChoices } from './lines/labelBareChoices.js';
import { mergeDuplicates } from './lines/mergeDuplicates.js';
import { readCommands } from './lines/readCommands.js';
import { removeReversed } from './lines/removeReversed.js';
import { selectSuggestions } from './lines/selectSuggestions.js';
import { findTasks } from './tasks/findTasks.js';
import { linkThreads } from './threads/linkThreads.js';
import { findTopics } from './topics/findTopics.js';
import { findUpdates } from './updates/findUpdates.js';
import { mergeTasksIntoUpdates } from './updates/mergeTasksIntoUpdates.js';
import { validateDraft } from './validateDraft.js';

/** Loads a language's grammar and the models, so that a caller can overlap that with other work. */
export async function preloadDrafting(languageCode) {
  await Promise.all([loadLanguage(languageCode), readClassifier(languageCode), readWeights()]);
}

/** Finds the commands, updates and tasks. `usedSentences` are those that no decision may come from. */
export function findThreadLines(context) {
  const commands = readCommands(context);
  const nextMeeting = findNextMeeting(context);
  const threads = linkThreads({ commands, nextMeeting }, context);
  const updates = findUpdates(threads, context);
  const usedSentences = new Set(
    [...commands, ...updates, nextMeeting].flatMap(({ sentences }) => sentences),
  );
  const tasks = findTasks(threads, updates, context);
  return { commands, nextMeeting, updates, tasks, usedSentences };
}

/** Finds the decisions, open items and updates of an analysed transcript, uncertain ones too. */
export function findLines(context) {
  const {
    commands,
    nextMeeting,
    updates,
    tasks: threadTasks,
    usedSentences,
  } = findThreadLines(context);
  const { tasks, decisions } =
    context.spontaneity > SPONTANEITY_THRESHOLD
      ? findDiscussionLines(threadTasks, usedSentences, context)
      : { tasks: threadTasks, decisions: findDecisions(usedSentences, context) };

  const decisionCommands = commands.filter(({ kind }) => kind === 'decision');
  const lines = [...decisionCommands, ...mergeTasksIntoUpdates(tasks, updates), ...decisions];
  const merged = mergeDuplicates(removeReversed(lines, context), context);
  return { lines: demoteIsolatedLines(merged, context), nextMeeting };
}

/** Drafts the minutes of an analysed transcript. */
export async function writeDraft(context) {
  const { lines, nextMeeting } = findLines(context);
  const suggestions = selectSuggestions(lines, context);
  const topics = findTopics(lines, nextMeeting, context);

  const draft = formatDraft(
    { topics, lines: labelBareChoices(lines, topics, context), suggestions, nextMeeting },
    context,
  );
  return extractSections(validateDraft(draft, context), context);
}

/** Drafts the minutes of a transcript. docs/drafting.md describes the steps, input and output. */
export async function draftMinutes({ transcript, meeting }) {
  return writeDraft(await analyzeTranscript(transcript, meeting));
}
