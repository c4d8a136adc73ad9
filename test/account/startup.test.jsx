import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import * as accountCard from '../../mobile/src/screens/settings/AccountCard.jsx';
import { launchMember } from '../support/accountFlows.js';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import { pressButton, seedProject } from '../support/userFlows.js';

describe('Retry', () => {
  let consoleSpies;

  beforeEach(() => {
    consoleSpies = ['warn', 'error'].map((name) => jest.spyOn(console, name).mockReturnValue());
  });

  afterEach(() => consoleSpies.forEach((spy) => spy.mockRestore()));

  test('opens the app after SQLite could not be opened', async () => {
    const phone = createPhone();
    const databaseDirectory = path.join(phone.native.documentDirectory, 'SQLite');
    writeFileSync(databaseDirectory, 'not a directory');
    phone.mountApp();
    await screen.findByText('Chalkline could not open its data');

    rmSync(databaseDirectory);
    await pressButton('Retry');

    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });

  test('opens the same account after the keychain could not be read', async () => {
    const phone = createPhone();
    await phone.launchApp();
    await seedProject(phone);
    const keychainSpy = jest.spyOn(phone.native.secrets, 'get').mockImplementation(() => {
      throw new Error('User interaction is not allowed');
    });
    phone.mountApp();
    await screen.findByText('Chalkline could not open its data');

    keychainSpy.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Harbour School')).toBeOnTheScreen();
  });

  test('shows the screens again after a rendering error', async () => {
    const phone = createPhone();
    await phone.launchApp();
    await seedProject(phone);
    const cardSpy = jest.spyOn(accountCard, 'AccountCard').mockImplementation(() => {
      throw new Error('rendering failed');
    });
    await phone.navigateToScreen('SettingsTab');
    await screen.findByText('This could not be loaded');

    cardSpy.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Harbour School')).toBeOnTheScreen();
  });
});

describe('a background launch', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer({ hasWorker: false });
  });

  afterAll(() => server.stop());

  test("sends a member's offline work", async () => {
    const { phone } = await launchMember(server);
    phone.setOnline(false);
    const id = await seedProject(phone);
    phone.forceQuit();

    phone.setOnline(true);
    await phone.launchInBackground();

    expect(await server.runQuery('SELECT id FROM projects')).toEqual([{ id }]);
  });
});
