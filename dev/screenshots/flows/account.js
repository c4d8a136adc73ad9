const CORS_HEADERS = { 'access-control-allow-origin': '*' };

export async function captureRefusedChange({ page, user, captureScreen }) {
  const json = { error: { code: 'LIMIT_EXCEEDED', message: 'Injected refusal', details: {} } };
  await page.route('**/projects/*', (route) =>
    route.fulfill({ status: 422, headers: CORS_HEADERS, json }),
  );
  await user.pressButtons('Project options', 'Edit project');
  await user.enterText('Client', 'Harbour Town Council');
  await user.pressButtons('Save');
  await user.getControl('New minutes').waitFor();
  await user.pressButtons('Back');
  await user.getControl('See why').waitFor();
  await captureScreen('refused');
  await user.pressButtons('See why');
  await captureScreen('refused');
  await page.unroute('**/projects/*');
  await user.pressButtons('Retry');
  await user.getText('Nothing to resolve').waitFor();
  await captureScreen('empty');
  await user.pressButtons('Back');
}

export async function captureNoCredit({ page, user, captureScreen }) {
  const json = { minutesRemaining: 0, syncedAt: new Date().toISOString() };
  await page.route('**/credit', (route) => route.fulfill({ headers: CORS_HEADERS, json }));
  await user.pressButtons('Harbour School', 'New minutes', 'Site meeting');
  await user.getText('No credit left').waitFor();
  await captureScreen('no-credit');
  await page.unroute('**/credit');
  await user.pressButtons('Back');
}

export async function captureProjectDeletion({ user, captureScreen }) {
  await user.pressButtons('Project options', 'Delete project');
  await user.getControl('Cancel').waitFor();
  await captureScreen('delete');
  await user.pressButtons('Delete project', 'Recently deleted');
  await captureScreen();
  await user.pressButtons('Back');
}

export async function captureAccount({ user, captureScreen, captureOfflineState }) {
  await user.selectTab('Settings');
  for (const rowName of ['Credit', 'Server address', 'Delete account']) {
    await user.pressButtons(rowName);
    await captureScreen('default', 2);
    await captureOfflineState();
    await user.pressButtons('Back');
  }
  await user.pressButtons('Sign out');
  await captureScreen('sign-out');
  await user.pressButtons(/^(Sign out of this phone|Erase and sign out)$/);
  await user.getControl('Continue as guest').waitFor();
  await captureScreen();
}
