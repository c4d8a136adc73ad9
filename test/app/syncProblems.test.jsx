import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { upsertRows } from '../../mobile/src/db/rows.js';
import { startInMemoryBackend } from '../support/inMemoryBackend/index.js';
import { createPhone } from '../support/phone.jsx';
import { pressButton, seedProject } from '../support/userFlows.js';

let backend;
let phone;
let projectId;

const getProjectName = async () => (await phone.getRecord('project', projectId)).name;

beforeEach(async () => {
  backend = await startInMemoryBackend();
  phone = createPhone({ serverUrl: backend.url });
  await phone.launchApp();
  projectId = await seedProject(phone, { name: 'Harbour School' });
  await phone.syncNow();
});

afterEach(async () => {
  await phone.forceQuit();
  await backend.stop();
});

describe('Projects', () => {
  test('says that the phone is offline', async () => {
    phone.setOnline(false);
    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  });

  test('offers a guest without credit to sign in', async () => {
    backend.setCredit('all', 0);
    await phone.launchApp();
    await screen.findByText('No credit left');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('asks for the server address when the build has none', async () => {
    await createPhone().launchApp();
    expect(await screen.findByRole('button', { name: 'Enter server address' })).toBeOnTheScreen();
  });
});

describe('a refused change', () => {
  beforeEach(async () => {
    backend.failRequests({ pattern: /^PATCH/, code: 'VALIDATION_FAILED', count: 1 });
    await phone.updateRecord('project', projectId, { name: 'Harbour Academy' });
    await pressButton('See why');
  });

  test('is listed with its reason', async () => {
    expect(await screen.findByText(/An entry is not valid/)).toBeOnTheScreen();
  });

  test('is listed with the typed text', async () => {
    expect(await screen.findByText('Harbour Academy')).toBeOnTheScreen();
  });

  test('reaches the server on Retry', async () => {
    await pressButton('Retry');
    await waitFor(() => expect(backend.getRecord(projectId).name).toBe('Harbour Academy'));
  });

  test('is undone on Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');
    await screen.findByText('Nothing to resolve');
    expect(await getProjectName()).toBe('Harbour School');
  });
});

describe('overwritten text', () => {
  async function resolveConflict(buttonName) {
    await pressButton(buttonName);
    await screen.findByText('Nothing to resolve');
  }

  beforeEach(async () => {
    phone.setOnline(false);
    const conflict = {
      id: randomUUID(),
      projectId,
      entityName: 'project',
      recordId: projectId,
      fieldName: 'name',
      text: 'Quay School',
      createdAt: new Date().toISOString(),
    };
    await phone.writeDatabase((transaction) => upsertRows(transaction, 'conflict', [conflict]));
    await pressButton('Compare texts');
  });

  test('replaces the current text when it is chosen', async () => {
    await resolveConflict('Use overwritten');
    expect(await getProjectName()).toBe('Quay School');
  });

  test('leaves the current text when it is declined', async () => {
    await resolveConflict('Keep current');
    expect(await getProjectName()).toBe('Harbour School');
  });

  test('is reverted to the replaced text on Undo', async () => {
    await resolveConflict('Use overwritten');
    await pressButton('Undo');
    await screen.findByText('Overwritten text');
    expect(await getProjectName()).toBe('Harbour School');
  });
});
