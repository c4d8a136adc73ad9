import { containsCue } from './text/cues.js';
import { findSourceSentence } from './text/sources.js';

/**
 * Returns the `decisions` and `suggestions` of a draft that has sections. One whose sentence is
 * among `storedSentences` gets `isInSection`. Any other decision in legal terms becomes a
 * suggestion, so that it is neither lost nor printed without the user's confirmation.
 */
export function reviewDecisions(draft, { sections, storedSentences }, context) {
  const { language } = context.meeting;
  const legalTerms = sections.flatMap(({ speech }) => speech?.legalTerms?.[language] ?? []);
  const markDecision = (line) => ({
    ...line,
    isInSection: storedSentences.has(findSourceSentence(line, context)),
  });
  const hasLegalTerm = (text = '') => legalTerms.some((cue) => containsCue(text, cue));
  // Rewording may have removed the term, so the spoken sentence is checked too.
  const needsConfirmation = (decision) =>
    !decision.isInSection &&
    (hasLegalTerm(decision.text) || hasLegalTerm(findSourceSentence(decision, context)?.text));

  const decisions = draft.decisions.map(markDecision);
  return {
    decisions: decisions.filter((decision) => !needsConfirmation(decision)),
    suggestions: [
      ...decisions.filter(needsConfirmation).map((decision) => ({ ...decision, kind: 'decision' })),
      ...draft.suggestions.map((line) => (line.kind === 'decision' ? markDecision(line) : line)),
    ],
  };
}
