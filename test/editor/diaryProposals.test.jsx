import { deriveRowKey, getSectionValueId } from '@chalkline/domain/sections';
import { screen, waitFor } from '@testing-library/react-native';
import { createPhone } from '../support/phone.jsx';
import { enterText, pressButton, seedMinutes, seedProject } from '../support/userFlows.js';
import { openEditor } from './editorSupport.js';

describe('a diary with a confirmed crew and a proposed one', () => {
  let phone, projectId, minutesId;

  async function createCrew(firm, headCount, isProposed) {
    for (const [fieldKey, value] of Object.entries({ firm, headCount })) {
      const address = { minutesId, sectionKey: 'workforce', rowKey: deriveRowKey(firm), fieldKey };
      await phone.createRecord('sectionValue', {
        ...address,
        id: getSectionValueId(address),
        value,
        isProposed,
      });
    }
  }

  const expectProposalCount = (expected) =>
    waitFor(async () =>
      expect(await phone.listRecords('sectionValue', { minutesId, isProposed: true })).toHaveLength(
        expected,
      ),
    );

  beforeEach(async () => {
    phone = createPhone();
    await phone.launchApp();
    projectId = await seedProject(phone);
    minutesId = await seedMinutes(phone, {
      projectId,
      type: 'site_diary',
      heldAt: '2026-03-10T12:00:00.000Z',
    });
    await createCrew('Voltec', '2', false);
    await createCrew('Hale', '6', true);
    await openEditor(phone, minutesId);
  });

  test('the total leaves the proposed crew out', async () => {
    expect(await screen.findByText('Total 2')).toBeOnTheScreen();
  });

  test('Confirm accepts both the name and the count', async () => {
    await pressButton('Confirm: Hale');

    await expectProposalCount(0);
  });

  test('a count can be corrected before it is confirmed', async () => {
    await enterText('People: Hale', '5');
    await pressButton('Confirm: Hale');

    expect(await screen.findByText('Total 7')).toBeOnTheScreen();
  });

  test('Remove discards the proposed crew', async () => {
    await pressButton('Remove Hale');

    await expectProposalCount(0);
  });

  test('the next diary copies only the confirmed crew', async () => {
    const nextId = await seedMinutes(phone, {
      projectId,
      type: 'site_diary',
      heldAt: '2026-03-11T12:00:00.000Z',
    });
    await phone.goBack();
    await openEditor(phone, nextId);
    await pressButton(/^Copy from/);

    await waitFor(async () =>
      expect(await phone.listRecords('sectionValue', { minutesId: nextId })).toMatchObject([
        { value: 'Voltec' },
      ]),
    );
  });
});
