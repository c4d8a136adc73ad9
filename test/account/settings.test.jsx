import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { screen, waitFor } from '@testing-library/react-native';
import { launchGuest, launchMember, openSettings } from '../support/accountFlows.js';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import { enterText, pressButton, seedProject, waitForRoute } from '../support/userFlows.js';

describe('preferences', () => {
  let phone;

  beforeEach(async () => {
    phone = createPhone();
    await launchSettings();
  });

  async function launchSettings() {
    await phone.launchApp();
    await openSettings(phone);
  }

  function waitForStoredPreferences(expected) {
    return waitFor(() =>
      expect(JSON.parse(phone.native.preferences.get('preferences'))).toMatchObject(expected),
    );
  }

  const getRetentionDays = async () =>
    (await phone.getRecord('company', COMPANY_ID)).audioRetentionDays;

  test('the language changes at once', async () => {
    await pressButton(/^Language/);
    await pressButton('Deutsch');

    expect(await screen.findByText('Firmendesign')).toBeOnTheScreen();
  });

  test('the theme survives a restart', async () => {
    await pressButton(/^Theme/);
    await pressButton(/^Daylight/);
    await waitForStoredPreferences({ theme: 'daylight' });

    await launchSettings();

    expect(screen.getByText('Daylight')).toBeOnTheScreen();
  });

  test('Wi-Fi only survives a restart', async () => {
    await pressButton('Upload on Wi-Fi only', 'switch');
    await waitForStoredPreferences({ isWifiOnly: true });

    await launchSettings();

    expect(screen.getByRole('switch', { name: 'Upload on Wi-Fi only' })).toBeChecked();
  });

  test('a confirmed period for deleting audio is stored', async () => {
    await pressButton(/^Delete audio/);
    await pressButton('After 30 days');
    await pressButton('Delete after 30 days');

    await waitFor(async () => expect(await getRetentionDays()).toBe(30));
  });

  test('a cancelled period for deleting audio is not stored', async () => {
    await pressButton(/^Delete audio/);
    await pressButton('After 30 days');
    await pressButton('Cancel');

    expect(await getRetentionDays()).toBeNull();
  });

  test('the tour leads back to Settings', async () => {
    await pressButton('Take the tour again');
    await pressButton('Skip');

    expect(phone.getRoute().name).toBe('Settings');
  });
});

describe('the server address', () => {
  let server;
  let firmServer;

  beforeAll(async () => {
    server = await startTestServer({ hasWorker: false });
    firmServer = await startTestServer({ hasWorker: false });
  });

  afterAll(() => Promise.all([server.stop(), firmServer.stop()]));

  async function connectToServer(phone, address) {
    await phone.navigateToScreen('ServerAddress');
    await enterText('Address', address);
    await pressButton('Connect');
  }

  test("the first one receives the guest's work", async () => {
    const phone = createPhone();
    await phone.launchApp();
    const id = await seedProject(phone);

    await connectToServer(phone, ` ${firmServer.url}/ `);
    await waitForRoute(phone, 'Projects');
    await phone.syncNow();

    expect(await firmServer.runQuery('SELECT id FROM projects')).toContainEqual({ id });
  });

  test("another one closes the first account's screens", async () => {
    const { phone } = await launchMember(server);
    await phone.navigateToScreen('ProjectDetail', { projectId: await seedProject(phone) });

    await connectToServer(phone, firmServer.url);

    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });

  test('switching back shows the first account again', async () => {
    const { phone } = await launchMember(server);
    await seedProject(phone);
    await connectToServer(phone, firmServer.url);
    await screen.findByText('Create your first project');

    await phone.navigateToScreen('ServerAddress');
    await pressButton(`Switch back to ${server.url}`);

    expect(await screen.findByText('Harbour School')).toBeOnTheScreen();
  });

  test('text that is no address is explained', async () => {
    await connectToServer(await launchGuest(server), 'our server');

    expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
  });

  test('a wrong path is explained', async () => {
    await connectToServer(await launchGuest(server), `${firmServer.url}/start`);

    expect(await screen.findByText(/^No Chalkline server answers/)).toBeOnTheScreen();
  });
});
