import { createPagePhoto } from '../../../test/support/pictureFixtures.js';

const PROCESSING_TIMEOUT_MS = 480_000;

export async function captureFirstDraft({ user, captureScreen, captureReadStates }) {
  await user.pressButtons('Site meeting no. 1');
  await user.getControl('Summary', 'heading').waitFor({ timeout: PROCESSING_TIMEOUT_MS });
  await captureScreen('draft', { maxPageCount: 2 });
  await user.pressButtons('Who is Speaker 1');
  await captureScreen('speaker');
  await user.pressButtons('Close', 'Play what was said');
  await captureScreen('source');
  await user.pressButtons('Hide what was said', 'Minutes options');
  await captureScreen('menu');
  await user.pressButtons('Close', 'Transcript');
  await captureReadStates();
  await user.enterText('Search the transcript', 'escalator');
  await captureScreen('empty');
  await user.pressButtons('Back', /Cover: /);
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back', 'Add attendees');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Back', 'Versions');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Back');
}

export async function capturePhotoTools({ user, captureScreen, captureReadStates }) {
  const buffer = await createPagePhoto().jpeg().toBuffer();
  const file = { name: 'page.jpg', mimeType: 'image/jpeg', buffer };
  await user.pressButtons('Add photo or scan');
  await captureScreen('photo-sources');
  await user.chooseFile('Choose from library', file);
  await user.pressButtons('Photo 1');
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Draw');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Back', 'Make scan');
  await user.getField('Top left corner').waitFor();
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back', 'Back');
}

export async function captureSignIn(session) {
  const { user, captureScreen, captureOfflineState, captureRequestStates } = session;
  const email = 'martin@example.com';
  await user.pressButtons('Send');
  await captureScreen('empty');
  await captureOfflineState();
  await user.enterText('E-mail address', email);
  await captureRequestStates('Send code', '**/auth/email');
  const code = await user.requestCode(email);
  await captureScreen('code');
  await user.enterText('6-digit code', code);
}

export async function captureSending({ user, captureScreen, captureReadStates }) {
  await user.getPdfPages().first().waitFor();
  await captureScreen('notices');
  await user.pressButtons('Send');
  await user.enterText('Recipients', 'client@example.com');
  await captureScreen('first-send');
  await user.pressButtons('Send to 1 recipient');
  await user.getText('Handed to the mail server').waitFor();
  await captureScreen('sent');
  await user.pressButtons('Open PDF');
  await user.getPdfPages().first().waitFor();
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back', 'Objections');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Record objection');
  await captureScreen('empty');
  await user.pressButtons('Back', 'Back', 'Back', 'Back');
}
