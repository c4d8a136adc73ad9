import { listWords } from '../sentences/attendees.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { countSharedTerms, isSameTerm } from '../text/terms.js';

const MIN_SCORE = 0.25;
const MIN_WORD_LENGTH = 3;
const WEIGHTS = { headingOverlap: 2, relatedOverlap: 1, termShare: 1, relatedShare: 0.5 };

/** The heading of the standing agenda under which a passage belongs, if any. */
export function matchStandingAgenda({ sentences, headingTerms }, { meeting, language }) {
  const { lexicon, stemWord } = language;
  const measureShare = (terms) =>
    sentences.filter((sentence) => countSharedTerms(terms, sentence.terms) > 0).length /
    Math.sqrt(sentences.length);
  return findBest(
    meeting.standingAgenda ?? [],
    (heading) => {
      const terms = listWords(heading)
        .filter((word) => word.length >= MIN_WORD_LENGTH && !lexicon.words.danglingWord.has(word))
        .map(stemWord);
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
