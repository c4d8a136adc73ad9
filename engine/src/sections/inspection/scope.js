import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, getTextAround, listCueMatches } from '../text/cues.js';
import { formatFirmName, isFirmWord, readName } from '../text/firmNames.js';
import { isContentWord, listContentWords, splitWords } from '../text/words.js';

const MAX_WORK_WORDS = 12;

/** Lists the text that follows `cue` in each of `sentences`. */
function listContinuations(sentences, cue) {
  return sentences.flatMap((sentence) =>
    listCueMatches(sentence.text, cue).map((match) => ({
      text: getTextAround(match).after,
      sentence,
    })),
  );
}

function findWork({ sentences, vocabulary }) {
  return listContinuations(sentences, vocabulary.workIntroduction)
    .map(({ text, sentence }) => {
      const [clause] = text.split(',');
      const [terminator] = listCueMatches(clause, vocabulary.workTerminator);
      const words = splitWords(clause.slice(0, terminator?.index)).slice(0, MAX_WORK_WORDS);
      return { value: capitalizeText(words.join(' ')), sentences: [sentence] };
    })
    .find(({ value }) => listContentWords(value, vocabulary).length > 0);
}

function findIntroducedContractor(work, context) {
  const { sentences, vocabulary } = context;
  return [
    ...listContinuations(sentences, vocabulary.contractorIntroduction),
    ...listContinuations(work?.sentences ?? [], vocabulary.agentPreposition),
  ]
    .map(({ text, sentence }) => ({
      value: formatFirmName(readName(splitWords(text), 0, context), context),
      sentences: [sentence],
    }))
    .find(({ value }) => value);
}

/** Takes the firm of the attendee whose role is the contractor's, if its name was spoken. */
function findAttendingContractor(context) {
  const { meeting, sentences, vocabulary } = context;
  const { company } =
    meeting.attendees?.find(({ role }) => containsCue(role ?? '', vocabulary.contractorRole)) ?? {};
  const keywords = splitWords(company ?? '').filter(
    (word) => isContentWord(word, vocabulary) && !isFirmWord(word, context),
  );
  const sentence = sentences.find(({ text }) =>
    splitWords(text).some((word) => keywords.includes(word)),
  );
  return sentence && { value: company, sentences: [sentence] };
}

export function extractScope(section, context) {
  const work = findWork(context);
  const contractor = findIntroducedContractor(work, context) ?? findAttendingContractor(context);
  return [
    { fieldKey: 'work', ...work },
    { fieldKey: 'contractor', ...contractor },
  ];
}
