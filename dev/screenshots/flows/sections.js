export async function captureDiary({ user, captureScreen, openScreenWithStates }) {
  await openScreenWithStates(/^(Site d|D)iary$/);
  await captureScreen('empty');
  await user.pressButtons('Dictate today');
  await captureScreen('diary');
  await user.pressButtons('Back', 'Back', 'New minutes');
  await user.selectOption('Write');
  await user.pressButtons('Site diary');
  await user.getControl('Minutes options').waitFor();
  await captureScreen('diary', 3);
  await user.pressButtons('Back', /^(Site d|D)iary$/);
  await captureScreen();
  await user.pressButtons('Export diary');
  await user.getPdfPages().first().waitFor();
  await captureScreen();
  await user.pressButtons('Back', 'Back');
}

export async function captureAcceptance({ user, captureScreen }) {
  await user.pressButtons('New minutes');
  await user.selectOption('Write');
  await user.pressButtons('Acceptance inspection');
  await user.getControl('Minutes options').waitFor();
  await captureScreen('acceptance', 3);
  await user.selectOption('The work is accepted.');
  await user.pressButtons('Signatures');
  await captureScreen('empty');
  await user.pressButtons('Add signature');
  await captureScreen('empty');
  await user.pressButtons('Back', 'Back', 'Back');
}
