import { getProbability } from '../classifier/labels.js';
import { hasMatch } from '../text/patterns.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';
import { createObjectQuery } from './createObjectQuery.js';
import { rankReferents } from './rankReferents.js';

const MIN_SCORE_MARGIN = 0.8;
const MAX_ACTION_LOOKBACK = 3;
const MAX_EXPANSION_LOOKBACK = 10;
const MAX_UNRELATED_PROBABILITY = 0.6;
const MAX_TASK_PROBABILITY = 0.5;

/** What "I'll do that" stands for: an action that was spelled out just before. */
function findEarlierAction(anchor, { sentences, language }) {
  for (const sentence of sentences
    .slice(Math.max(0, anchor.index - MAX_ACTION_LOOKBACK), anchor.index)
    .reverse()) {
    const action =
      getProbability(sentence, 'chat', 'reject') < MAX_UNRELATED_PROBABILITY && sentence.action;
    const isExplicit =
      action?.isLed &&
      !language.lexicon.words.proVerb.has(action.verb) &&
      getNounTerms(action.complement).length > 0;
    if (isExplicit) return { ...action, antecedent: { sentence } };
    if (
      sentence.opensTopic ||
      sentence.dueDate ||
      sentence.tokens.some(({ isSiteNoun }) => isSiteNoun)
    )
      break;
  }
  return undefined;
}

/** Gives a shortened noun its full form again: "the heap" was "the spoil heap by the gate". */
function expandObject(action, anchor, { sentences }) {
  const { complement } = action;
  const index = complement.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  if (index < 0 || isNoun(complement[index + 1]) || complement[index + 1]?.pos === 'NUM')
    return action;
  const isLast = !complement.slice(index + 1).some(isNoun);
  for (const sentence of sentences
    .slice(Math.max(0, anchor.index - MAX_EXPANSION_LOOKBACK), anchor.index)
    .reverse()) {
    const phrase = sentence.phrases.find(({ tokens }) =>
      tokens.at(-1).norm.endsWith(complement[index].norm),
    );
    const tokens =
      phrase &&
      (isLast ? phrase.extendedTokens : phrase.tokens).slice(
        phrase.tokens.findIndex(({ isSubjectNoun }) => isSubjectNoun),
      );
    if (tokens && (tokens.length > 1 || tokens[0].norm !== complement[index].norm)) {
      return { ...action, source: sentence, complement: complement.toSpliced(index, 1, ...tokens) };
    }
    if (sentence.opensTopic) break;
  }
  return action;
}

/** After talk of a gate, the pronoun in "put a new gate on it" stands for no spoken noun. */
function isRedundantPronoun({ complement }, { index, anaphor }, anchor, { sentences, language }) {
  const objectTerms = getNounTerms(complement.slice(0, index));
  return (
    anaphor === complement.at(-1) &&
    hasMatch(complement, language.lexicon.patterns.replacementObject) &&
    sentences
      .slice(Math.max(0, anchor.index - MAX_EXPANSION_LOOKBACK), anchor.index)
      .some(({ nounTerms }) => countSharedTerms(objectTerms, nounTerms) > 0)
  );
}

/** Fills in what an action only refers to. `source` is the sentence that it was taken from. */
export function resolveAction(action, sentence, context) {
  const { language, weights } = context;
  const query = createObjectQuery(action, sentence, language.lexicon);
  if (!query) return expandObject(action, sentence, context);
  if (isRedundantPronoun(action, query, sentence, context))
    return { ...action, complement: action.complement.slice(0, query.index) };
  const isProVerb =
    language.lexicon.words.proVerb.has(action.verb) &&
    action.complement.every(({ terms }) => !terms?.length);
  const earlierAction = isProVerb && findEarlierAction(sentence, context);
  if (earlierAction)
    return { ...earlierAction, agent: action.agent, source: earlierAction.antecedent.sentence };
  const [antecedent, ...others] = rankReferents(sentence, query, weights.objects, context);
  if (!antecedent) return action;
  const isVague = isProVerb && action.complement.length <= 2;
  const verb =
    isVague && action.complement.length <= 1
      ? language.lexicon.maps.wording.get(
          antecedent.tokens.at(-1).isGenericNoun ? 'provide' : 'resolve',
        )
      : action.verb;
  const isAlternative = ({ terms, features, sentence: other }) =>
    countSharedTerms(terms, getNounTerms(antecedent.extendedTokens)) === 0 &&
    !features.crossesSubtopic &&
    (other === antecedent.sentence || (!other.dueDate && features.task < MAX_TASK_PROBABILITY)) &&
    (features.isSiteNoun || !antecedent.features.isSiteNoun);
  const secondCandidate = others.find(isAlternative);
  const resolvedAction = { ...action, verb, isVague, antecedent, source: antecedent.sentence };
  // A wrong object would misquote the speaker, so two candidates of similar score are both named.
  if (secondCandidate && !isVague && antecedent.score - secondCandidate.score < MIN_SCORE_MARGIN) {
    return {
      ...resolvedAction,
      candidates: [antecedent, secondCandidate],
    };
  }
  const { extendedTokens, preposition } = antecedent;
  const object = query.isHeadOnly
    ? extendedTokens.slice(extendedTokens.findIndex(isNoun))
    : language.toObjectPhrase(extendedTokens, Boolean(preposition));
  return {
    ...resolvedAction,
    complement: action.complement.toSpliced(query.index, query.length, ...object),
  };
}
