import { getProbability } from '../classifier/labels.js';
import { cleanTokens } from '../compose/cleanTokens.js';
import { limitWords } from '../compose/limitWords.js';
import { listActionWordings } from '../compose/listWordings.js';
import { writeStatement } from '../compose/writeStatement.js';
import { findBest } from '../text/collections.js';
import { capitalizeText } from '../text/tokens.js';

// People tap "mark this" after hearing something, so the words before a marker count for more.
const MARKER_LOOKBACK_SEC = 12;
const MARKER_LOOKAHEAD_SEC = 4;
const MAX_MARKER_DISTANCE = 2;
const MAX_COUNTED_NOUNS = 2;
const NOUN_WEIGHT = 0.3;
const SMALL_TALK_PENALTY = 0.5;

/** The distance of a segment from a marker, where 1 is the edge of what the marker covers. */
function measureDistance({ startSec, endSec }, offsetSec) {
  return Math.max(
    0,
    (offsetSec - endSec) / MARKER_LOOKBACK_SEC,
    (startSec - offsetSec) / MARKER_LOOKAHEAD_SEC,
  );
}

/** A promise or request is written as a task, and any other sentence as it was spoken. */
function writeSentence(sentence, context) {
  const [taskWording] = sentence.action?.isLed ? listActionWordings(sentence, context) : [];
  if (taskWording) return capitalizeText(taskWording.text);
  const cleaned = cleanTokens(sentence.tokens, context.language.lexicon);
  return writeStatement(cleaned.length > 0 ? cleaned : sentence.tokens, sentence.speaker, context);
}

function quoteSentence(sentence, context) {
  const text = limitWords(writeSentence(sentence, context), context.language.lexicon);
  return {
    kind: 'openItem',
    text,
    dueDate: sentence.dueDate,
    confidence: 0,
    sentences: [sentence],
    sources: [],
  };
}

/** Where nothing near a marker was understood, the user still gets the audio to listen to. */
function createBlankLine(offsetSec, nearestSentence, transcript, { lexicon }) {
  const segment = findBest(transcript, (candidate) => -measureDistance(candidate, offsetSec));
  const position = {
    index: nearestSentence?.index ?? 0,
    segmentIndexes: [transcript.indexOf(segment)],
  };
  return (
    segment && {
      kind: 'openItem',
      text: lexicon.maps.wording.get('marker'),
      confidence: 0,
      sentences: [position],
      sources: [],
    }
  );
}

/** The line for a marked moment: the likeliest candidate there, or else what was said. */
export function findMarkedLine(offsetSec, lines, context) {
  const { sentences, transcript } = context;
  const getDistance = ({ segmentIndexes }) =>
    Math.min(...segmentIndexes.map((index) => measureDistance(transcript[index], offsetSec)));
  const sentence = findBest(
    sentences,
    (candidate) =>
      Math.min(candidate.nounTerms.length, MAX_COUNTED_NOUNS) * NOUN_WEIGHT -
      getProbability(candidate, 'chat', 'topic') * SMALL_TALK_PENALTY -
      getDistance(candidate),
  );
  if (!sentence || getDistance(sentence) > MAX_MARKER_DISTANCE)
    return createBlankLine(offsetSec, sentence, transcript, context.language);
  const isMarked = (other) => other === sentence || getDistance(other) === 0;
  const candidates = lines.filter(
    (line) => line.kind !== 'update' && [...line.sentences, ...line.sources].some(isMarked),
  );
  return findBest(candidates, ({ confidence }) => confidence) ?? quoteSentence(sentence, context);
}
