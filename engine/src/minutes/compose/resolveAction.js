import { getProbability } from '../classifier/labels.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';
import { createObjectQuery } from './createObjectQuery.js';
import { readReferentTokens } from './findSubject.js';
import { rankReferents } from './rankReferents.js';
import { resolvePerson } from './resolvePerson.js';

// How many times as likely as the next thing an object has to be for the line to assert it.
const MIN_OBJECT_ODDS = 1.8;
const MAX_ACTION_LOOKBACK = 3;
const MAX_EXPANSION_LOOKBACK = 10;
const MAX_UNRELATED_PROBABILITY = 0.6;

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

/** The referent's words, as they fit the gap that `query` describes. */
function toObjectTokens(referent, query, language) {
  const tokens = readReferentTokens(referent, query.lineTokens);
  return query.isHeadOnly
    ? tokens.slice(tokens.findIndex(isNoun))
    : language.toObjectPhrase({ ...referent, tokens });
}

/**
 * Fills in what an action only refers to. `source` is the sentence that it was taken from. A wrong
 * object would misquote the speaker, so two of similar probability are returned as `candidates`.
 */
export function resolveAction(spokenAction, sentence, context) {
  const { language, weights } = context;
  const { maps, words } = language.lexicon;
  const action = resolvePerson(spokenAction, sentence, context);
  const query = createObjectQuery(action, sentence, language);
  if (!query) return expandObject(action, sentence, context);
  const isProVerb =
    words.proVerb.has(action.verb) && action.complement.every(({ terms }) => !terms?.length);
  const earlierAction = isProVerb && findEarlierAction(sentence, context);
  if (earlierAction)
    return { ...earlierAction, agent: action.agent, source: earlierAction.antecedent.sentence };
  const [antecedent, ...others] = rankReferents(sentence, query, weights.objects, context);
  if (!antecedent) return action;
  const object = toObjectTokens(antecedent, query, language);
  const isVague = isProVerb && action.complement.length <= 2;
  const verb = isVague && action.complement.length <= 1 ? maps.wording.get('resolve') : action.verb;
  const resolvedAction = { ...action, verb, isVague, antecedent, source: antecedent.sentence };
  const rival = others.find(({ terms }) => countSharedTerms(terms, getNounTerms(object)) === 0);
  const isUncertain = !isVague && antecedent.probability < MIN_OBJECT_ODDS * rival?.probability;
  return isUncertain
    ? { ...resolvedAction, candidates: [antecedent, rival] }
    : {
        ...resolvedAction,
        complement: action.complement.toSpliced(query.index, query.length, ...object),
      };
}
