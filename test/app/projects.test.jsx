import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhone } from '../support/phone.jsx';
import {
  enterText,
  pressButton,
  seedMinutes,
  seedProject,
  waitForRoute,
} from '../support/userFlows.js';

let phone;

beforeEach(async () => {
  phone = createPhone();
  await phone.launchApp();
});

async function runCardAction(cardText, actionName) {
  const card = await screen.findByRole('button', { name: cardText });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function submitNewProject() {
  await pressButton('Create project');
  const { projectId } = await waitForRoute(phone, 'ProjectDetail');
  return phone.getRecord('project', projectId);
}

describe('the project form', () => {
  beforeEach(() => pressButton('New project'));

  test('stores trimmed text, and null for a field left empty', async () => {
    await enterText('Project name', '  Harbour School ');
    await enterText('Client', ' ');
    expect(await submitNewProject()).toMatchObject({ name: 'Harbour School', clientName: null });
  });

  test.each([
    ['only spaces', '   ', 'Fill in this field.'],
    ['121 characters', 'a'.repeat(121), 'Use at most 120 characters.'],
  ])('rejects a name of %s', async (description, name, expected) => {
    await enterText('Project name', name);
    await pressButton('Create project');
    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  test('stores the phone’s position', async () => {
    phone.native.coordinates = { latitude: 53.5413, longitude: 9.9841 };
    await enterText('Project name', 'Harbour School');
    await pressButton('Use my position');
    await screen.findByText('53.54130, 9.98410');
    expect(await submitNewProject()).toMatchObject({ lat: 53.5413, lng: 9.9841 });
  });

  test('takes a typed address after location access was denied', async () => {
    phone.native.permissionResponses.location = 'denied';
    await enterText('Project name', 'Harbour School');
    await pressButton('Use my position');
    await screen.findByText(/Location access is off/);
    await enterText('Site address', '4 Quay Street');
    expect(await submitNewProject()).toMatchObject({ siteAddress: '4 Quay Street', lat: null });
  });

  test('keeps typed text when the user decides not to leave', async () => {
    await enterText('Project name', 'Harbour');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Harbour');
  });

  test('is left once discarding is confirmed', async () => {
    await enterText('Project name', 'Harbour');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });
});

test('a new project is preset to the phone’s language', async () => {
  phone.native.languageTag = 'de-DE';
  await phone.launchApp();
  await pressButton('Neues Projekt');
  expect(await screen.findByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

describe('an existing project', () => {
  let projectId;

  beforeEach(async () => {
    projectId = await seedProject(phone, { name: 'Harbour School', siteAddress: 'Münzstraße 4' });
  });

  async function deleteProject() {
    await runCardAction('Harbour School', 'Delete');
    await pressButton('Delete project');
    await screen.findByText('Create your first project');
  }

  test('shows its count of open items as it changes', async () => {
    await screen.findByText('No open items');
    await phone.createRecord('openItem', {
      projectId,
      number: '1',
      createdAt: new Date().toISOString(),
    });
    expect(await screen.findByText('1 open item')).toBeOnTheScreen();
  });

  test('is found by its address typed without umlauts', async () => {
    await seedProject(phone, { name: 'Tram Depot' });
    await screen.findByText('Tram Depot');
    await enterText('Search projects', ' munzstrasse ');
    expect(screen.getByText('Harbour School')).toBeOnTheScreen();
    expect(screen.queryByText('Tram Depot')).not.toBeOnTheScreen();
  });

  test('keeps a field that changed elsewhere while its form was open', async () => {
    await runCardAction('Harbour School', 'Edit');
    await enterText('Project name', 'Harbour Academy');
    await phone.updateRecord('project', projectId, { clientName: 'City Council' });
    await pressButton('Save');
    await waitForRoute(phone, 'Projects');
    expect(await phone.getRecord('project', projectId)).toMatchObject({
      name: 'Harbour Academy',
      clientName: 'City Council',
    });
  });

  test('stays when its deletion is cancelled', async () => {
    await runCardAction('Harbour School', 'Delete');
    await pressButton('Cancel');
    expect(await phone.listRecords('project')).toHaveLength(1);
  });

  test('is restored by Undo after its deletion', async () => {
    await deleteProject();
    await pressButton('Undo');
    expect(await screen.findByText('Harbour School')).toBeOnTheScreen();
  });

  test('is restored from Recently deleted', async () => {
    await deleteProject();
    await pressButton('Recently deleted');
    await pressButton('Restore Harbour School');
    await screen.findByText('No deleted projects');
    await pressButton('Back');
    expect(await screen.findByText('Harbour School')).toBeOnTheScreen();
  });

  test('is deleted from its own menu', async () => {
    await pressButton('Harbour School');
    await pressButton('Project options');
    await pressButton('Delete project');
    await screen.findByText('Delete “Harbour School”?');
    await pressButton('Delete project');
    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });

  test('lists its minutes with the latest first', async () => {
    await seedMinutes(phone, { projectId, title: 'Week 2', heldAt: '2026-03-10T09:00:00.000Z' });
    await seedMinutes(phone, { projectId, title: 'Week 1', heldAt: '2026-03-03T09:00:00.000Z' });
    await pressButton('Harbour School');
    const titles = await screen.findAllByText(/^Week/);
    expect(titles.map((title) => title.props.children)).toEqual(['Week 2', 'Week 1']);
  });

  test('shows the type and status of its minutes', async () => {
    await seedMinutes(phone, { projectId, type: 'acceptance', title: 'Roof' });
    await pressButton('Harbour School');
    expect(await screen.findByRole('button', { name: 'Roof' })).toHaveTextContent(
      /Acceptance inspection.*Ready/,
    );
  });

  test.each([
    ['Record', 'Recorder'],
    ['Audio file', 'ImportAudio'],
  ])('passes the type of new minutes from "%s" to %s', async (source, routeName) => {
    for (const name of ['Harbour School', 'New minutes']) await pressButton(name);
    await pressButton(source, 'radio');
    await pressButton('Site diary');
    expect(await waitForRoute(phone, routeName)).toEqual({ projectId, type: 'site_diary' });
  });

  test('gets minutes that are written without a recording', async () => {
    for (const name of ['Harbour School', 'New minutes']) await pressButton(name);
    await pressButton('Write', 'radio');
    await pressButton('General meeting');
    await waitFor(async () =>
      expect(await phone.listRecords('minutes', { projectId })).toMatchObject([
        { type: 'meeting', status: 'ready' },
      ]),
    );
  });
});
