import { isConfident } from '../lines/confidence.js';
import { writeReport } from '../reports/writeReport.js';
import { hasCue } from '../text/patterns.js';
import { isExplicitStart } from './announcements.js';
import { groupPassages } from './groupPassages.js';
import { getHeadingKey } from './headings/headingText.js';
import { writeHeading } from './headings/writeHeading.js';
import { matchStandingAgenda } from './headings/matchStandingAgenda.js';
import { refileLines } from './refileLines.js';
import { selectLines } from './topicLines.js';
import { separateUpdates } from './separateUpdates.js';
import { isSmallTalk, trimSmallTalk } from './smallTalk.js';
import { scoreStarts, splitPassages } from './splitPassages.js';

const hasLine = (sentences, lines) => selectLines(lines, sentences).length > 0;

/** Names each group of sentences. Groups that get the same heading are one topic. */
function nameTopics(groups, lines, context) {
  const topics = [];
  for (const sentences of groups) {
    const { kind, text } = writeHeading(sentences, selectLines(lines, sentences), context);
    const heading =
      (kind !== 'previousItems' && matchStandingAgenda(sentences, text, context)) || text;
    const key = getHeadingKey(heading, context);
    const earlier = topics.find((topic) => topic.key === key);
    if (earlier) earlier.sentences.push(...trimSmallTalk(sentences));
    else topics.push({ key, kind, heading, sentences: trimSmallTalk(sentences) });
  }
  return topics;
}

/** Divides a meeting into agenda items, in the order of the standing agenda. Small talk is left out. */
export function findTopics(allLines, nextMeeting, context) {
  const lines = allLines.filter(isConfident);
  const startScores = scoreStarts(lines, context);
  const passages = splitPassages(startScores, lines, context).filter(
    (passage) =>
      hasLine(passage, lines) ||
      isExplicitStart(passage[0], context) ||
      !isSmallTalk(passage, context),
  );
  const groups = separateUpdates(groupPassages(passages, startScores, lines, context), lines);
  const topics = nameTopics(groups, lines, context);
  const agenda = context.meeting.standingAgenda ?? [];
  const getAgendaIndex = ({ heading }) =>
    agenda.includes(heading) ? agenda.indexOf(heading) : agenda.length;
  return refileLines(topics, lines, context)
    .map(({ kind, heading, sentences }) => {
      const discussed = sentences.filter((sentence) => !nextMeeting.sentences.includes(sentence));
      return { kind, heading, sentences, body: writeReport(discussed, lines, context) };
    })
    .filter(
      ({ body, sentences }) =>
        body ||
        hasLine(sentences, lines) ||
        sentences.some((sentence) => hasCue(sentence, 'topicCommand')),
    )
    .sort((first, second) => getAgendaIndex(first) - getAgendaIndex(second));
}
