import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMinutes } from '../../mobile/src/db/createMinutes.js';
import { upsertRows } from '../../mobile/src/db/rows.js';
import { seedOpenItem, showOpenItemsTab } from '../support/openItemFlows.js';
import { createPhone } from '../support/phone.jsx';
import { chooseSource, queuePicture } from '../support/photoFlows.js';
import { pickDateTime } from '../support/pickDateTime.js';
import {
  enterText,
  pressButton,
  seedMinutes,
  seedProject,
  waitForRoute,
} from '../support/userFlows.js';
import { buildSentVersion } from '../sync/support/records.js';

let phone;
let projectId;

function expectRecords(entityName, expected) {
  return waitFor(async () => expect(await phone.listRecords(entityName)).toMatchObject(expected));
}

beforeEach(async () => {
  phone = createPhone();
  await phone.launchApp();
  projectId = await seedProject(phone);
});

describe('the Open items tab', () => {
  beforeEach(async () => {
    await seedOpenItem(phone, { projectId, number: '1', title: 'Clean the façade' });
    const otherProjectId = await seedProject(phone, { name: 'Depot' });
    await seedOpenItem(phone, { projectId: otherProjectId, number: '2', title: 'Oil the gate' });
  });

  async function expectOnlyFacadeItem() {
    await screen.findByText('Clean the façade');
    await waitFor(() => expect(screen.queryAllByText('Oil the gate').length).toBe(0));
  }

  test('opens from a project with that project as its filter', async () => {
    await phone.navigateToScreen('ProjectDetail', { projectId });
    await pressButton('1 open item');

    await expectOnlyFacadeItem();
  });

  test('searches without regard to accents', async () => {
    await showOpenItemsTab();
    await enterText('Search open items', 'facade');

    await expectOnlyFacadeItem();
  });

  test('reopens an item', async () => {
    await showOpenItemsTab();
    await pressButton('1 done', 'checkbox');
    await screen.findByRole('button', { name: 'Change done time' });
    await pressButton('1 done', 'checkbox');

    await expectRecords('openItem', [{ doneAt: null }, { doneAt: null }]);
  });

  test('shows an edit after going back to it', async () => {
    await showOpenItemsTab();
    await pressButton('Oil the gate');
    await enterText('Task', 'Replace the gate');
    await phone.goBack();

    expect(await screen.findByText('Replace the gate')).toBeOnTheScreen();
  });
});

