import { hasDanglingPronoun } from '../reports/wording/contextDependence.js';
import { hasBrokenSpeech } from '../reports/wording/isDisfluent.js';
import { removeRepetitions } from '../reports/wording/removeRepetitions.js';
import { findMatches, hasMatch, removeMatches } from '../text/patterns.js';
import { rewritePhrases } from '../text/rewritePhrases.js';
import { isWord, splitBefore } from '../text/tokens.js';

const MAX_WORD_COUNT = 24;
const FINAL_TAGS = ['NOUN', 'PROPN', 'NAME', 'NUM', 'ADJ', 'DATE', 'VERB', 'ADP'];

/** Whether the clause from `start` is stated for itself: not "maybe we…", "the screen that we…" or "…, if it fits". */
export function isAsserted(start, { tokens, cues }, { patterns }) {
  const { clauseIndex } = tokens[start];
  const before = tokens.slice(0, start).filter((token) => token.clauseIndex === clauseIndex);
  const hasCondition = cues.some(
    (cue) => cue.name === 'condition' && tokens[cue.start].clauseIndex <= clauseIndex + 1,
  );
  return (
    !hasCondition &&
    !hasMatch(tokens, patterns.narration) &&
    !hasMatch(before, patterns.unassertedLead)
  );
}

/** Truncates a complement at the first `runOn` match or clause boundary, and removes its repetitions. */
export function trimRunOn(tokens, { patterns, maps }) {
  const unpadded = removeMatches(tokens, patterns.approximator);
  const [runOn] = findMatches(unpadded, patterns.runOn);
  const [complement = []] = splitBefore(
    unpadded.slice(0, runOn?.start),
    (token) => token.opensClause || !isWord(token),
  );
  return rewritePhrases(removeRepetitions(complement.filter(isWord)), maps.groupPossessive);
}

/** Whether `tokens` are fluent, and name their own subject matter. */
export function isComplete(tokens, lexicon) {
  return (
    tokens.length <= MAX_WORD_COUNT &&
    tokens.some(({ isSubjectNoun, party }) => isSubjectNoun || party) &&
    FINAL_TAGS.includes(tokens.at(-1).pos) &&
    !hasBrokenSpeech(tokens) &&
    !hasMatch(tokens, lexicon.patterns.brokenPhrase) &&
    !hasMatch(tokens, lexicon.patterns.vagueness) &&
    !hasDanglingPronoun(tokens, lexicon)
  );
}
