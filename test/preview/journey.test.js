import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { spawnDevInstance } from '../../dev/automation/devInstance.js';
import { createInboxClient } from '../../dev/automation/inbox.js';
import { writeMicrophoneInput } from '../../dev/automation/microphoneInput.js';
import { createUser } from '../../dev/automation/user.js';
import { openPreview } from '../../dev/openPreview.js';
import { readPdfPages } from '../support/pdfPages.js';
import { createQuadrantPicture } from '../support/pictureFixtures.js';
import { isProcessRunning, listDescendantPids } from './processTree.js';

const MEMBER_EMAIL = 'martin@example.com';
const CLIENT_EMAIL = 'client@example.com';
const EDITED_DECISION = 'Use grey slate for the roof';
const PROCESSING_TIMEOUT_MS = 480_000;
const POLL_OPTIONS = { timeout: 60_000, interval: 250 };

// The first start installs the built-in models and compiles the app.
vi.setConfig({ hookTimeout: 900_000, testTimeout: 600_000 });

let instance;
let inbox;
let preview;
let user;

beforeAll(async () => {
  instance = await spawnDevInstance();
  await instance.waitUntilStarted();
  const microphonePath = await writeMicrophoneInput(instance.dataDirectory);
  preview = await openPreview(instance.previewUrl, { microphonePath });
  inbox = createInboxClient(instance.inboxUrl);
  user = createUser(preview.page, inbox);
});

afterAll(async () => {
  await preview?.close();
  await instance?.removeInstance();
});

const expectVisible = (locator, options) =>
  expect(locator.waitFor(options)).resolves.toBeUndefined();

describe('from the tour to the mail', () => {
  let hasFailed = false;
  let mailedPages;

  // Each step continues from the screen that the previous one left.
  beforeEach(({ onTestFailed }) => {
    if (hasFailed) throw new Error('An earlier step of the journey failed');
    onTestFailed(() => {
      hasFailed = true;
    });
  });

  test('the tour leads to the empty project list', async () => {
    for (const step of [2, 3, 4]) {
      await user.pressButtons('Next');
      await user.getField(`Step ${step} of 4`).waitFor();
    }
    await user.pressButtons('Get started');

    await expectVisible(user.getText('Create your first project'));
  });

  test('a new project opens without minutes', async () => {
    await user.pressButtons('New project');
    await user.enterText('Project name', 'Harbour School');
    await user.pressButtons('Create project');

    await expectVisible(user.getText('No minutes yet'));
  });

  test('a minute of microphone input is saved', async () => {
    await user.pressButtons('New minutes', 'Site meeting');
    await user.startRecording();
    await user.getText(/^0[1-9]:\d\d$/).waitFor();
    await user.pressButtons('Stop');

    await expectVisible(user.getText(/^Recording saved \(0[1-9]:\d\d\)/));
  });

  test('the recording becomes ready minutes', async () => {
    await user.pressButtons('Open the minutes');

    await expectVisible(user.getControl('Summary', 'heading'), { timeout: PROCESSING_TIMEOUT_MS });
  });

  test.each([
    ['agenda item', 'Agenda heading', /roof/i],
    ['decision', 'What was decided', /tiles/i],
    ['open item', 'Task', /repair/i],
  ])('the editor shows the spoken %s', async (description, label, spokenWord) => {
    const readValues = () =>
      user.getField(label).evaluateAll((inputs) => inputs.map(({ value }) => value));

    await expect.poll(readValues, POLL_OPTIONS).toContainEqual(expect.stringMatching(spokenWord));
  });

  test('an edited decision is still there when the minutes are reopened', async () => {
    await user.enterText('What was decided', EDITED_DECISION);
    await user.pressButtons('Back', 'Site meeting no. 1');

    const readDecision = () => user.getField('What was decided').first().inputValue();
    await expect.poll(readDecision, POLL_OPTIONS).toBe(EDITED_DECISION);
  });

  test('a photo from the library gets a tile', async () => {
    const buffer = await createQuadrantPicture().jpeg().toBuffer();
    await user.pressButtons('Add photo or scan');
    await user.chooseFile('Choose from library', {
      name: 'roof.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });

    await expectVisible(user.getControl('Photo 1'));
  });

  test('the code from the inbox signs the guest in', async () => {
    await user.pressButtons('Send');
    await user.signIn(MEMBER_EMAIL);

    await expectVisible(user.getControl('Preview', 'heading'));
  });

  test('the PDF is previewed', async () => {
    await expectVisible(user.getPdfPages().first());
  });

  test('Send lists the mail as handed to the mail server', async () => {
    await user.pressButtons('Send');
    await user.enterText('Recipients', CLIENT_EMAIL);
    await user.pressButtons('Send to 1 recipient');

    await expectVisible(user.getText('Handed to the mail server'));
  });

  test('the PDF in the inbox has the edited decision', async () => {
    const mail = await inbox.waitForMail(CLIENT_EMAIL);
    mailedPages = await readPdfPages(await inbox.readAttachment(mail, 'application/pdf'));

    expect(mailedPages.map(({ text }) => text).join(' ')).toContain(EDITED_DECISION);
  });

  test('the PDF in the inbox has the photo', () => {
    expect(mailedPages.flatMap(({ images }) => images)).toHaveLength(1);
  });

  test('the page has thrown no error', () => {
    expect(preview.pageErrors).toEqual([]);
  });
});

describe('SIGINT', () => {
  const isLinux = process.platform === 'linux';
  let descendantPids;
  let exitCode;

  beforeAll(async () => {
    descendantPids = isLinux ? listDescendantPids(instance.pid) : [];
    exitCode = await instance.interruptProcess();
  });

  test('ends the command with exit code 0', () => {
    expect(exitCode).toBe(0);
  });

  test.runIf(isLinux)('leaves no process running', async () => {
    expect(descendantPids).not.toEqual([]);
    await expect.poll(() => descendantPids.filter(isProcessRunning), POLL_OPTIONS).toEqual([]);
  });

  test('leaves no port open', async () => {
    for (const port of instance.ports) {
      await expect(once(connect(port, '127.0.0.1'), 'connect')).rejects.toThrow('ECONNREFUSED');
    }
  });
});
