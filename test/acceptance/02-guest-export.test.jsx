import { screen } from '@testing-library/react-native';
import {
  createAddress,
  launchGuestWithMinutes,
  readShownPdf,
  sharePreview,
} from '../support/exportFlows.js';
import { readPdfText } from '../support/readPdf.js';
import { startTestServer } from '../support/testServer.js';
import { enterText, pressButton } from '../support/userFlows.js';

let server;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

async function pressEditorButtonAsGuest(name) {
  const { phone, minutesId } = await launchGuestWithMinutes(server);
  await phone.navigateToScreen('MinutesEditor', { minutesId });
  await pressButton(name);
  return phone;
}

test.each(['Export PDF', 'Send'])('"%s" asks a guest to sign in', async (name) => {
  await pressEditorButtonAsGuest(name);

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('the Export screen itself makes no PDF for a guest', async () => {
  const { phone, minutesId } = await launchGuestWithMinutes(server);

  await phone.navigateToScreen('Export', { minutesId, intent: 'share' });
  await screen.findByText('Sign in to continue');
  await phone.syncNow();

  expect(phone.native.printJobs).toHaveLength(0);
  expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
});

test("after signing in, the export continues with the guest's minutes", async () => {
  const phone = await pressEditorButtonAsGuest('Export PDF');
  const email = createAddress('guest');

  await enterText('E-mail address', email);
  await pressButton('Send code');
  await enterText('6-digit code', (await server.waitForMail({ to: email })).code);
  await readShownPdf();

  const { bytes } = await sharePreview(phone);
  expect(await readPdfText(bytes)).toContain('Use brown tiles');
});
