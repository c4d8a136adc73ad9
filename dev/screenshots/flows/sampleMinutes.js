// Each of these flows starts and ends on the screen of the sample project.

export async function captureSampleDraft({ page, user, captureScreen, captureErrorAlert }) {
  await user.pressButtons('Site meeting no. 7');
  await user.getControl('Next to check').waitFor();
  await captureScreen('series', { maxPageCount: 3 });
  await user.pressButtons('Next to check');
  await captureScreen('check');
  await user.pressButtons('Show all fields');
  await captureScreen('item-fields');
  await user.pressButtons('Decision options');
  await captureScreen('line-menu');
  await user.pressButtons('Close', /^Martin Oakes.*Excused/);
  await captureScreen();
  await user.pressButtons('Priya Shah');
  await captureScreen('attendee');
  await user.pressButtons('Close', 'Back', 'Transcript');
  await captureScreen();
  await page.context().setOffline(true);
  await captureErrorAlert('offline', 'Play the recording');
  await page.context().setOffline(false);
  await user.pressButtons(/the kitchen is dry/);
  await captureScreen('passage');
  await user.pressButtons('Close', 'Back', 'Back');
}

/** This phone has not fetched the sample's photo and PDFs yet. */
export async function captureUnfetchedFiles({ page, user, captureScreen }) {
  await page.context().setOffline(true);
  await user.pressButtons('Site meeting no. 4', 'Photo 1');
  await captureScreen('offline');
  await user.pressButtons('Back', 'Versions');
  await captureScreen('offline');
  await user.pressButtons('Open PDF');
  await captureScreen('offline');
  await user.pressButtons('Back', 'Back', 'Back');
  await page.context().setOffline(false);
}

export async function captureSentMinutes(session) {
  const { user, captureScreen, captureOfflineState, captureReadStates } = session;
  await user.pressButtons('Site meeting no. 5');
  await user.enterText('Title', 'Roof and façade');
  await captureScreen('sent');
  await user.pressButtons('Objections');
  await captureScreen();
  await user.pressButtons(/Re: /);
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back', 'Back', 'Versions');
  await captureScreen('changed', { maxPageCount: 2 });
  await user.pressButtons(/^Send/);
  await captureReadStates();
  await user.getPdfPages().first().waitFor();
  await captureScreen();
  await user.pressButtons('Send');
  await captureScreen('send', { maxPageCount: 2 });
  await captureOfflineState();
  await user.pressButtons('Close', 'Back', 'Back', 'Back');
}
