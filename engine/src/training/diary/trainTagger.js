import seedrandom from 'seedrandom';
import { loadLanguage } from '../../minutes/createContext.js';
import { describeWords } from '../../sections/diary/tagger/describeWords.js';
import { writeTagger } from '../../sections/diary/tagger/taggerFiles.js';
import { VOCABULARIES } from '../../sections/sectionContext.js';
import { fitNetwork } from './fitNetwork.js';
import { listTranscriptions } from './listTranscriptions.js';
import { parseAnnotatedDiary } from './parseAnnotatedDiary.js';
import { readDiaryCorpus } from './readDiaryCorpus.js';
import { sampleEpoch } from './sampleEpoch.js';

const MIN_DIARY_COUNT = 3;

function createExample(line, context) {
  const words = parseAnnotatedDiary(line, context);
  return describeWords(words, context).map((features, index) => ({
    features,
    tag: words[index].tag,
  }));
}

/** Maps each feature that enough diaries have to its `row` of the embeddings and its `diaryCount`. */
function createFeatureTable(diaries) {
  const diaryCounts = new Map();
  for (const transcriptions of diaries) {
    for (const feature of new Set(transcriptions.flat().flatMap(({ features }) => features))) {
      diaryCounts.set(feature, (diaryCounts.get(feature) ?? 0) + 1);
    }
  }
  const entries = [...diaryCounts].filter(([, diaryCount]) => diaryCount >= MIN_DIARY_COUNT);
  return new Map(entries.map(([feature, diaryCount], row) => [feature, { row, diaryCount }]));
}

/** Trains one network on the annotated diaries of a language, and writes it. */
export async function trainTagger({ languageCode, seed }) {
  const getRandomNumber = seedrandom.alea(seed);
  const context = {
    meeting: { language: languageCode },
    language: await loadLanguage(languageCode),
    vocabulary: VOCABULARIES[languageCode],
  };
  const diaries = (await readDiaryCorpus(languageCode)).map((line) =>
    listTranscriptions(line, getRandomNumber).map((text) => createExample(text, context)),
  );
  const featureTable = createFeatureTable(diaries);
  const parameters = fitNetwork({
    featureCount: featureTable.size,
    sampleEpoch: () => sampleEpoch(diaries, featureTable, getRandomNumber),
    getRandomNumber,
  });
  await writeTagger({ features: [...featureTable.keys()], parameters }, languageCode, seed);
}