describe('a new item', () => {
  beforeEach(async () => {
    await showOpenItemsTab();
    await pressButton('New item');
  });

  test('is listed with its location', async () => {
    await enterText('Task', 'Crack in the lintel');
    await enterText('Location', 'Room 1.04');
    await pressButton('Add item');

    expect(await screen.findByText('Room 1.04')).toBeOnTheScreen();
  });

  test('keeps the photo that was taken for it', async () => {
    await queuePicture(phone);
    await enterText('Task', 'Crack in the lintel');
    await pressButton('Camera');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Add item');
    await pressButton('Crack in the lintel');

    expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
  });

  // On iOS the camera runs inside the app's own process.
  if (Platform.OS === 'android') {
    test('keeps its text and photo when Android kills the app behind the camera', async () => {
      await queuePicture(phone);
      await enterText('Task', 'Crack in the lintel');
      const appKill = new Promise((resolve) => {
        phone.native.onPickerOpen = () => resolve(phone.forceQuit());
      });
      await pressButton('Camera');
      await appKill;

      await phone.launchApp();

      expect(await screen.findByDisplayValue('Crack in the lintel')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
    });
  }

  test('needs a task', async () => {
    await pressButton('Add item');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });
});

test('a photo of a carried item joins the minutes in which it was added', async () => {
  await seedOpenItem(phone, { projectId, title: 'Crack', createdAt: '2025-01-06T09:00:00.000Z' });
  const minutesId = await phone.writeDatabase((transaction) =>
    createMinutes(transaction, { projectId, type: 'site_meeting' }),
  );
  await queuePicture(phone);
  await phone.navigateToScreen('MinutesEditor', { minutesId });
  await pressButton('Show all fields');
  await pressButton('Photos and history');
  await screen.findByText('History');
  await chooseSource('Take a photo');

  await expectRecords('attachment', [{ minutesId }]);
});

describe('an item’s detail', () => {
  let minutesId;

  beforeEach(async () => {
    minutesId = await seedMinutes(phone, { projectId, heldAt: '2025-03-03T09:00:00.000Z' });
    const openItemId = await seedOpenItem(phone, { projectId, minutesId, dueDate: '2025-03-13' });
    await phone.navigateToScreen('OpenItemDetail', { openItemId });
  });

  test('shows a move in its history', async () => {
    await pickDateTime('Due date', new Date(2025, 2, 20), ['date']);

    expect(await screen.findByText('Moved from 13 Mar 2025 to 20 Mar 2025')).toBeOnTheScreen();
  });

  test('warns of a duplicate number', async () => {
    await seedOpenItem(phone, { projectId, number: 'A-17 Façade' });
    await enterText('Item number', ' a-17 façade');

    expect(
      await screen.findByText('Another item in this project has this number.'),
    ).toBeOnTheScreen();
  });

  test('opens its minutes', async () => {
    await pressButton('Open minutes');

    expect(await waitForRoute(phone, 'MinutesEditor')).toEqual({ minutesId });
  });
});

describe('People', () => {
  const contact = {
    id: '1',
    fullName: 'Anna Weber',
    company: 'Weber Roofing',
    emails: [{ address: 'anna@example.com' }],
  };

  beforeEach(() => phone.navigateToScreen('People', { projectId }));

  async function importContact() {
    phone.native.contacts = [contact, { id: '2', fullName: 'Dentist' }];
    await pressButton('Add from contacts');
    await pressButton('Anna Weber', 'checkbox');
    await pressButton('Add 1 person');
  }

  async function submitPersonForm(email) {
    await pressButton('New person');
    await enterText('Name', ' Ben Okafor ');
    await enterText('E-mail', email);
    await pressButton('Save');
  }

  test('saves a typed person', async () => {
    await submitPersonForm('Ben@Example.com ');

    await expectRecords('person', [{ name: 'Ben Okafor', email: 'ben@example.com' }]);
  });

  test('refuses an incomplete address', async () => {
    await submitPersonForm('ben@example');

    expect(await screen.findByText('Enter an address like name@firm.com.')).toBeOnTheScreen();
  });

  test('copies only the picked contacts', async () => {
    await importContact();

    await expectRecords('person', [{ name: 'Anna Weber', firm: 'Weber Roofing' }]);
  });

  test('completes a known person from the contact', async () => {
    const id = await phone.createRecord('person', { projectId, name: 'anna weber' });
    await importContact();

    await expectRecords('person', [{ id, email: 'anna@example.com' }]);
  });

  test('leads to the settings when contacts are denied', async () => {
    phone.native.permissionResponses.contacts = 'denied';
    await pressButton('Add from contacts');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('Meeting setup', () => {
  beforeEach(() => phone.navigateToScreen('MeetingSetup', { projectId }));

  test('saves the period for objections as a number', async () => {
    await enterText('Days to object', ' 14');

    await expectRecords('project', [{ objectionPeriodDays: 14 }]);
  });

  test('refuses a period of no days', async () => {
    await enterText('Days to object', '0');

    expect(await screen.findByText('Enter at least 1.')).toBeOnTheScreen();
  });

  test('saves the starting number', async () => {
    await pressButton('Site meeting');
    await enterText('Next number', '23');
    await pressButton('Save');

    await expectRecords('project', [{ firstSequenceNumbers: { site_meeting: 23 } }]);
  });
});

describe('Objections', () => {
  test('are not offered for unsent minutes', async () => {
    await phone.navigateToScreen('Objections', {
      minutesId: await seedMinutes(phone, { projectId }),
    });

    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  });

  test('are recorded against the sent version', async () => {
    const minutesId = await seedMinutes(phone, { projectId });
    const version = { ...buildSentVersion(minutesId, randomUUID()), id: randomUUID() };
    await phone.writeDatabase((transaction) => upsertRows(transaction, 'sentVersion', [version]));
    await phone.navigateToScreen('Objections', { minutesId });
    await pressButton('Record objection');
    await enterText('Raised by', 'Weber Roofing');
    await enterText('Objection', 'We did not agree to that date.');
    await pressButton('Save');

    await expectRecords('objection', [{ sentVersionId: version.id, raisedBy: 'Weber Roofing' }]);
  });
});
