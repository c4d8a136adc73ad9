import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { screen, waitFor } from '@testing-library/react-native';
import { enqueueFileUpload, getFilePath } from '../../mobile/src/db/files.js';
import {
  completeSignIn,
  enterCode,
  launchGuest,
  launchMember,
  openSettings,
  requestCode,
} from '../support/accountFlows.js';
import { createEmail } from '../support/createEmail.js';
import { startTestServer } from '../support/testServer.js';
import {
  pressButton,
  recordMeeting,
  seedMinutes,
  seedProject,
  waitForMinutesStatus,
  waitForRoute,
} from '../support/userFlows.js';

const LOGO_BYTES = new Uint8Array(
  readFileSync(path.resolve('mobile/assets/notification-icon.png')),
);

let server;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

async function signInOnScreen(phone, email) {
  await phone.navigateToScreen('SignIn');
  await completeSignIn(server, email);
  await phone.syncNow();
}

async function signInOnNewPhone(email) {
  const phone = await launchGuest(server);
  await signInOnScreen(phone, email);
  return phone;
}

async function listServerProjectNames(email) {
  const rows = await server.runQuery(
    'SELECT name FROM projects JOIN users ON users.id = "ownerId" WHERE email = $1 ORDER BY name',
    [email],
  );
  return rows.map(({ name }) => name);
}

describe("a guest's sign-in", () => {
  test('moves the projects into a new account', async () => {
    const email = createEmail();
    const phone = await launchGuest(server);
    await seedProject(phone);
    await phone.syncNow();

    await signInOnScreen(phone, email);

    expect(await listServerProjectNames(email)).toEqual(['Harbour School']);
  });

  test('moves the trial into a new account', async () => {
    const phone = await signInOnNewPhone(createEmail());

    await phone.navigateToScreen('Credit');

    expect(await screen.findByText('Left from your trial')).toBeOnTheScreen();
    expect(screen.getByText('+30 min')).toBeOnTheScreen();
  });

  test('joins the projects with those of an existing account', async () => {
    const { phone: firstPhone, email } = await launchMember(server);
    await seedProject(firstPhone, { name: 'Member Depot' });
    await firstPhone.syncNow();
    const phone = await launchGuest(server);
    await seedProject(phone, { name: 'Guest Library' });
    await phone.syncNow();

    await signInOnScreen(phone, email);

    expect(await screen.findByText('Member Depot')).toBeOnTheScreen();
    expect(screen.getByText('Guest Library')).toBeOnTheScreen();
    expect(await listServerProjectNames(email)).toEqual(['Guest Library', 'Member Depot']);
  });

  test('lets an interrupted upload finish', async () => {
    const phone = await launchGuest(server);
    const isChunkUpload = (request) => request.path.endsWith('/chunks');
    phone.native.shouldDropResponse = (request) =>
      request.path.startsWith('/recordings/') && phone.native.requests.some(isChunkUpload);
    const minutesId = await recordMeeting(phone, { projectId: await seedProject(phone) });
    await waitFor(() => expect(phone.native.requests.some(isChunkUpload)).toBe(true));
    await phone.navigateToScreen('SignIn');
    await completeSignIn(server, createEmail());

    phone.native.shouldDropResponse = () => false;
    await phone.syncNow();

    await waitForMinutesStatus(phone, minutesId, 'processing');
  });

  test('can be finished after its response was lost', async () => {
    const email = createEmail();
    const phone = await launchGuest(server);
    await seedProject(phone);
    await phone.navigateToScreen('SignIn');
    phone.native.shouldDropResponse = (request) => request.path === '/auth/verify';
    await enterCode(await requestCode(server, email));
    await screen.findByText(/The connection dropped while you were signing in/);

    phone.native.shouldDropResponse = () => false;
    await signInOnScreen(phone, email);

    expect(await screen.findByText('Harbour School')).toBeOnTheScreen();
  });
});

describe('a new phone', () => {
  test('downloads the records', async () => {
    const { phone, email } = await launchMember(server);
    const projectId = await seedProject(phone);
    const minutesId = await seedMinutes(phone, { projectId });
    const item = { number: 'A-17', title: 'Seal the façade', createdAt: new Date().toISOString() };
    await phone.createRecord('openItem', { projectId, minutesId, ...item });
    await phone.createRecord('decision', { minutesId, text: 'Brown tiles' });
    await phone.updateRecord('company', COMPANY_ID, { name: 'Berg Architects' });
    await phone.syncNow();
    const entityNames = ['company', 'project', 'minutes', 'openItem', 'decision'];
    const expected = await Promise.all(entityNames.map((name) => phone.listRecords(name)));

    const newPhone = await signInOnNewPhone(email);

    const actual = await Promise.all(entityNames.map((name) => newPhone.listRecords(name)));
    expect(actual).toEqual(expected);
  });

  test('downloads a picture', async () => {
    const { phone, email } = await launchMember(server);
    const { device, mediaDirectory, sync } = await phone.getContext();
    const key = randomUUID();
    await device.files.writeBytes(getFilePath(mediaDirectory, key), LOGO_BYTES);
    await phone.writeDatabase((writer) => enqueueFileUpload(writer, { key, kind: 'picture' }));
    await phone.updateRecord('company', COMPANY_ID, { logoKey: key });
    await sync.flush();

    const newContext = await (await signInOnNewPhone(email)).getContext();

    const logoPath = await newContext.sync.ensureLocalFile(key);
    expect(await newContext.device.files.readBytes(logoPath)).toEqual(LOGO_BYTES);
  });
});

describe('deleting the account', () => {
  async function openDeletion(phone, rowLabel = 'Delete account') {
    const projectId = await seedProject(phone);
    await phone.syncNow();
    await openSettings(phone);
    await pressButton(rowLabel);
    return projectId;
  }

  async function confirmDeletion() {
    await pressButton('I understand that this cannot be undone', 'checkbox');
    await pressButton('Delete everything');
  }

  const findServerProjects = (id) => server.runQuery('SELECT id FROM projects WHERE id = $1', [id]);

  test('needs the confirmation', async () => {
    await openDeletion((await launchMember(server)).phone);

    expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('erases its data from the server', async () => {
    const { phone } = await launchMember(server);
    const projectId = await openDeletion(phone);

    await confirmDeletion();

    await screen.findByText('Your account was deleted.');
    expect(await findServerProjects(projectId)).toEqual([]);
  });

  test('erases its files from the phone', async () => {
    const { phone } = await launchMember(server);
    await openDeletion(phone);

    await confirmDeletion();

    await screen.findByText('Your account was deleted.');
    expect(phone.listFiles()).toEqual([]);
  });

  test('works for a guest', async () => {
    const phone = await launchGuest(server);
    const projectId = await openDeletion(phone, 'Delete guest account');

    await confirmDeletion();

    await waitForRoute(phone, 'Welcome');
    expect(await findServerProjects(projectId)).toEqual([]);
  });

  test('erases nothing while offline', async () => {
    const { phone } = await launchMember(server);
    await openDeletion(phone);
    phone.setOnline(false);

    await confirmDeletion();

    await screen.findByText(/The server cannot be reached/);
    expect(await phone.listRecords('project')).toHaveLength(1);
  });
});
