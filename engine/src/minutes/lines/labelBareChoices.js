import { writeDecision } from '../decisions/composeDecision.js';
import { writeLabelledStatement } from '../decisions/formatStatement.js';
import { isBareChoice } from '../decisions/listSubjects.js';
import { countSharedTerms } from '../text/terms.js';
import { listHeadingTerms } from '../topics/headings/headingText.js';

const SUBJECT_KINDS = ['phrase', 'subject', 'spoken'];
// A compound heading may be half about something else, and a figure needs its own citation.
const UNFIT_HEADING = /[\d:]| and | und /;

function addHeading(line, { kind, heading, sentences }, context) {
  const headingTerms = listHeadingTerms(heading, context);
  if (
    !SUBJECT_KINDS.includes(kind) ||
    UNFIT_HEADING.test(heading) ||
    countSharedTerms(headingTerms, line.terms) > 0
  )
    return line;
  const source = sentences.findLast(
    (sentence, position) =>
      sentence.index < line.statement.index &&
      (position === 0 || sentence.isQuestion || sentence.opensTopic) &&
      countSharedTerms(headingTerms, sentence.terms) > 0,
  );
  if (!source) return line;
  const text = writeDecision(
    writeLabelledStatement(heading, line.wording, context),
    line.proviso,
    context,
  );
  return { ...line, text, sources: [...line.sources, source] };
}

/** Leads a choice that does not say what it is for with its topic's heading: "Roof: Slate was agreed". */
export function labelBareChoices(lines, topics, context) {
  return lines.map((line) => {
    const isBare =
      line.kind === 'decision' &&
      line.wording &&
      !line.wording.subject &&
      isBareChoice(line.wording);
    const topic = isBare && topics.find(({ sentences }) => sentences.includes(line.statement));
    return topic ? addHeading(line, topic, context) : line;
  });
}
