import { screen, waitFor } from '@testing-library/react-native';
import { completeSignIn, launchMember, openSettings, signOut } from '../support/accountFlows.js';
import { startTestServer } from '../support/testServer.js';
import {
  pressButton,
  recordMeeting,
  seedProject,
  startRecording,
  waitForRoute,
} from '../support/userFlows.js';

let server;
let phone;
let email;
let projectId;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

beforeEach(async () => {
  ({ phone, email } = await launchMember(server));
  projectId = await seedProject(phone);
  await phone.syncNow();
});

function listServerSessions() {
  return server.runQuery(
    'SELECT sessions.id FROM sessions JOIN users ON users.id = "userId" WHERE email = $1',
    [email],
  );
}

async function recordOfflineAndPressSignOut() {
  phone.setOnline(false);
  await recordMeeting(phone, { projectId });
  await openSettings(phone);
  await pressButton('Sign out');
}

test.each(['WIFI', 'NONE'])(
  'a member is signed in after a restart with network %s',
  async (networkType) => {
    phone.setNetworkType(networkType);

    await phone.launchApp();
    await openSettings(phone);

    expect(screen.getByText(email)).toBeOnTheScreen();
  },
);

test('after signing out and a restart, Projects is not reachable', async () => {
  await signOut(phone);

  await phone.launchApp();

  expect(phone.getRoute().name).toBe('Welcome');
  expect(screen.queryByText('Projects', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("continuing as a guest opens Projects without the member's data", async () => {
  await signOut(phone);
  await phone.launchApp();

  await pressButton('Continue as guest');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

test('signing in again restores the projects', async () => {
  await signOut(phone);
  await phone.launchApp();

  await pressButton('Sign in');
  await completeSignIn(server, email);

  expect(await screen.findByText('Harbour School')).toBeOnTheScreen();
});

test('signing out ends the session on the server', async () => {
  expect(await listServerSessions()).toHaveLength(1);

  await signOut(phone);

  await waitFor(async () => expect(await listServerSessions()).toHaveLength(0));
});

test('signing out removes the tokens', async () => {
  await signOut(phone);

  await waitFor(() => expect([...phone.native.secrets.values()].join()).not.toMatch(/Token/));
});

test('signing out warns about a recording that is not uploaded', async () => {
  await recordOfflineAndPressSignOut();

  expect(await screen.findByText('1 recording')).toBeOnTheScreen();
});

test('signing out despite the warning removes the database and the audio', async () => {
  await recordOfflineAndPressSignOut();

  await pressButton('Erase and sign out');
  await waitForRoute(phone, 'Welcome');

  expect(phone.listFiles()).toEqual([]);
});

test('signing out is refused while a recording runs', async () => {
  await phone.navigateToScreen('Recorder', { projectId, type: 'site_meeting' });
  await startRecording(phone);
  await openSettings(phone);

  await pressButton('Sign out');

  expect(await screen.findByText('A recording is running. Stop it first.')).toBeOnTheScreen();
});

describe('a session that the server has ended', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    await seedProject(phone, { name: 'Unsent Depot' });
    const [{ id }] = await listServerSessions();
    await server.runQuery('DELETE FROM sessions WHERE id = $1', [id]);
    phone.setOnline(true);
    await waitForRoute(phone, 'Welcome');
  });

  test('names the address to sign in with', () => {
    expect(screen.getByText(new RegExp(`Your session has ended.*${email}`))).toBeOnTheScreen();
  });

  test('keeps unsent work until the member signs in again', async () => {
    await pressButton('Sign in');
    await completeSignIn(server, email);

    expect(await screen.findByText('Unsent Depot')).toBeOnTheScreen();
  });
});
