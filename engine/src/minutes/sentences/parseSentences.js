import { selectAction } from '../compose/selectAction.js';
import { anchorDates } from '../dates/anchorDates.js';
import { markDates } from '../dates/markDates.js';
import { selectDueDate } from '../dates/selectDueDate.js';
import { listUnique } from '../text/collections.js';
import { findMatches } from '../text/patterns.js';
import { getNounTerms, getTerms } from '../text/terms.js';
import { trimTokens } from '../text/tokens.js';
import { annotateTokens } from './annotateTokens.js';
import { findNounPhrases } from './findNounPhrases.js';
import { linkTrades } from './linkTrades.js';
import { markParties } from './markParties.js';
import { correctRecognitionErrors } from './correctRecognitionErrors.js';
import { splitInstructions } from './splitInstructions.js';
import { splitSentences } from './splitSentences.js';

function annotateSentence(sentence, language) {
  const tokens = annotateTokens(sentence.tokens, language);
  const cues = findMatches(tokens, language.lexicon.cues);
  const dueDate = selectDueDate({ tokens, cues }, language);
  return {
    ...sentence,
    tokens,
    cues,
    terms: getTerms(tokens),
    nounTerms: getNounTerms(tokens),
    phrases: findNounPhrases(tokens, language.lexicon),
    siteNounCount: tokens.filter(({ isSiteNoun }) => isSiteNoun).length,
    isPast: language.isPastTense(tokens),
    dueDate,
    action: selectAction({ ...sentence, tokens, cues, dueDate }, language),
    segmentIndexes: listUnique(tokens.map(({ segmentIndex }) => segmentIndex)),
  };
}

/** The part of a sentence from token `start`, read as a sentence of its own. */
export function sliceSentence(sentence, start, language) {
  const tokens = trimTokens(sentence.tokens.slice(start), () => false);
  return annotateSentence({ ...sentence, tokens }, language);
}

/** Turns a transcript into sentences with their tokens, dates, names, cues and noun phrases. */
export function parseSentences(transcript, context) {
  const { language, meetingDay } = context;
  const { lexicon } = language;
  const dated = splitSentences(transcript, context).map((sentence) => ({
    ...sentence,
    tokens: markDates(correctRecognitionErrors(sentence.tokens, language), { meetingDay, lexicon }),
  }));
  let turnIndex = 0;
  const sentences = markParties(anchorDates(dated, lexicon), context)
    .flatMap((sentence) => splitInstructions(sentence, lexicon))
    .map((sentence, index, parts) => {
      if (index > 0 && sentence.speaker !== parts[index - 1].speaker) turnIndex++;
      return annotateSentence({ ...sentence, index, turnIndex }, language);
    });
  return linkTrades(sentences);
}
