import { getMaximum } from '../../minutes/text/collections.js';
import { capitalizeText, splitBefore } from '../../minutes/text/tokens.js';
import { equalsCue } from '../text/cues.js';
import { formatFirmName, isFirmWord } from '../text/firmNames.js';
import { isContentWord, isFigure } from '../text/words.js';
import { sumProbabilities } from './tagger/selectWords.js';

const NAME_TAGS = ['crew', 'crewContinued'];
// These are low, since a name is used only where a count points at it.
const MIN_NAME_PROBABILITY = 0.2;
const MIN_CONTENT_WORD_PROBABILITY = 0.05;
const MIN_COMMON_WORD_PROBABILITY = 0.25;
// A conjunction may also stand between two names.
const MIN_CONJUNCTION_PROBABILITY = 0.5;
// By this margin a word must rather open a name than continue one: "4 sparks morgan plumbing had 3".
const MIN_OPENING_MARGIN = 0.8;
// "Mit 3 Maurern" counts the "Maurer".
const DATIVE_ENDING = /(?<=er|eure|leute|kräfte|werke)n$/;
const PLURAL_ENDING = /s$/;

const getNameProbability = (word) => sumProbabilities(word, NAME_TAGS);

function getMinProbability({ norm }, vocabulary) {
  if (isContentWord(norm, vocabulary)) return MIN_CONTENT_WORD_PROBABILITY;
  return equalsCue(norm, vocabulary.conjunction)
    ? MIN_CONJUNCTION_PROBABILITY
    : MIN_COMMON_WORD_PROBABILITY;
}

/** Own staff are named by their trade, which may follow the count: "our own 3 joiners". */
function formatOwnStaff(nameWords, { words, vocabulary }) {
  const endIndex = nameWords.at(-1).index + 1;
  const nextWord = words.slice(endIndex, endIndex + 2).find(({ norm }) => !isFigure(norm));
  const trade = [...nameWords, nextWord].find((word) => equalsCue(word?.norm, vocabulary.trade));
  if (!trade) return vocabulary.ownStaffName;
  return `${vocabulary.ownTradePrefix} ${trade.text.replace(DATIVE_ENDING, '')}`;
}

function formatName(nameWords, context) {
  const { ownStaff, trade } = context.vocabulary;
  const texts = nameWords.map(({ text }) => text);
  if (texts.some((text) => equalsCue(text, ownStaff))) return formatOwnStaff(nameWords, context);
  if (!equalsCue(texts.at(-1), trade)) return formatFirmName(texts, context);
  return capitalizeText(texts.join(' ').replace(DATIVE_ENDING, ''));
}

/** Lists the names of counted crews as `{ text, index, sentence, probability }`, by their first word's `index`. */
export function listCrewNames(context) {
  const { words, vocabulary } = context;
  const isSpecific = ({ norm }) =>
    isContentWord(norm, vocabulary) || equalsCue(norm, vocabulary.ownStaff);
  const candidates = words.filter(
    (word) => getNameProbability(word) >= getMinProbability(word, vocabulary),
  );
  const opensName = ({ index, probabilities }, candidateIndex) =>
    candidates[candidateIndex - 1].index !== index - 1 ||
    probabilities.crew - probabilities.crewContinued > MIN_OPENING_MARGIN;
  return splitBefore(candidates, opensName)
    .filter((nameWords) => nameWords.some(isSpecific))
    .map((nameWords) => ({
      text: formatName(nameWords, context),
      index: nameWords[0].index,
      sentence: nameWords[0].sentence,
      probability: getMaximum(nameWords, getNameProbability),
    }))
    .filter(({ probability }) => probability >= MIN_NAME_PROBABILITY);
}

/** Only a trade's plural is removed, since "William" is not "Williams". */
function listStems({ text }, { trade }) {
  return text
    .toLowerCase()
    .split(' ')
    .map((word) => (equalsCue(word, trade) ? word.replace(PLURAL_ENDING, '') : word));
}

/** Whether `later` repeats the name `earlier`, or shortens it: "Hale" after "Hale Roofing". */
export function repeatsName(later, earlier, context) {
  const [laterStems, earlierStems] = [later, earlier].map((name) =>
    listStems(name, context.vocabulary),
  );
  // "Labourers" are not the "agency labourers".
  const isTradeAlone =
    laterStems.length < earlierStems.length &&
    laterStems.every((stem) => isFirmWord(stem, context));
  return !isTradeAlone && laterStems.every((stem) => earlierStems.includes(stem));
}
