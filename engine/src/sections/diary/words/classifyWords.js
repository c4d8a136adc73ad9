import { equalsCue } from '../../text/cues.js';
import { MASK } from '../../text/otherDays.js';
import { FIGURE, isContentWord, isSeparator, splitWords } from '../../text/words.js';
import { mayBeName } from './dictionary.js';
import { resolveKind } from './resolveKind.js';

const NUMBER = new RegExp(`^${FIGURE}$`);

const CAPITAL = /\p{Lu}\p{Ll}/u;

function createCueTest(...cueNames) {
  return (word, { vocabulary }) => cueNames.some((name) => equalsCue(word, vocabulary[name]));
}

// The first test that a word passes gives its kind.
const KIND_TESTS = {
  number: (word) => NUMBER.test(word),
  masked: (word) => word === MASK,
  separator: isSeparator,
  trade: createCueTest('trade'),
  person: createCueTest('person'),
  group: createCueTest('groupSuffix'),
  own: createCueTest('ownStaff'),
  degree: createCueTest('degreeUnit'),
  measure: createCueTest('measure', 'timeSuffix'),
  common: (word, { vocabulary }) => !isContentWord(word, vocabulary),
  firm: createCueTest('firmWord', 'legalSuffix'),
  weather: createCueTest('condition', 'ambiguousCondition', 'airCondition', 'weatherTopic'),
  temperature: createCueTest('temperatureTopic', 'temperatureWord'),
  month: (word, { language }) => language.lexicon.maps.month.has(word),
  place: (word, context) =>
    context.language.lexicon.words.placeWord.has(word) ||
    createCueTest('numberLabel', 'location')(word, context),
  name: mayBeName,
  verb: createCueTest('verbForm'),
  other: () => true,
};

function classifySentence(sentence, rewriteText, context) {
  const isCased = sentence.segmentIndexes.some((index) =>
    CAPITAL.test(context.transcript[index].text),
  );
  const words = splitWords(rewriteText(sentence.figureText)).map((text) => {
    const norm = text.toLowerCase().replace(/'s$/, '');
    const kind = Object.keys(KIND_TESTS).find((name) => KIND_TESTS[name](norm, context));
    return { text, norm, kind, isCased, sentence };
  });
  return words.map((word, index) => ({ ...word, kind: resolveKind(words, index, context) }));
}

/**
 * Lists the words of a diary's statements as `{ text, norm, kind, isCased, sentence }`. A word of the kind
 * `stop` ends each sentence. `rewriteText` is applied to each sentence first.
 */
export function classifyWords(context, rewriteText) {
  return context.sentences
    .filter(({ isQuestion }) => !isQuestion)
    .flatMap((sentence) => [
      ...classifySentence(sentence, rewriteText, context),
      { text: '.', norm: '.', kind: 'stop', sentence },
    ]);
}
