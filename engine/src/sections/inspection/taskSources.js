import { containsCue } from '../text/cues.js';
import { countSharedWords, findSourceSentence } from '../text/sources.js';

// The draft names a task's context in brackets or before a colon. A defect has its own context.
const TASK_CONTEXT = /^.*: | \([^()]+\)$/g;

export const getAction = ({ title }) => title.replace(TASK_CONTEXT, '');

/** Prefers the sentence with the words of the action, since the context may name an earlier defect. */
export function findTaskSource(item, context) {
  const action = getAction(item);
  const source = findSourceSentence({ ...item, title: action }, context);
  const hasActionWords = source && countSharedWords(action, source.text, context.vocabulary) > 0;
  return hasActionWords ? source : findSourceSentence(item, context);
}

/** After "the mirror is cracked", "I will order the skip" is no remedy but a task of its own. */
function isUnrelated({ item, source }, { sources }, vocabulary) {
  const action = getAction(item);
  const hasOwnObject = source.action?.complement.some(({ isSubjectNoun }) => isSubjectNoun);
  const hasPronoun = source.action?.complement.some(({ pos }) => pos === 'PRON');
  const namesDefect = sources.some(
    ({ text }) => countSharedWords(source.text, text, vocabulary) > 0,
  );
  return hasOwnObject && !hasPronoun && !namesDefect && !containsCue(action, vocabulary.remedy);
}

/** Finds the defect that `task` was agreed for: the one under discussion, or one that it names. */
export function findObservation({ item, source }, observations, vocabulary) {
  if (containsCue(getAction(item), [vocabulary.paperwork, vocabulary.allDefects])) return undefined;
  const isNamed = ({ text }) => text && countSharedWords(getAction(item), text, vocabulary) > 0;
  const discussed = observations.find(({ discussion, sources }) =>
    [...sources, ...discussion].includes(source),
  );
  if (discussed && isUnrelated({ item, source }, discussed, vocabulary)) return undefined;
  return (
    discussed ??
    observations.findLast(
      (observation) =>
        observation.sentence.index < source.index &&
        isNamed(observation) &&
        containsCue(item.title, vocabulary.remedy),
    )
  );
}
