export async function captureTour({ user, captureScreen }) {
  for (const step of ['project', 'record', 'review']) {
    await user.getControl('Next').waitFor();
    await captureScreen(step);
    await user.pressButtons('Next');
  }
  await captureScreen('export');
  await user.pressButtons('Get started');
}

export async function captureEmptyTabs({ user, captureScreen, captureReadStates }) {
  await user.getText('Create your first project').waitFor();
  await captureScreen('empty');
  await captureReadStates();
  await captureReadStates(() => user.selectTab('Open items'));
  await captureScreen('empty');
  await user.pressButtons('New item');
  await captureScreen('no-project');
  await captureReadStates();
  await user.pressButtons('Back');

  await user.selectTab('Settings');
  await captureScreen('guest', { maxPageCount: 3 });
  await user.pressButtons('Theme');
  await captureScreen('theme');
  await user.pressButtons('Close', 'Recently deleted');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Back', 'Company design');
  await captureScreen('empty', { maxPageCount: 3 });
  await captureReadStates();
  await user.pressButtons('Back');
  await user.selectTab('Projects');
}

export async function captureFirstProject(session) {
  const { user, captureScreen, captureReadStates, captureErrorAlert } = session;
  await user.pressButtons('New project');
  await captureScreen('empty');
  await captureErrorAlert('invalid', 'Create project');
  await user.enterText('Project name', 'Harbour School');
  await user.pressButtons('Back');
  await captureScreen('discard');
  await user.pressButtons('Keep editing', 'Create project');
  await user.getText('No minutes yet').waitFor();
  await captureScreen('empty');
  await captureReadStates();
  await captureReadStates(() => user.pressButtons('Decisions'));
  await captureScreen('empty');
  await user.pressButtons('Back', 'Project options');
  await captureScreen('menu');
  await user.pressButtons('Meeting setup');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Back', 'Project options', 'Export project');
  await captureScreen('guest');
  await user.pressButtons('Back');
}

export async function captureFirstPeople({ user, captureScreen, captureReadStates }) {
  await user.pressButtons('People');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Add from contacts');
  await captureReadStates();
  await user.getControl(/Priya Shah/, 'checkbox').click();
  await captureScreen();
  await user.enterText('Search name or firm', 'Quentin');
  await captureScreen('empty');
  await user.pressButtons('Back', 'New person');
  await captureScreen('empty');
  await user.pressButtons('Back', 'Back');
}
