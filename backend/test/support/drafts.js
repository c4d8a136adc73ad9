const TRANSCRIPT = [
  { speaker: 'Speaker 1', startSec: 2, endSec: 10, text: 'The roof leaks.' },
  { speaker: 'Speaker 2', startSec: 10, endSec: 20, text: 'I will reseal the outlet.' },
  { speaker: 'Speaker 1', startSec: 60, endSec: 70, text: 'The windows will be grey.' },
];

const DRAFT = {
  agendaItems: [
    { heading: 'Roof', body: 'The roof leaks.', segmentIndexes: [0, 1] },
    { heading: 'Windows', body: '', segmentIndexes: [2] },
  ],
  decisions: [{ text: 'The windows will be grey.', agendaItemIndex: 1, segmentIndexes: [2] }],
  openItems: [
    { title: 'Reseal the outlet', owner: 'Speaker 2', agendaItemIndex: 0, segmentIndexes: [1] },
  ],
};

/** Stores a fixed draft with `overrides`, so that a test does not depend on the engine. */
export function storeDraft(server, minutesId, overrides) {
  return server.seedDraft({ minutesId, transcript: TRANSCRIPT, draft: { ...DRAFT, ...overrides } });
}
