import { randomUUID } from 'node:crypto';
import { injectError, injectResponse, rewriteChanges } from '../serverResponses.js';

function addConflict(change) {
  if (change.entityName !== 'project') return change;
  const { id, createdAt } = change.record;
  const record = {
    id: randomUUID(),
    projectId: id,
    entityName: 'project',
    recordId: id,
    fieldName: 'clientName',
    text: 'Harbour Borough Council',
    createdAt,
    updatedAt: createdAt,
  };
  return [change, { entityName: 'conflict', record }];
}

export async function captureSyncProblems(session) {
  const { page, user, captureScreen, captureOfflineState, captureReadStates } = session;
  const limitError = { status: 422, code: 'LIMIT_EXCEEDED' };
  const restoreServer = await injectError(page, '**/projects/*', limitError);
  await user.pressButtons('Project options', 'Edit project');
  await user.getField('Client').waitFor();
  await captureReadStates();
  await user.enterText('Client', 'Harbour Town Council');
  await user.pressButtons('Save');
  await user.getControl('New minutes').waitFor();
  await user.pressButtons('Back');
  await user.getControl('See why').waitFor();
  await captureScreen('refused');
  await user.pressButtons('See why');
  await captureScreen('refused');
  await captureReadStates();
  await captureOfflineState();

  await restoreServer();
  const restoreChanges = await rewriteChanges(page, addConflict);
  await user.pressButtons('Retry');
  await user.getControl('Keep current').waitFor();
  await restoreChanges();
  await captureScreen('conflict');
  await injectResponse(page, '**/conflicts/*', {});
  await user.pressButtons('Keep current');
  await user.getText('Nothing to resolve').waitFor();
  await captureScreen('empty');
  await user.pressButtons('Back');
}

export async function captureNoCredit({ page, user, captureScreen }) {
  const credit = { minutesRemaining: 0, syncedAt: new Date().toISOString() };
  const restoreServer = await injectResponse(page, '**/credit', credit);
  await user.pressButtons('Harbour School', 'New minutes', 'Site meeting');
  await user.getText('No credit left').waitFor();
  await captureScreen('no-credit');
  await user.pressButtons('Get credit');
  await captureScreen('empty');
  await restoreServer();
  await user.pressButtons('Back', 'Back');
}

export async function captureProjectDeletion({ user, captureScreen }) {
  await user.pressButtons('Project options', 'Delete project');
  await user.getControl('Cancel').waitFor();
  await captureScreen('delete');
  await user.pressButtons('Delete project', 'Recently deleted');
  await captureScreen();
  await user.pressButtons('Back');
}

export async function captureAccount(session) {
  const { user, captureScreen, captureOfflineState, captureReadStates, captureRequestStates } =
    session;
  await user.selectTab('Settings');
  await user.pressButtons('Credit');
  await captureScreen('default', { maxPageCount: 2 });
  await captureReadStates();
  await captureOfflineState();

  await user.pressButtons('Back', 'Server address');
  await captureOfflineState();
  await captureRequestStates('Connect', '**/capabilities');
  await user.pressButtons('Back', 'Server address');
  await user.enterText('Address', '');
  await captureScreen('empty');

  await user.pressButtons('Back', 'Delete account');
  await captureScreen();
  await captureOfflineState();
  await user.getControl('I understand', 'checkbox').click();
  await captureRequestStates('Delete everything', '**/account');
  await user.pressButtons('Back');
}

export async function captureSignOut({ user, captureScreen }) {
  await user.pressButtons('Sign out');
  await captureScreen('sign-out');
  await user.pressButtons(/^(Sign out of this phone|Erase and sign out)$/);
  await user.getControl('Continue as guest').waitFor();
  await captureScreen();
}

export async function captureMemberSettings({ user, captureScreen }) {
  await user.selectTab('Settings');
  await captureScreen('member');
  await user.pressButtons('Company design');
  await captureScreen();
  await user.pressButtons('Back');
}

export async function captureExpiredSession({ page, user, captureScreen }) {
  await injectError(page, /\/(credit|auth\/refresh)$/, { status: 401, code: 'UNAUTHENTICATED' });
  await user.pressButtons('Credit');
  await user.getControl('Continue as guest').waitFor();
  await captureScreen('error');
}
