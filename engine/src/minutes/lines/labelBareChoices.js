import { writeDecision } from '../decisions/composeDecision.js';
import { writeLabelledStatement } from '../decisions/formatStatement.js';
import { isBareChoice, isRaised } from '../decisions/listSubjects.js';
import { countSharedTerms } from '../text/terms.js';
import { splitBefore } from '../text/tokens.js';
import { listHeadingTerms } from '../topics/headings/headingText.js';
import { getVocabulary } from '../topics/vocabulary.js';

const SUBJECT_KINDS = ['phrase', 'subject', 'spoken'];
// A figure would need a citation of its own.
const FIGURE_OR_COLON = /[\d:]/;

/** Whether a line's first part is only the thing chosen, and no subject that was raised leads it. */
function lacksSubject({ kind, wording }) {
  if (kind !== 'decision' || !wording) return false;
  const [tokens] = splitBefore(wording.tokens, ({ text }) => text === ',');
  return (
    isBareChoice({ ...wording, tokens }) && !(wording.subject && isRaised(wording.subject.sentence))
  );
}

/** The sentence that raised a topic's heading before `line`, if the heading names one thing that the line does not. */
function findHeadingSource(line, { kind, heading, sentences }, context) {
  const headingTerms = listHeadingTerms(heading, context);
  const isFit =
    SUBJECT_KINDS.includes(kind) &&
    !FIGURE_OR_COLON.test(heading) &&
    !heading.split(' ').includes(getVocabulary(context).maps.wording.get('conjunction')) &&
    countSharedTerms(headingTerms, line.terms) === 0;
  return isFit
    ? sentences.findLast(
        (sentence) =>
          sentence.index < line.statement.index &&
          (sentence === sentences[0] || isRaised(sentence)) &&
          countSharedTerms(headingTerms, sentence.terms) > 0,
      )
    : undefined;
}

/** Leads a choice that does not say what it is for with its topic's heading: "Roof: Slate was agreed". */
export function labelBareChoices(lines, topics, context) {
  return lines.map((line) => {
    const topic =
      lacksSubject(line) && topics.find(({ sentences }) => sentences.includes(line.statement));
    const source = topic && findHeadingSource(line, topic, context);
    if (!source) return line;
    const statementText = writeLabelledStatement(topic.heading, line.wording, context);
    return {
      ...line,
      text: writeDecision(statementText, line.proviso, context),
      sources: [...line.sources, source],
    };
  });
}
