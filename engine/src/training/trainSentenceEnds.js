import { LANGUAGE_CODES, loadLanguage } from '../minutes/createContext.js';
import { describeGap } from '../minutes/sentences/describeGap.js';
import { tokenizeSegment } from '../minutes/sentences/splitSentences.js';
import { createToken, isWord, trimTokens } from '../minutes/text/tokens.js';
import { fitLogisticRegression } from './fitWeights.js';
import { readCorpus } from './readCorpus.js';

// Moonshine tiny drops about every fourth comma or full stop within a turn, and writes most of the
// other full stops as commas.
const DROPPED_MARK_INTERVAL = 4;
// Most gaps are plain spaces within a sentence, and a sample of them is enough.
const SPACE_SAMPLE_INTERVAL = 2;
const FIT_OPTIONS = { iterationCount: 40, minExampleCount: 20, l2Penalty: 4, minWeight: 0.2 };

/** Joins the sentences of a corpus file into one run-on, punctuated as recognition would. */
function createRunOn(sentences) {
  let markCount = 0;
  return sentences
    .flatMap((tokens) => [...tokens, createToken(',')])
    .filter((token) => isWord(token) || ++markCount % DROPPED_MARK_INTERVAL !== 0);
}

function createGapExamples({ lines }, language) {
  const sentences = lines.map((line, index) =>
    trimTokens(tokenizeSegment(line, index, language), () => false),
  );
  const firstTokens = new Set(sentences.map(([firstToken]) => firstToken));
  const tokens = createRunOn(sentences);
  return tokens.flatMap((token, index) => {
    if (index === 0 || !isWord(token)) return [];
    const isExpected = firstTokens.has(token);
    const isInnerSpace = !isExpected && isWord(tokens[index - 1]);
    if (isInnerSpace && index % SPACE_SAMPLE_INTERVAL !== 0) return [];
    return { features: describeGap(tokens, index, language.lexicon), isExpected };
  });
}

/** Trains the weights of `splitRunOn`. Parsing needs them, so they come before the classifier. */
export async function trainSentenceEnds() {
  const exampleLists = [];
  for (const languageCode of LANGUAGE_CODES) {
    const language = await loadLanguage(languageCode);
    const corpusFiles = await readCorpus(languageCode);
    for (const corpusFile of corpusFiles.filter(({ name }) => !name.includes('recognized-')))
      exampleLists.push(createGapExamples(corpusFile, language));
  }
  return fitLogisticRegression(exampleLists.flat(), FIT_OPTIONS);
}
