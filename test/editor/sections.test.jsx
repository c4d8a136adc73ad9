import { deriveId } from '@chalkline/domain/ids';
import { screen, waitFor, within } from '@testing-library/react-native';
import { createPhone } from '../support/phone.jsx';
import { enterText, pressButton, seedMinutes, seedProject } from '../support/userFlows.js';
import { openEditor } from './editorSupport.js';

const LABEL = 'Handover and remarks';

describe('an inspection with drafted remarks', () => {
  let phone, minutesId, remarksId;

  const expectRemarks = (expected) =>
    waitFor(async () =>
      expect(await phone.getRecord('sectionValue', remarksId)).toMatchObject(expected),
    );

  beforeEach(async () => {
    phone = createPhone();
    await phone.launchApp();
    minutesId = await seedMinutes(phone, {
      projectId: await seedProject(phone),
      type: 'acceptance',
    });
    remarksId = await phone.createRecord('sectionValue', {
      id: deriveId(minutesId, 'remarks', '', 'text'),
      minutesId,
      sectionKey: 'remarks',
      fieldKey: 'text',
      value: 'Two keys were handed over.',
      isProposed: true,
    });
    await openEditor(phone, minutesId);
  });

  test('Confirm accepts the remarks', async () => {
    await pressButton(`Confirm: ${LABEL}`);

    await expectRemarks({ value: 'Two keys were handed over.', isProposed: false });
  });

  test('a correction alone does not confirm them', async () => {
    await enterText(LABEL, 'Ten keys were handed over.');

    await expectRemarks({ value: 'Ten keys were handed over.', isProposed: true });
  });

  test('"Next to check" points at their section alone', async () => {
    await pressButton('Next to check (1)');

    expect(within(screen.getByTestId('checked-row')).getByRole('heading')).toHaveTextContent(LABEL);
  });

  test('"Add defect" creates an open item', async () => {
    await pressButton('Add defect');

    await waitFor(async () =>
      expect(await phone.listRecords('openItem', { minutesId })).toHaveLength(1),
    );
  });
});
