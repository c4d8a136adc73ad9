import { screen } from '@testing-library/react-native';
import { openDraftedMinutes, openEditor, replaceText } from '../editor/editorSupport.js';
import { startTestServer } from '../support/testServer.js';

const EDITS = [
  {
    name: 'agenda heading',
    entityName: 'agendaItem',
    fieldName: 'heading',
    draftText: 'Roof',
    editedText: 'Flat roof, north wing',
  },
  {
    name: 'open item number',
    entityName: 'openItem',
    fieldName: 'number',
    draftText: '01.01',
    editedText: 'A-17 Façade',
  },
  {
    name: 'decision',
    entityName: 'decision',
    fieldName: 'text',
    draftText: 'Use brown tiles',
    editedText: 'Use slate instead',
  },
];

let server;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

async function editReadyMinutes({ entityName, fieldName, draftText, editedText }) {
  const context = await openDraftedMinutes(server);
  await replaceText(draftText, editedText);
  await context.expectValues(entityName, fieldName, expect.arrayContaining([editedText]));
  return context;
}

test.each(EDITS)('an edited $name persists after a restart', async (edit) => {
  const { phone, minutesId } = await editReadyMinutes(edit);

  phone.forceQuit();
  await phone.launchApp();
  await phone.syncNow();
  await openEditor(phone, minutesId);

  expect(await screen.findByDisplayValue(edit.editedText)).toBeOnTheScreen();
});

test.each(EDITS)('an edited $name reaches the server', async (edit) => {
  const { phone } = await editReadyMinutes(edit);

  await phone.syncNow();

  const { changes } = await (await phone.getContext()).server.getChanges();
  expect(changes.map(({ record }) => record[edit.fieldName])).toContain(edit.editedText);
});
