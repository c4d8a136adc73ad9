import { screen } from '@testing-library/react-native';
import {
  launchMemberWithMinutes,
  previewMinutes,
  readShownPdf,
  sharePreview,
} from '../support/exportFlows.js';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import { pressButton, signIn } from '../support/userFlows.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

test('the send sheet names the person behind an address', async () => {
  const { phone, projectId, minutesId } = await launchMemberWithMinutes(server);
  const person = { projectId, name: 'Anna Weber', email: 'office@example.com' };
  await phone.createRecord('attendee', {
    minutesId,
    personId: await phone.createRecord('person', person),
  });

  await previewMinutes(phone, minutesId);
  await pressButton('Send');

  expect(
    await screen.findByRole('checkbox', { name: 'Anna Weber, office@example.com' }),
  ).toBeChecked();
});

test('a PDF that could not be fetched offline opens on reconnecting', async () => {
  const { phone, minutesId, email } = await launchMemberWithMinutes(server);
  const expected = await previewMinutes(phone, minutesId);
  await sharePreview(phone);
  await (await phone.getContext()).sync.flush();
  const [{ id: versionId }] = await phone.listRecords('sentVersion');
  await phone.forceQuit();
  const otherPhone = createPhone({ serverUrl: server.url });
  await otherPhone.launchApp();
  await signIn(otherPhone, server, email);
  await otherPhone.syncNow();
  await otherPhone.setOnline(false);
  await otherPhone.navigateToScreen('VersionPdf', { versionId });
  await screen.findByText('This PDF is not on this phone yet');

  await otherPhone.setOnline(true);

  expect((await readShownPdf()).equals(expected)).toBe(true);
});
