import { toConfidence } from '../lines/confidence.js';
import { describeThread } from './describeThread.js';

const WEIGHTS = {
  bias: -1.6,
  statementLogOdds: 0.75,
  acceptance: 1.2,
  hasDueDate: 1.6,
  answersWhen: 0.6,
  answersWithDate: 2.5,
  isRelayed: 1.5,
  hasOwner: 0.3,
  isListed: 2,
  isMinuting: -2,
  hasVagueAgent: -1,
  isDictated: 0.7,
  hasLedAction: 0.6,
  hasTaskVerb: 0.9,
  hasOtherVerb: -0.9,
  followsDefect: 0.6,
  hasNoNoun: -2,
  rejection: -4,
  isNegated: -2.5,
  isObjection: -3,
  hasRemoteObject: -1.5,
  isPast: -2,
  isObligation: 0.5,
  isPromise: 0.8,
  isHedged: -0.8,
  isOffTopic: -0.7,
  isImmediateOrAnecdotal: -3,
  isNarrated: -6,
  isInPreamble: -1.5,
  smallTalk: -0.8,
  spontaneity: -5.1,
  spontaneousExplicit: 1.6,
  spontaneousRoleAssignment: 1.5,
  spontaneousDeferred: 2,
  spontaneousClosing: 3,
};

/** The confidence, from 0 to 1, that a thread is a real task. */
export function scoreThread(thread, task, context) {
  return toConfidence(describeThread(thread, task, context), WEIGHTS);
}
