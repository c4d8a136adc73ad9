import { hash } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAddress,
  enterRecipients,
  launchMemberWithMinutes,
  previewMinutes,
  readShownPdf,
  sendPreview,
  sharePreview,
} from '../support/exportFlows.js';
import { createPhone } from '../support/phone.jsx';
import { readPdfText } from '../support/readPdf.js';
import { startTestServer } from '../support/testServer.js';
import { enterText, pressButton, seedMinutes, signIn, waitForRoute } from '../support/userFlows.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

describe('after minutes are sent and a decision is edited', () => {
  const client = createAddress('client');
  const unknownRecipient = createAddress('unknown');
  let phone, projectId, minutesId, email, previewChecksum, mail;

  beforeAll(async () => {
    ({ phone, projectId, minutesId, email } = await launchMemberWithMinutes(server));
    await server.setSmtpReply(unknownRecipient, 550);
    await phone.updateRecord('minutes', minutesId, { nextMeetingDate: '2026-03-17' });
    await phone.navigateToScreen('MinutesEditor', { minutesId });
    await pressButton('Send');
    previewChecksum = hash('sha256', await readShownPdf());
    await enterRecipients(`Weber, Anna <${client}>; ${unknownRecipient}`);
    await enterText('Message', 'Please read item 2.');
    await pressButton('Send to 2 recipients');
    await waitForRoute(phone, 'Versions');
    mail = await server.waitForMail({ to: client });

    await phone.goBack();
    const input = await screen.findByDisplayValue('Use brown tiles');
    fireEvent.changeText(input, 'Use slate');
    fireEvent(input, 'blur');
    await pressButton('Versions');
    await screen.findByText('Changed since issue 1');
  });

  async function openScreen(name) {
    await phone.launchApp();
    await phone.navigateToScreen(name, { minutesId });
  }

  test('Versions opens the sent PDF with the old text', async () => {
    await openScreen('Versions');
    await pressButton('Open PDF');

    expect(await readPdfText(await readShownPdf())).toContain('Use brown tiles');
  });

  test('the editor shows the new text', async () => {
    await openScreen('MinutesEditor');

    expect(await screen.findByDisplayValue('Use slate')).toBeOnTheScreen();
  });

  test('Versions shows the old text beside the new one', async () => {
    await openScreen('Versions');

    expect(await screen.findByText('Use brown tiles')).toBeOnTheScreen();
    expect(screen.getByText('Use slate')).toBeOnTheScreen();
  });

  test('the mail carries the exact PDF that was previewed', () => {
    expect(hash('sha256', mail.attachments[0].content)).toBe(previewChecksum);
  });

  test('the mail has the subject of the minutes', () => {
    expect(mail.subject).toBe('Harbour School · Site meeting no. 1 · 10 March 2026');
  });

  test('the mail has the typed message', () => {
    expect(mail.text).toContain('Please read item 2.');
  });

  test('the sender receives a copy', async () => {
    const copy = await server.waitForMail({ to: email, hasAttachment: true });

    expect(hash('sha256', copy.attachments[0].content)).toBe(previewChecksum);
  });

  test('Versions shows the SHA-256 of the PDF', async () => {
    await openScreen('Versions');

    expect(await screen.findByText(previewChecksum)).toBeOnTheScreen();
  });

  test('Versions shows a mail that the mail server accepted', async () => {
    await openScreen('Versions');

    expect(await screen.findAllByText('Handed to the mail server')).not.toHaveLength(0);
  });

  test('Versions shows a refusal with the reply of the mail server', async () => {
    await openScreen('Versions');

    expect(await screen.findByText('Refused')).toBeOnTheScreen();
    expect(screen.getByText(/^550 /)).toBeOnTheScreen();
  });

  test('the next minutes preselect the recipients', async () => {
    await phone.launchApp();
    await previewMinutes(phone, await seedMinutes(phone, { projectId }));
    await pressButton('Send');

    expect(await screen.findByRole('checkbox', { name: client })).toBeChecked();
  });

  describe('minutes of another type', () => {
    beforeEach(async () => {
      await phone.launchApp();
      await previewMinutes(phone, await seedMinutes(phone, { projectId, type: 'meeting' }));
      await pressButton('Send');
    });

    test('offer the recipients unchecked', async () => {
      expect(await screen.findByRole('checkbox', { name: client })).not.toBeChecked();
    });

    test('are sent only to the offered recipient who is checked', async () => {
      await pressButton(client, 'checkbox');
      await pressButton('Send to 1 recipient');
      const where = { minutesId: (await waitForRoute(phone, 'Versions')).minutesId };
      expect(await phone.listRecords('sentVersion', where)).toMatchObject([{ sentTo: [client] }]);
    });
  });

  test('another phone opens the same PDF', async () => {
    const otherPhone = createPhone({ serverUrl: server.url });
    await otherPhone.launchApp();
    await signIn(otherPhone, server, email);
    await otherPhone.navigateToScreen('Versions', { minutesId });
    await pressButton('Open PDF');

    expect(hash('sha256', await readShownPdf())).toBe(previewChecksum);
  });
});

