import { PROJECT, SAMPLE_EMAIL } from '../../sample/project.js';

export async function signInAsSampleMember(user) {
  await user.pressButtons('Skip', 'I already have an account');
  await user.signIn(SAMPLE_EMAIL);
  await user.getText(/\d overdue/).waitFor();
}

export async function captureSampleProject(session) {
  const { user, captureScreen, captureOfflineState, captureReadStates } = session;
  await signInAsSampleMember(user);
  await captureScreen();
  await captureOfflineState();
  await user.pressButtons(PROJECT.name);
  await user.getControl('Site meeting no. 7').waitFor();
  await captureScreen('default', { maxPageCount: 2 });
  await user.pressButtons('Decisions');
  await captureScreen();
  await user.pressButtons('Back', 'People');
  await captureScreen();
  await user.pressButtons(/Priya Shah/);
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back', 'Back', 'Project options', 'Meeting setup');
  await captureScreen('default', { maxPageCount: 2 });
  await user.pressButtons('Back');
}

export async function captureOpenItems(session) {
  const { user, captureScreen, captureOfflineState, captureReadStates } = session;
  await user.selectTab('Open items');
  await captureScreen();
  await captureOfflineState();
  await user.pressButtons('Owner');
  await captureScreen('filter');
  await user.pressButtons('Close', /Submit the fire alarm drawings/);
  await captureScreen('default', { maxPageCount: 3 });
  await captureReadStates();
  await user.pressButtons('Back');
  await user.getControl('03.02 done', 'checkbox').click();
  await user.getControl('Change done time').waitFor();
  await captureScreen('done');
  await user.pressButtons('New item');
  await captureScreen('empty', { maxPageCount: 2 });
  await user.pressButtons('Back', 'Export this list');
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back');
  await user.selectTab('Projects');
}

export async function captureSearch({ user, captureScreen, captureReadStates }) {
  await user.selectTab('Projects');
  await captureReadStates(() => user.pressButtons('Search everything'));
  await captureScreen('start');
  await user.enterText('Search all projects', 'mortar');
  await user.getControl('Decisions', 'heading').waitFor();
  await captureScreen('default', { maxPageCount: 2 });
  await user.enterText('Search all projects', 'escalator');
  await user.getText('Nothing found').waitFor();
  await captureScreen('empty');
  await user.pressButtons('Back');
}
