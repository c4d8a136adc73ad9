import { measureSimilarity } from '../../evaluation/measureSimilarity.js';
import { getCoverage } from '../../minutes/text/terms.js';
import { tokenizeText } from '../../minutes/text/tokens.js';
import { listHeadingTerms } from '../../minutes/topics/headings/headingText.js';
import { listHeadings } from '../../minutes/topics/headings/listHeadings.js';
import { selectLines } from '../../minutes/topics/topicLines.js';
import { listSubjects } from '../../minutes/topics/subjects.js';
import { fitRanker } from '../fitWeights.js';
import { listLabelledTopics } from '../listLabelledTopics.js';

const TRADE_RATING = 0.1;
// The corpus words each standard heading in several ways.
const SYNONYM_PATTERNS = {
  previousItems:
    /\baction|matters arising|(open|old|previous|outstanding|earlier) (items|business)|(offene|alte) punkte|pendenzen|protokoll/i,
  progress: /progress$|^(bau|bauten|leistungs|montage)(stand|fortschritt)$/i,
  nextSteps: /next steps|nächste schritte|weiteres vorgehen|^aufgaben/i,
  otherBusiness: /other business|verschiedenes|sonstiges|allfälliges/i,
};

/** A heading counts as expected to the degree that it resembles the corpus's, or names its trade. */
function rateHeading({ kind, text }, expectedText, context) {
  if (SYNONYM_PATTERNS[kind]) return Number(SYNONYM_PATTERNS[kind].test(expectedText));
  const [terms, expectedTerms] = [text, expectedText].map((heading) =>
    listHeadingTerms(heading, context),
  );
  const overlap = getCoverage(terms, expectedTerms) * getCoverage(expectedTerms, terms);
  const expectedNouns = tokenizeText(expectedText).map((token) => ({
    ...token,
    pos: 'NOUN',
    lemma: token.norm.replace(/s$/, ''),
  }));
  const namesTrade = kind === 'subject' && listSubjects(expectedNouns, context).includes(text);
  return Math.max(
    ((overlap + measureSimilarity(text, expectedText)) / 2) ** 2,
    namesTrade ? TRADE_RATING : 0,
  );
}

function createExamples({ context, lines, passages }) {
  const firstMentions = passages.filter(
    (passage) => passage === passages.find(({ heading }) => heading === passage.heading),
  );
  return firstMentions.map(({ heading, sentences }) =>
    listHeadings(sentences, selectLines(lines, sentences), context).map((choice) => ({
      features: choice.features,
      isExpected: rateHeading(choice, heading, context),
    })),
  );
}

export function trainWeights(documents) {
  const examples = listLabelledTopics(documents).flatMap(createExamples);
  return fitRanker(examples, { l2Penalty: 5, minExampleCount: 8, iterationCount: 80 });
}
