import { listUnique } from '../text/collections.js';
import { splitBefore } from '../text/tokens.js';
import { formatWording } from './wording/formatWording.js';
import { classifyObjection } from './objections/classifyObjection.js';
import { isRejectedProposal, writeRejectedProposal } from './objections/rejectedProposals.js';
import { selectFacts } from './facts/selectFacts.js';
import { writeFact } from './facts/writeFact.js';
import { writeObjection } from './objections/writeObjection.js';
import { writeSubjectList } from './writeSubjectList.js';

const FINAL_FULL_STOP = /\.$/;

const removeFullStop = (text) => text.replace(FINAL_FULL_STOP, '');

function writeUpdate({ item, change, dueDate }, context) {
  const format = new Intl.DateTimeFormat(context.language.lexicon.maps.wording.get('locale'), {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const status =
    dueDate?.date && change === 'moved'
      ? formatWording('newDate', { date: format.format(new Date(dueDate.date)) }, context)
      : formatWording(change, {}, context);
  return `${item.number} ${removeFullStop(item.title)}: ${status}`;
}

/** Lists the report's sentences as `{ sentence, text, update }`, each with its spoken source. */
function listEntries(sentences, lines, context) {
  const objections = sentences
    .map((sentence) => ({ sentence, kind: classifyObjection(sentence, context) }))
    .filter(({ kind }) => kind);
  const statements = sentences.filter(
    (sentence) => !objections.some((objection) => objection.sentence === sentence),
  );
  const factGroups = selectFacts(statements, lines, context);
  const reportedSentences = [...factGroups.flat(), ...objections].map(({ sentence }) => sentence);
  return [
    ...lines
      .filter((line) => line.item && sentences.includes(line.sentences[0]))
      .map((update) => ({
        sentence: update.sentences[0],
        text: writeUpdate(update, context),
        update,
      })),
    ...factGroups.map((group) => ({
      sentence: group[0].sentence,
      text: writeFact(group, context),
    })),
    ...objections.map((objection) => ({
      sentence: objection.sentence,
      text: writeObjection(objection, { reportedSentences, lines }, context),
    })),
    ...sentences
      .filter((sentence) => isRejectedProposal(sentence, lines, context))
      .map((sentence) => ({ sentence, text: writeRejectedProposal(sentence, context) })),
  ];
}

/** An earlier item has a paragraph of its own, with what was said in the same exchange. */
function startsParagraph({ sentence, update }, previousEntries) {
  const lastUpdate = previousEntries.findLast((entry) => entry.update)?.update;
  const isInExchange = ({ index }) => index <= lastUpdate?.sentences.at(-1).index + 1;
  return (
    Boolean(update) || (isInExchange(previousEntries.at(-1).sentence) && !isInExchange(sentence))
  );
}

/**
 * Writes a topic's report in the order spoken: earlier items, facts, objections, rejected
 * proposals. It is empty where nothing was said besides the topic's decisions and open items.
 */
export function writeReport(sentences, lines, context) {
  const entries = listEntries(sentences, lines, context).sort(
    (first, second) => first.sentence.index - second.sentence.index,
  );
  const hasLine = lines.some((line) => sentences.includes(line.sentences[0]));
  if (entries.length === 0 && !hasLine) return writeSubjectList(sentences, context);
  return splitBefore(entries, (entry, index) => startsParagraph(entry, entries.slice(0, index)))
    .map((paragraph) =>
      listUnique(paragraph.map(({ text }) => `${removeFullStop(text)}.`)).join(' '),
    )
    .join('\n');
}
