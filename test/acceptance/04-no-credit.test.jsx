import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import { confirmConsent, seedProject, signIn } from '../support/userFlows.js';

let server;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

/** The balance becomes 0 on the server, after the phone has cached the trial's 30 minutes. */
async function launchAndExhaustCredit({ email } = {}) {
  const phone = createPhone({ serverUrl: server.url });
  await phone.launchApp();
  const projectId = await seedProject(phone);
  await phone.syncNow();
  if (email) await signIn(phone, server, email);
  await server.setCredit('all', 0);
  const openRecorder = () =>
    phone.navigateToScreen('Recorder', { projectId, type: 'site_meeting' });
  return { phone, openRecorder };
}

async function expectStartDisabled() {
  await screen.findByText('No credit left');
  await screen.findByText('Spoken language');
  await confirmConsent();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
}

test('opening the app shows the banner', async () => {
  const { phone } = await launchAndExhaustCredit();

  await phone.launchApp();

  expect(await screen.findByText('No credit left')).toBeOnTheScreen();
});

test('Recorder fetches the balance and disables Start', async () => {
  const { openRecorder } = await launchAndExhaustCredit();

  await openRecorder();

  await expectStartDisabled();
});

test('offline, a last synced balance of 0 disables Start', async () => {
  const { phone, openRecorder } = await launchAndExhaustCredit();
  await phone.launchApp();
  await screen.findByText('No credit left');

  phone.setOnline(false);
  await phone.launchApp();
  await openRecorder();

  await expectStartDisabled();
});

test('a guest is offered Sign in', async () => {
  const { openRecorder } = await launchAndExhaustCredit();

  await openRecorder();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a member is offered Get credit', async () => {
  const { openRecorder } = await launchAndExhaustCredit({ email: 'member@example.com' });

  await openRecorder();

  expect(await screen.findByRole('button', { name: 'Get credit' })).toBeOnTheScreen();
});
