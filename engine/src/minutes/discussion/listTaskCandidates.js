import { BIAS_VALUE } from '../classifier/features.js';
import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { getAgentClass } from '../lines/sentenceFeatures.js';
import { findBest } from '../text/collections.js';
import { listAssignments } from './listAssignments.js';
import { createSentenceScorer } from './scoreSentences.js';

// These bring log-odds to the range of the other features.
const LOG_ODDS_OFFSET = 2;
const LOG_ODDS_SCALE = 0.5;

/** Lists the lines that could be tasks, each with its `features`. */
export function listTaskCandidates(usedSentences, discussion, context) {
  const scoreSentence = createSentenceScorer(discussion, context.weights.discussionTaskSentences);
  const sentences = [...discussion.featuresBySentence.keys()];
  const maxScore = scoreSentence(findBest(sentences, scoreSentence));
  return sentences
    .filter((sentence) => !usedSentences.has(sentence))
    .flatMap((sentence) => listAssignments(sentence, context))
    .map((line) => {
      const score = scoreSentence(line.statement);
      const features = {
        bias: BIAS_VALUE,
        statement: LOG_ODDS_SCALE * (score + LOG_ODDS_OFFSET),
        // Most meetings hand out their tasks in one passage.
        rank: LOG_ODDS_SCALE * (score - maxScore),
        assigns: getProbability(line.statement, ...TASK_LABELS),
        isLed: line.action.isLed,
        [`agent ${getAgentClass(line, context.language.lexicon)}`]: true,
      };
      return { ...line, features };
    });
}
