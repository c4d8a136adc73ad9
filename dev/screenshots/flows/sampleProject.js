import { PROJECT, SAMPLE_EMAIL } from '../../sample/project.js';

export async function signInAsSampleMember(user) {
  await user.pressButtons('Skip', 'I already have an account');
  await user.signIn(SAMPLE_EMAIL);
  await user.getText(/\d overdue/).waitFor();
  await user.getText('Signed in as').waitFor({ state: 'hidden' });
}

export async function captureSampleProject({
  user,
  captureScreen,
  captureOfflineState,
  openScreenWithStates,
}) {
  await signInAsSampleMember(user);
  await captureScreen();
  await captureOfflineState();
  await user.pressButtons(PROJECT.name);
  await user.getControl('Site meeting no. 7').waitFor();
  await captureScreen('default', 2);
  await openScreenWithStates('Decisions');
  await captureScreen();
  await user.pressButtons('Back', 'People');
  await captureScreen();
  await user.pressButtons(/Priya Shah/);
  await captureScreen();
  await user.pressButtons('Back', 'Back', 'Project options', 'Meeting setup');
  await captureScreen('default', 2);
  await user.pressButtons('Back');
}

export async function captureSampleMinutes({
  user,
  captureScreen,
  captureOfflineState,
  openScreenWithStates,
}) {
  await openScreenWithStates('Site meeting no. 7');
  await user.getControl('Next to check').waitFor();
  await captureScreen('series', 4);
  await user.pressButtons(/^Martin Oakes.*Excused/);
  await captureScreen();
  await user.pressButtons('Priya Shah');
  await captureScreen('attendee');
  await user.pressButtons('Close', 'Back', 'Transcript');
  await captureScreen('named');
  await user.pressButtons(/the kitchen is dry/);
  await captureScreen('passage');
  await user.pressButtons('Close', 'Back', 'Back');

  await user.pressButtons('Site meeting no. 5', 'Versions');
  await captureScreen('default', 2);
  await captureOfflineState();
  await openScreenWithStates('Objections');
  await captureScreen();
  await user.pressButtons('Back', 'Back', 'Back', 'Site meeting no. 6');
  await user.getControl('Export PDF').waitFor();
  await openScreenWithStates('Export PDF');
  await user.getPdfPages().first().waitFor();
  await captureScreen();
  await user.pressButtons('Back', 'Back');
}

export async function captureOpenItems({
  user,
  captureScreen,
  captureOfflineState,
  openScreenWithStates,
}) {
  await user.selectTab('Open items');
  await captureScreen();
  await captureOfflineState();
  await user.pressButtons('Owner');
  await captureScreen('filter');
  await user.pressButtons('Close');
  await openScreenWithStates(/Submit the fire alarm drawings/);
  await captureScreen('default', 3);
  await user.pressButtons('Back', 'New item');
  await captureScreen();
  await user.pressButtons('Back');
  await openScreenWithStates('Export this list');
  await captureScreen();
  await user.pressButtons('Back');
  await user.selectTab('Projects');
}

export async function captureRecorderWithItems({ user, captureScreen }) {
  await user.pressButtons('New minutes', 'Site meeting');
  await user.startRecording();
  await captureScreen('series', 2);
  await user.pressButtons('Back');
  await captureScreen('recording');
  await user.pressButtons(/Back to the recorder/, 'Discard recording');
  await captureScreen('discard');
  await user.pressButtons(/^Discard$/);
}

export async function captureSearch({ user, captureScreen }) {
  await user.selectTab('Projects');
  await user.pressButtons('Search everything');
  await captureScreen('start');
  await user.enterText('Search all projects', 'mortar');
  await user.getControl('Decisions', 'heading').waitFor();
  await captureScreen('default', 2);
  await user.enterText('Search all projects', 'escalator');
  await user.getText('Nothing found').waitFor();
  await captureScreen('empty');
  await user.pressButtons('Back');
}

export async function captureMemberSettings({ user, captureScreen }) {
  await user.selectTab('Settings');
  await captureScreen('member');
  await user.pressButtons('Company design');
  await captureScreen();
  await user.pressButtons('Back');
}
