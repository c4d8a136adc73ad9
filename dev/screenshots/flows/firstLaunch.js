export async function captureTour({ user, captureScreen, captureLoadingAndError }) {
  for (const step of ['project', 'record', 'review']) {
    await user.getControl('Next').waitFor();
    await captureScreen(step);
    await user.pressButtons('Next');
  }
  await captureScreen('export');
  await captureLoadingAndError(() => user.pressButtons('Get started'));
  await captureScreen('empty');
}

export async function captureEmptyTabs({ user, captureScreen, captureLoadingAndError }) {
  await captureLoadingAndError(() => user.selectTab('Open items'));
  await captureScreen('empty');
  await user.pressButtons('New item');
  await captureScreen('no-project');
  await user.pressButtons('Back');

  await user.selectTab('Settings');
  await captureScreen('guest', 3);
  await user.pressButtons('Recently deleted');
  await captureScreen('empty');
  await user.pressButtons('Back', 'Company design');
  await captureScreen('empty', 3);
  await user.pressButtons('Back');
  await user.selectTab('Projects');
}

export async function captureFirstProject({ user, captureScreen, openScreenWithStates }) {
  await user.pressButtons('New project');
  await captureScreen('empty');
  await user.pressButtons('Create project');
  await captureScreen('error');
  await user.enterText('Project name', 'Harbour School');
  await openScreenWithStates('Create project');
  await captureScreen('empty');
  await user.pressButtons('Project options');
  await captureScreen('menu');
  await user.pressButtons('Meeting setup');
  await captureScreen('empty', 2);
  await user.pressButtons('Back');

  await openScreenWithStates('People');
  await captureScreen('empty');
  await user.pressButtons('Add from contacts');
  await captureScreen('empty');
  await user.pressButtons('Back', 'New person');
  await captureScreen('empty');
  await user.pressButtons('Back', 'Back');
}
