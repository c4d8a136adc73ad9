import { createPagePhoto } from '../../../test/support/pictureFixtures.js';

const PROCESSING_TIMEOUT_MS = 480_000;

export async function captureFirstDraft({ user, captureScreen, openScreenWithStates }) {
  await user.pressButtons('Site meeting no. 1');
  await user.getControl('Summary', 'heading').waitFor({ timeout: PROCESSING_TIMEOUT_MS });
  await captureScreen('draft', 6);
  await user.pressButtons('Who is Speaker 1');
  await captureScreen('speaker');
  await user.pressButtons('Close', 'Play what was said');
  await captureScreen('source');
  await user.pressButtons('Hide what was said', 'Minutes options');
  await captureScreen('menu');
  await user.pressButtons('Close', 'Transcript');
  await captureScreen();
  await user.pressButtons('Back', /Cover: /);
  await captureScreen('default', 2);
  await user.pressButtons('Back', 'Add attendees');
  await captureScreen('empty');
  await user.pressButtons('Back');
  await openScreenWithStates('Versions');
  await captureScreen('empty');
  await user.pressButtons('Back');
}

export async function capturePhotoTools({ user, captureScreen }) {
  const buffer = await createPagePhoto().jpeg().toBuffer();
  await user.pressButtons('Add photo or scan');
  await captureScreen('photo-sources');
  await user.chooseFile('Choose from library', {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await user.pressButtons('Photo 1');
  await captureScreen();
  await user.pressButtons('Draw');
  await captureScreen();
  await user.pressButtons('Back', 'Make scan');
  await user.getField('Top left corner').waitFor();
  await captureScreen();
  await user.pressButtons('Back', 'Back');
}

export async function captureSignIn({ user, captureScreen, captureOfflineState }) {
  await user.pressButtons('Send');
  await captureScreen('email');
  await captureOfflineState();
  const code = await user.requestCode('martin@example.com');
  await captureScreen('code');
  await user.enterText('6-digit code', code);
}

export async function captureSending({ user, captureScreen }) {
  await user.getPdfPages().first().waitFor();
  await captureScreen('notices');
  await user.pressButtons('Send');
  await user.enterText('Recipients', 'client@example.com');
  await captureScreen('send');
  await user.pressButtons('Send to 1 recipient');
  await user.getText('Handed to the mail server').waitFor();
  await captureScreen('sent');
  await user.pressButtons('Open PDF');
  await user.getPdfPages().first().waitFor();
  await captureScreen();
  await user.pressButtons('Back', 'Objections');
  await captureScreen('empty');
  await user.pressButtons('Record objection');
  await captureScreen('empty');
  await user.pressButtons('Back', 'Back', 'Back', 'Back');
}
