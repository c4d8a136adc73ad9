import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhone } from '../support/phone.jsx';
import { seedMinutes, seedProject } from '../support/userFlows.js';

const TURNS = [
  ['Speaker 1', 'First the roof.'],
  ['Speaker 2', 'I will reseal the outlet by Friday.'],
  ['Speaker 1', 'So we are going with the brown tiles.'],
  ['Speaker 2', 'Perhaps the gutters want clearing.'],
  ['Speaker 1', 'Now the façade.'],
  ['Speaker 3', ''],
  ['Speaker 3', 'Someone has to order new glass.'],
];

const TRANSCRIPT = TURNS.map(([speaker, text], index) => ({
  speaker,
  text,
  startSec: index * 8,
  endSec: index * 8 + 4,
  isUnderstood: text !== '',
}));

const DRAFT = {
  waveform: [10, 80, 40],
  agendaItems: [
    { heading: 'Roof', body: 'Speaker 2 reports a leak.', segmentIndexes: [0, 1, 2, 3] },
    { heading: 'Façade', body: 'Two panes are broken.', segmentIndexes: [4, 6] },
  ],
  decisions: [{ text: 'Use brown tiles', segmentIndexes: [2], agendaItemIndex: 0 }],
  openItems: [
    {
      title: 'Reseal the outlet',
      owner: 'Speaker 2',
      dueDate: '2026-03-13',
      segmentIndexes: [1],
      agendaItemIndex: 0,
    },
    { title: 'Order new glass', segmentIndexes: [6], agendaItemIndex: 1 },
  ],
  suggestions: [
    {
      kind: 'openItem',
      text: 'Clear the gutters',
      owner: 'Speaker 1',
      segmentIndexes: [3],
      agendaItemIndex: 0,
    },
  ],
};

export async function openEditor(phone, minutesId) {
  await phone.navigateToScreen('MinutesEditor', { minutesId });
  await screen.findByLabelText('Title');
}

/** Has `server` store the draft as its worker would, and pulls it onto the phone. */
export async function storeDraft({ server, phone, minutesId, draft }) {
  await phone.syncNow();
  await server.seedDraft({ minutesId, transcript: TRANSCRIPT, draft: { ...DRAFT, ...draft } });
  await phone.syncNow();
}

/** Launches the app with empty minutes. `listValues` reads one field of their records. */
export async function launchWithMinutes(server) {
  const phone = createPhone({ serverUrl: server.url });
  await phone.launchApp();
  const projectId = await seedProject(phone);
  const minutesId = await seedMinutes(phone, { projectId, heldAt: '2026-03-10T09:00:00.000Z' });

  async function listValues(entityName, fieldName) {
    return (await phone.listRecords(entityName, { minutesId })).map((record) => record[fieldName]);
  }
  const expectValues = (entityName, fieldName, expected) =>
    waitFor(async () => expect(await listValues(entityName, fieldName)).toEqual(expected));
  const expectMinutes = (expected) =>
    waitFor(async () =>
      expect(await phone.getRecord('minutes', minutesId)).toMatchObject(expected),
    );
  return { phone, projectId, minutesId, listValues, expectValues, expectMinutes };
}

/** Opens the editor on drafted minutes. `draft` replaces parts of the default draft. */
export async function openDraftedMinutes(server, draft) {
  const context = await launchWithMinutes(server);
  await storeDraft({ ...context, server, draft });
  await openEditor(context.phone, context.minutesId);
  await screen.findAllByLabelText('Agenda heading');
  return context;
}

/** Presses one of several buttons that share `name`. */
export async function pressButtonAt(name, index) {
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name }).length).toBeGreaterThan(index),
  );
  fireEvent.press(screen.getAllByRole('button', { name })[index]);
}

/** Replaces the text of the field that shows `currentText`, and leaves that field. */
export async function replaceText(currentText, text) {
  const input = await screen.findByDisplayValue(currentText);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}
