import { hasDanglingPronoun } from '../reports/wording/contextDependence.js';
import { hasBrokenSpeech } from '../reports/wording/isDisfluent.js';
import { removeRepetitions } from '../reports/wording/removeRepetitions.js';
import { startsWithMatch } from '../reports/wording/splitParts.js';
import { findMatches, hasMatch, removeMatches } from '../text/patterns.js';
import { rewritePhrases } from '../text/rewritePhrases.js';
import { isWord, splitBefore, trimTokens } from '../text/tokens.js';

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

/** Returns the words that restrict what precedes `tokens`, if those start with some: ", without tax". */
function readRestriction(tokens, { patterns, words }) {
  const [part = []] = splitBefore(
    trimTokens(tokens, () => false),
    (token) => !isWord(token),
  );
  const isRestriction =
    words.provisoWord.has(part[0]?.norm) || startsWithMatch(part, patterns.afterthought);
  return isRestriction ? part : [];
}

/**
 * Truncates a complement at the first `runOn` match or clause boundary, and removes its repetitions.
 * A restriction that follows is kept.
 */
export function trimRunOn(tokens, lexicon) {
  const { patterns, maps } = lexicon;
  const unpadded = removeMatches(tokens, patterns.approximator);
  const [runOn] = findMatches(unpadded, patterns.runOn);
  const [complement = []] = splitBefore(
    unpadded.slice(0, runOn?.start),
    (token) => token.opensClause || !isWord(token),
  );
  const restriction =
    complement.length > 0 ? readRestriction(unpadded.slice(complement.length), lexicon) : [];
  const kept = [...complement, ...restriction].filter(isWord);
  return rewritePhrases(removeRepetitions(kept), maps.groupPossessive);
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
