import { deriveId } from '@chalkline/domain/ids';
import { deriveRowKey } from '@chalkline/domain/sections';
import { rewriteChanges } from '../serverResponses.js';

// Each of these flows starts and ends on the screen of a project.

const PROPOSED_INSPECTION_VALUES = [
  { sectionKey: 'result', fieldKey: 'outcome', value: 'acceptedWithDefects' },
  {
    sectionKey: 'remarks',
    fieldKey: 'text',
    value:
      'The keys and manuals were handed over.\nThe contractor disputes the crack in the screed.',
  },
];

const PROPOSED_DIARY_VALUES = [
  { sectionKey: 'weather', fieldKey: 'maxTemperature', value: '14' },
  {
    sectionKey: 'workforce',
    rowKey: deriveRowKey('Hale'),
    fieldKey: 'firm',
    value: 'Hale Roofing',
  },
  { sectionKey: 'workforce', rowKey: deriveRowKey('Hale'), fieldKey: 'headCount', value: '6' },
];

function addProposedValues(change, proposedValues) {
  if (change.entityName !== 'minutes') return change;
  const { id: minutesId, updatedAt } = change.record;
  const defaults = { minutesId, updatedAt, rowKey: '', order: 0, isProposed: true, segmentIds: [] };
  const valueChanges = proposedValues.map((fields) => {
    const id = deriveId(minutesId, fields.sectionKey, fields.rowKey ?? '', fields.fieldKey);
    return { entityName: 'sectionValue', record: { ...defaults, ...fields, id } };
  });
  return [change, ...valueChanges];
}

function markAsUnreliable(change) {
  if (change.entityName !== 'minutes') return change;
  return { ...change, record: { ...change.record, statusReason: 'TRANSCRIPT_UNRELIABLE' } };
}

async function writeMinutes(user, typeName) {
  await user.pressButtons('New minutes');
  await user.selectOption('Write');
  await user.pressButtons(typeName);
  await user.getControl('Minutes options').waitFor();
}

async function drawSignature({ page, user }) {
  await user.getField('Signature').hover();
  const { x, y, width, height } = await user.getField('Signature').boundingBox();
  await page.mouse.down();
  for (let step = 1; step <= 24; step += 1) {
    await page.mouse.move(x + width / 2 + step * 5, y + height / 2 + 30 * Math.sin(step));
  }
  await page.mouse.up();
}

export async function captureWrittenMinutes({ page, user, captureScreen, captureReadStates }) {
  await writeMinutes(user, 'General meeting');
  await captureScreen('empty', { maxPageCount: 2 });
  const restoreChanges = await rewriteChanges(page, markAsUnreliable);
  await user.enterText('Title', 'Fire strategy');
  await user.getControl('Keep this draft').waitFor();
  await restoreChanges();
  await captureScreen('unreliable');
  await captureReadStates();
  await user.pressButtons('Back');
}

export async function captureDiary({ user, captureScreen, captureReadStates }) {
  await user.pressButtons('Diary');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons(/, today$/);
  await captureScreen('day');
  await user.pressButtons('Dictate this day');
  await captureScreen('diary');
  await user.pressButtons('Back', /, today$/, 'Write it yourself');
  await user.getControl('Minutes options').waitFor();
  await captureScreen('diary', { maxPageCount: 3 });
  await user.pressButtons('Back');
  await captureScreen();
  await user.pressButtons('Export diary');
  await user.getPdfPages().first().waitFor();
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back', 'Previous month', 'Export diary');
  await captureScreen('empty');
  await user.pressButtons('Back', 'Back');
}

export async function captureProposedValues({ page, user, captureScreen }) {
  const restoreChanges = await rewriteChanges(page, (change) =>
    addProposedValues(change, PROPOSED_INSPECTION_VALUES),
  );
  await writeMinutes(user, 'Acceptance inspection');
  await user.getControl('Confirm: Result').waitFor();
  await restoreChanges();
  await captureScreen('acceptance', { maxPageCount: 5 });
  await user.pressButtons('Signatures');
  await captureScreen('unconfirmed');
  await user.pressButtons('Back', 'Back');
}

export async function captureProposedFigures({ page, user, captureScreen }) {
  const restoreChanges = await rewriteChanges(page, (change) =>
    addProposedValues(change, PROPOSED_DIARY_VALUES),
  );
  await writeMinutes(user, 'Site diary');
  await user.getControl('Confirm: High').waitFor();
  await restoreChanges();
  await captureScreen('proposedFigures', { maxPageCount: 3 });
  await user.pressButtons('Back', 'Diary', 'Export diary');
  await user.getPdfPages().first().waitFor();
  await captureScreen('unconfirmed');
  await user.pressButtons('Back', 'Back');
}

export async function captureSignatures(session) {
  const { user, captureScreen, captureReadStates, captureErrorAlert } = session;
  await writeMinutes(user, 'Acceptance inspection');
  await user.selectOption('The work is accepted.');
  await user.pressButtons('Signatures');
  await captureScreen('empty');
  await captureReadStates();
  await user.pressButtons('Add signature');
  await captureScreen('empty');
  await captureErrorAlert('error', 'Sign');
  await user.enterText('Name', 'Helen Okafor');
  await user.pressButtons('Client');
  await drawSignature(session);
  await user.pressButtons('Sign');
  await user.getControl('Open the signed PDF').waitFor();
  await captureScreen();
  await user.pressButtons('Back', 'Back');
}
