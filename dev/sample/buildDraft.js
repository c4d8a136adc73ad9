import { readFile } from 'node:fs/promises';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getMediaUrl, listTurns } from './project.js';

export const getDateAfter = (heldAt, dayCount) => format(addDays(heldAt, dayCount), 'yyyy-MM-dd');

/** Returns the written `meeting` in the form of the engine's output. */
export async function buildDraft(meeting, heldAt) {
  const { turnRangesSec, waveform } = JSON.parse(
    await readFile(getMediaUrl(`${meeting.name}.json`)),
  );
  const turns = listTurns(meeting).map((turn, segmentIndex) => ({ ...turn, segmentIndex }));

  function listLines(kind) {
    return turns
      .filter((turn) => turn[kind])
      .map(({ [kind]: { dueInDays, ...line }, speaker, agendaItemIndex, segmentIndex }) => ({
        ...line,
        agendaItemIndex,
        segmentIndexes: [segmentIndex],
        owner: kind === 'openItem' ? speaker : null,
        dueDate: dueInDays === undefined ? null : getDateAfter(heldAt, dueInDays),
      }));
  }

  return {
    transcript: turns.map(({ speaker, text, segmentIndex }) => {
      const [startSec, endSec] = turnRangesSec[segmentIndex];
      return { speaker, text, startSec, endSec };
    }),
    agendaItems: meeting.topics.map(({ heading, body }, topicIndex) => ({
      heading,
      body,
      segmentIndexes: turns
        .filter(({ agendaItemIndex }) => agendaItemIndex === topicIndex)
        .map(({ segmentIndex }) => segmentIndex),
    })),
    decisions: listLines('decision'),
    openItems: listLines('openItem'),
    suggestions: listLines('suggestion'),
    updates: listLines('update'),
    nextMeeting: getDateAfter(heldAt, 7),
    waveform,
  };
}
