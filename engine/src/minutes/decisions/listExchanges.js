import { toMagnitude } from '../classifier/features.js';
import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { listFollowing } from '../lines/sentenceFeatures.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { readClauses } from './readClauses.js';
import { describePassage } from './describeSentences.js';

const MIN_STATEMENT_PROBABILITY = 0.004;
const MIN_REPLY_PROBABILITY = 0.03;
const REPLY_WINDOW = 9;

function mayStateDecision(sentence, lexicon) {
  const isPlausible =
    getProbability(sentence, 'propose', 'decide') >= MIN_STATEMENT_PROBABILITY ||
    hasCue(sentence, 'suggestion', 'ruling', 'jointPlan', 'resolution', 'requirement');
  return isPlausible && readClauses(sentence, lexicon).length > 0;
}

function maySettle(reply, statement) {
  if (reply.turnIndex === statement.turnIndex) return hasCue(reply, 'closure', 'settled');
  return (
    getProbability(reply, 'agree', 'decide') >= MIN_REPLY_PROBABILITY ||
    hasCue(reply, 'consent', 'closure')
  );
}

/** How a reply stands to a statement, and what was said between them. */
function describeLink(statement, reply, sentences) {
  const between = sentences.slice(statement.index + 1, reply.index);
  const sharedTermCount = countSharedTerms(reply.terms, statement.terms);
  const assent = getProbability(reply, 'agree', 'decide');
  return Object.assign(describePassage(between), {
    distance: Math.log(reply.index - statement.index),
    assent: toMagnitude(assent),
    acceptedProposal: Math.sqrt(getProbability(statement, 'propose', 'decide') * assent),
    isCued: hasCue(reply, 'consent', 'closure'),
    isSameSpeaker: reply.speaker === statement.speaker,
    startsTurn: sentences[reply.index - 1].speaker !== reply.speaker,
    followsOwnQuestion: between.some(
      ({ isQuestion, speaker }) => isQuestion && speaker === reply.speaker,
    ),
    sharesTerm: sharedTermCount > 0,
    newTerms: Math.log1p(reply.terms.length - sharedTermCount),
  });
}

/** The later sentences that could accept a statement, each as `{ reply, features }`. */
export function listLinks(statement, { sentences }) {
  const window = listFollowing(statement, REPLY_WINDOW, sentences);
  // After a new topic or a "scrap that", assent is to something else.
  const end = window.findIndex(
    (sentence) =>
      (hasLikelyLabel(sentence, 'topic') && sentence.opensTopic) || hasCue(sentence, 'reversal'),
  );
  return window
    .slice(0, end < 0 ? undefined : end + 1)
    .filter((reply) => maySettle(reply, statement))
    .map((reply) => ({ reply, features: describeLink(statement, reply, sentences) }));
}

/** Each `statement` that could propose or state a decision, with the `link` to its likeliest assent. */
export function listExchanges(context) {
  return context.sentences
    .filter((sentence) => mayStateDecision(sentence, context.language.lexicon))
    .map((statement) => ({
      statement,
      link: findBest(listLinks(statement, context), ({ features }) =>
        weighFeatures(features, context.weights.assents),
      ),
    }));
}
