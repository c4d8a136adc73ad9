import { measureLead } from '../languages/splitConjuncts.js';
import { countFiniteVerbs } from '../reports/wording/contextDependence.js';
import { isPartyMention } from '../sentences/attendees.js';
import { isWord } from '../text/tokens.js';
import { cleanTokens } from './cleanTokens.js';

// The tagger misses verbs, so a longer clause may hide a main clause: "if the pump fails the job stops".
const MAX_CONDITION_WORDS = 5;

/** Whether `tokens` are a condition with no main clause, unlike "if it rains we stop". */
function isBareCondition(tokens, { patterns, words }) {
  const leadLength =
    measureLead(tokens, patterns.afterthought) || measureLead(tokens, patterns.provisoLead);
  const body = tokens.slice(leadLength);
  if (leadLength === 0 || body.length > MAX_CONDITION_WORDS || !body.every(isWord)) return false;
  const hasMainClause =
    countFiniteVerbs(body) > 1 || body.slice(1).some(({ norm }) => words.subjectPronoun.has(norm));
  // "If you can" and "wenn's geht" are only polite.
  const hasNoun = body.some((token) => token.isSubjectNoun || isPartyMention(token));
  return hasNoun && !hasMainClause;
}

/** Adds a condition that the next sentence sets for an action: "Yes, if the survey comes in." */
export function addLaterCondition(action, sentence, { sentences, language: { lexicon } }) {
  const nextSentence = sentences[sentence.index + 1];
  if (!nextSentence || nextSentence.isQuestion || nextSentence.isCutOff || action.dependentClause)
    return action;
  const tokens = cleanTokens(nextSentence.tokens, lexicon);
  return isBareCondition(tokens, lexicon)
    ? { ...action, dependentClause: tokens, conditionSource: nextSentence }
    : action;
}
