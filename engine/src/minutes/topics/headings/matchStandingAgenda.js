import { findBest, weighFeatures } from '../../text/collections.js';
import { countSharedTerms, isSameTerm } from '../../text/terms.js';
import { listHeadingTerms } from './headingText.js';

const MIN_SCORE = 0.25;
const WEIGHTS = { headingOverlap: 2, relatedOverlap: 1, termShare: 1, relatedShare: 0.5 };

/** The heading of the standing agenda under which a passage belongs, if any. */
export function matchStandingAgenda(sentences, ownHeading, context) {
  const { lexicon, stemWord } = context.language;
  const headingTerms = listHeadingTerms(ownHeading, context);
  const measureShare = (terms) =>
    sentences.filter((sentence) => countSharedTerms(terms, sentence.terms) > 0).length /
    Math.sqrt(sentences.length);
  return findBest(
    context.meeting.standingAgenda ?? [],
    (heading) => {
      const terms = listHeadingTerms(heading, context);
      const relatedTerms = [...lexicon.maps.agendaKeyword]
        .filter(([keyword]) => terms.some((term) => isSameTerm(term, stemWord(keyword))))
        .flatMap(([, related]) => related.split(' ').map(stemWord));
      const features = {
        headingOverlap: countSharedTerms(terms, headingTerms),
        relatedOverlap: countSharedTerms(relatedTerms, headingTerms),
        termShare: measureShare(terms),
        relatedShare: measureShare(relatedTerms),
      };
      return weighFeatures(features, WEIGHTS);
    },
    MIN_SCORE,
  );
}