async function openPreview() {
  const fixture = await launchMemberWithMinutes(server);
  return { ...fixture, previewBytes: await previewMinutes(fixture.phone, fixture.minutesId) };
}

test('sharing stores the previewed PDF as a version', async () => {
  const { phone, minutesId, previewBytes } = await openPreview();

  const { bytes } = await sharePreview(phone);

  expect(hash('sha256', bytes)).toBe(hash('sha256', previewBytes));
  expect(await phone.listRecords('sentVersion', { minutesId })).toMatchObject([
    { kind: 'shared', revision: 1, pdfSha256: hash('sha256', bytes) },
  ]);
});

test('changed minutes name the replaced issue in subject, file name and PDF', async () => {
  const { phone, minutesId, decisionId } = await openPreview();
  const client = createAddress('client');
  await sharePreview(phone);
  await phone.navigateToScreen('Versions', { minutesId });
  await phone.updateRecord('decision', decisionId, { text: 'Use slate' });

  await pressButton('Send issue 2');
  await readShownPdf();
  await sendPreview(phone, client);

  const { subject, attachments } = await server.waitForMail({ to: client });
  const notice = 'Issue 2, replaces issue 1 of ';
  expect(subject).toContain(notice);
  expect(attachments[0].filename).toContain(notice);
  expect(await readPdfText(attachments[0].content)).toContain(notice);
});

test('a change that arrives while the mail is written is not sent unseen', async () => {
  const { phone, decisionId, previewBytes } = await openPreview();
  const client = createAddress('client');
  await enterRecipients(client);

  await phone.updateRecord('decision', decisionId, { text: 'Speaker 2 orders slate' });
  await screen.findByText('Speaker 2 has no name yet.');
  await readShownPdf();
  await pressButton('Send to 1 recipient');

  const { attachments } = await server.waitForMail({ to: client });
  expect(hash('sha256', attachments[0].content)).toBe(hash('sha256', previewBytes));
});

test('a double tap creates one version', async () => {
  const { phone, minutesId } = await openPreview();
  await enterRecipients(createAddress('client'));

  const sendButton = await screen.findByRole('button', { name: 'Send to 1 recipient' });
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await waitForRoute(phone, 'Versions');
  expect(await phone.listRecords('sentVersion', { minutesId })).toHaveLength(1);
});

test('a send made offline waits, and is sent after a restart online', async () => {
  const { phone, minutesId } = await launchMemberWithMinutes(server);
  const client = createAddress('client');
  phone.setOnline(false);
  await previewMinutes(phone, minutesId);
  await sendPreview(phone, client);
  await screen.findByText('Waiting to send');

  phone.forceQuit();
  phone.setOnline(true);
  await phone.launchApp();

  expect((await server.waitForMail({ to: client })).attachments).toHaveLength(1);
});

test('a mistyped address is named', async () => {
  await openPreview();
  await enterRecipients('anna@example.com, ben.example.com');

  await pressButton('Send to 1 recipient');

  expect(await screen.findByText('“ben.example.com” is not an e-mail address.')).toBeOnTheScreen();
});
