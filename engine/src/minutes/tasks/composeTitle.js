import { completeWording } from '../compose/completeWording.js';
import { limitWords } from '../compose/limitWords.js';
import { listThreadWordings } from '../compose/listThreadWordings.js';
import { toConfidence } from '../lines/confidence.js';
import { sortByDescending, weighFeatures } from '../text/collections.js';
import { getNounTerms } from '../text/terms.js';
import { capitalizeText } from '../text/tokens.js';

/**
 * Writes the line of a task: the wording that a trained ranker prefers, with its subject. `quality`
 * is the probability that the line says what a person would have written.
 */
export function composeTitle(thread, context) {
  const { language, weights } = context;
  const wordings = sortByDescending(listThreadWordings(thread, context), ({ features }) =>
    weighFeatures(features, weights.wordings),
  );
  const [wording] = wordings;
  const { action, sentence, tokens } = wording;
  const { text, addedTokens, sources, subject } = completeWording(wording, context);
  const qualityFeatures = {
    ...wording.features,
    bias: 1,
    subjectProbability: subject?.probability ?? 0,
  };
  const hasFullVerb = action && !language.lexicon.words.lightVerb.has(action.verb);
  return {
    text: capitalizeText(limitWords(text, language.lexicon)),
    quality: toConfidence(qualityFeatures, weights.wordingQuality),
    qualityFeatures,
    statement: wordings.find(({ isNearby }) => !isNearby).sentence,
    titleSentence: sentence,
    action,
    verbTerms: hasFullVerb ? action.verb.split('-').map(language.stemWord) : [],
    terms: getNounTerms([...tokens, ...(subject ? [] : addedTokens)]),
    subjectTerms: getNounTerms(addedTokens),
    sources: [
      wording.isNearby && sentence,
      action?.source,
      action?.personSource,
      action?.conditionSource,
      ...sources,
    ].filter(Boolean),
  };
}
