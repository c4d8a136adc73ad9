import { randomUUID } from 'node:crypto';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { TextInput } from '../../mobile/src/components/TextInput.jsx';
import { MinutesEditorScreen } from '../../mobile/src/screens/minutes/MinutesEditorScreen.jsx';
import { pickDateTime } from '../support/pickDateTime.js';
import { startTestServer } from '../support/testServer.js';
import {
  enterText,
  pressButton,
  seedMinutes,
  seedProject,
  waitForRoute,
} from '../support/userFlows.js';
import {
  launchWithMinutes,
  openDraftedMinutes,
  openEditor,
  pressButtonAt,
  replaceText,
  storeDraft,
} from './editorSupport.js';

let server;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

async function openEmptyMinutes() {
  const context = await launchWithMinutes(server);
  await openEditor(context.phone, context.minutesId);
  return context;
}

async function nameSpeaker(label, name) {
  await pressButton(`Who is ${label}?`);
  await enterText('Name of the speaker', name);
  await pressButton('Add this name');
}

describe('lines', () => {
  test.each([
    ['Add agenda item', 'Agenda heading', 'agendaItem', 'heading'],
    ['Add decision', 'What was decided', 'decision', 'text'],
    ['Add open item', 'Task', 'openItem', 'title'],
  ])(
    '"%s" works in minutes without a recording',
    async (buttonName, label, entityName, fieldName) => {
      const { expectValues } = await openEmptyMinutes();
      await pressButton(buttonName);
      await enterText(label, 'Scaffold');
      await expectValues(entityName, fieldName, ['Scaffold']);
    },
  );

  test('a new line takes the focus', async () => {
    await openEmptyMinutes();
    await pressButton('Add decision');
    expect(await screen.findByLabelText('What was decided')).toHaveProp('autoFocus', true);
  });

  test('Undo restores a removed decision', async () => {
    const { expectValues } = await openDraftedMinutes(server);
    await pressButton('Decision options');
    await pressButton('Remove');
    await expectValues('decision', 'text', []);
    await pressButton('Undo');
    expect(await screen.findByDisplayValue('Use brown tiles')).toBeOnTheScreen();
  });

  test('the lines of a removed agenda item stay', async () => {
    await openDraftedMinutes(server);
    await pressButtonAt('Agenda item options', 0);
    await pressButton('Remove');
    await screen.findByText('Other points');
    expect(screen.getByDisplayValue('Use brown tiles')).toBeOnTheScreen();
  });

  test('an agenda item moves down', async () => {
    const { expectValues } = await openDraftedMinutes(server);
    await pressButtonAt('Agenda item options', 0);
    await pressButton('Move down');
    await expectValues('agendaItem', 'heading', ['Façade', 'Roof']);
  });

  test('a decision moves to another agenda item', async () => {
    const { expectValues, listValues } = await openDraftedMinutes(server);
    const [, facadeId] = await listValues('agendaItem', 'id');
    await pressButton('Decision options');
    await pressButton('Move to another agenda item');
    await pressButton('Façade');
    await expectValues('decision', 'agendaItemId', [facadeId]);
  });

  test('a decision becomes an open item', async () => {
    const { expectValues } = await openDraftedMinutes(server);
    await pressButton('Decision options');
    await pressButton('Make it an open item');
    await expectValues('openItem', 'title', expect.arrayContaining(['Use brown tiles']));
    await expectValues('decision', 'text', []);
  });

  test('undoing the conversion of an open item restores its owner', async () => {
    const { expectValues } = await openDraftedMinutes(server);
    await pressButtonAt('Open item options', 0);
    await pressButton('Make it a decision');
    await expectValues('decision', 'text', ['Use brown tiles', 'Reseal the outlet']);
    await pressButton('Undo');
    await expectValues('openItem', 'owner', ['Speaker 2', null]);
  });
});

describe('carried items', () => {
  async function openNextMinutes() {
    const context = await openDraftedMinutes(server);
    const { phone, projectId } = context;
    await phone.goBack();
    await openEditor(phone, await seedMinutes(phone, { projectId }));
    return context;
  }

  test('they stand under their earlier heading', async () => {
    await openNextMinutes();
    expect(await screen.findByRole('heading', { name: 'Façade' })).toBeOnTheScreen();
  });

  test('one that is left out stays an item of the project', async () => {
    const { expectValues } = await openNextMinutes();
    await pressButtonAt('Open item options', 0);
    await pressButton('Leave out of these minutes');
    await waitFor(() => expect(screen.getAllByLabelText('Task').length).toBe(1));
    await expectValues('openItem', 'number', ['01.01', '01.02']);
  });
});

describe('typing', () => {
  test.each([
    ['going back', (phone) => phone.goBack()],
    ['being suspended', (phone) => phone.lockScreen()],
  ])('%s in mid-word loses no text', async (_, leaveEditor) => {
    const { phone, expectValues } = await openDraftedMinutes(server);
    fireEvent.changeText(await screen.findByDisplayValue('Use brown tiles'), 'Use sla');
    await leaveEditor(phone);
    await expectValues('decision', 'text', ['Use sla']);
  });

  test.each([
    ['Agenda heading', 'Roof', 'agendaItem', 'heading'],
    ['What was decided', 'Use brown tiles', 'decision', 'text'],
    ['Task', 'Order new glass', 'openItem', 'title'],
  ])(
    'a keystroke in "%s" renders no other field, also once saved',
    async (_, text, entityName, fieldName) => {
      const { phone, expectValues } = await openDraftedMinutes(server);
      const input = await screen.findByDisplayValue(text);
      await phone.syncNow();
      const listFieldProps = () =>
        within(screen.UNSAFE_getByType(MinutesEditorScreen))
          .UNSAFE_getAllByType(TextInput)
          .map(({ props }) => props);
      const propsBefore = listFieldProps();

      fireEvent.changeText(input, `${text}s`);
      await expectValues(entityName, fieldName, expect.arrayContaining([`${text}s`]));
      await phone.syncNow();

      const renderedProps = listFieldProps().filter((props) => !propsBefore.includes(props));
      expect(renderedProps.map(({ value }) => value)).toEqual([`${text}s`]);
    },
  );

  test('long minutes mount only their first rows', async () => {
    const agendaItems = Array.from({ length: 200 }, (_, index) => ({
      heading: `Topic ${index}`,
      body: '',
      segmentIndexes: [],
    }));
    await openDraftedMinutes(server, { agendaItems });
    expect(screen.getAllByLabelText('Agenda heading').length).toBeLessThan(20);
  });

  test('a draft that arrives does not change the text being typed', async () => {
    const context = await openEmptyMinutes();
    await pressButton('Add decision');
    const input = await screen.findByLabelText('What was decided');
    fireEvent.changeText(input, 'Gate stays shut');

    await storeDraft({ ...context, server });

    await screen.findByDisplayValue('Use brown tiles');
    expect(screen.getByDisplayValue('Gate stays shut') === input).toBe(true);
  });
});

describe('suggestions', () => {
  test('one tap makes an open item with the suggested owner', async () => {
    const { expectValues } = await openDraftedMinutes(server);
    await pressButton('Accept suggestion');
    await expectValues('openItem', 'owner', ['Speaker 2', null, 'Speaker 1']);
  });

  test('a dismissal can be undone', async () => {
    const { expectValues } = await openDraftedMinutes(server);
    await pressButton('Dismiss suggestion');
    await expectValues('suggestion', 'state', ['dismissed']);
    await pressButton('Undo');
    await expectValues('suggestion', 'state', ['pending']);
  });

  test.each([
    ['right', 'accepted'],
    ['left', 'dismissed'],
  ])('a swipe to the %s leaves it %s', async (direction, state) => {
    const { expectValues } = await openDraftedMinutes(server);
    fireEvent(await screen.findByText('Clear the gutters'), 'swipeableWillOpen', direction);
    await expectValues('suggestion', 'state', [state]);
  });
});

describe('Next to check', () => {
  const MARK_TEXTS = ['Speakers', 'Clear the gutters', 'No owner', 'Not understood at 00:40'];

  test('steps through the marks in the order of the document', async () => {
    await openDraftedMinutes(server);
    for (const [index, text] of MARK_TEXTS.entries()) {
      await pressButton(`Next to check (${MARK_TEXTS.length - index})`);
      await waitFor(() =>
        expect(within(screen.getByTestId('checked-row')).getByText(text)).toBeOnTheScreen(),
      );
    }
  });

  test('continues after a restart', async () => {
    const { phone, minutesId } = await openDraftedMinutes(server);
    await pressButton('Next to check (4)');
    await screen.findByText('3 to check');
    await phone.launchApp();
    await openEditor(phone, minutesId);
    expect(await screen.findByText('3 to check')).toBeOnTheScreen();
  });

  test('typing the words of a segment removes its mark', async () => {
    await openDraftedMinutes(server);
    await pressButton('Type what was said');
    await enterText('Words', 'The crane goes on Monday.');
    expect(await screen.findByText('3 to check')).toBeOnTheScreen();
  });
});

describe('speakers', () => {
  test('mentions and owners follow a name', async () => {
    await openDraftedMinutes(server);
    await nameSpeaker('Speaker 2', 'Helen Marsh');
    expect(await screen.findByDisplayValue('Helen Marsh reports a leak.')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getAllByHintText('Owner')[0]).toHaveTextContent('Helen Marsh'),
    );
  });

  test('a mention in edited text follows a later correction', async () => {
    await openDraftedMinutes(server);
    await nameSpeaker('Speaker 2', 'Helen Marsh');
    await replaceText('Helen Marsh reports a leak.', 'Helen Marsh reports two leaks.');
    await nameSpeaker('Speaker 2', 'Peter Lane');
    expect(await screen.findByDisplayValue('Peter Lane reports two leaks.')).toBeOnTheScreen();
  });

  test('two labels go to one attendee', async () => {
    const { expectValues, listValues } = await openDraftedMinutes(server);
    await nameSpeaker('Speaker 1', 'Martin Oakes');
    await nameSpeaker('Speaker 3', ' martin oakes');
    await waitFor(async () =>
      expect((await listValues('speaker', 'personId')).filter(Boolean)).toHaveLength(2),
    );
    await expectValues('attendee', 'presence', ['present']);
  });
});

describe('attendees', () => {
  async function openAttendees(names) {
    const context = await openEmptyMinutes();
    await pressButton('Add attendees');
    for (const name of names) {
      await enterText('Add an attendee', name);
      await pressButton('Add this name');
      await screen.findByRole('button', { name });
    }
    return context;
  }

  test("one of the project's people is added with a tap", async () => {
    const { phone, projectId, expectValues } = await openAttendees([]);
    const personId = await phone.createRecord('person', { projectId, name: 'Helen', firm: 'Hale' });
    await pressButton('Helen · Hale');
    await expectValues('attendee', 'personId', [personId]);
  });

  test('a typed name is added on going back', async () => {
    const { phone } = await openAttendees([]);
    await enterText('Add an attendee', 'Peter Lane');
    await phone.goBack();
    expect(await screen.findByText('Peter Lane')).toBeOnTheScreen();
  });

  test('an attendee can be excused', async () => {
    const { expectValues } = await openAttendees(['Helen']);
    await pressButton('Helen');
    await pressButton('Excused', 'radio');
    await expectValues('attendee', 'presence', ['excused']);
  });

  test('an attendee moves up', async () => {
    const { expectValues, listValues } = await openAttendees(['Helen', 'Peter']);
    const [helenId, peterId] = await listValues('attendee', 'id');
    await pressButton('Peter');
    await pressButton('Move up');
    await expectValues('attendee', 'id', [peterId, helenId]);
  });

  test('Undo restores a removed attendee', async () => {
    const { expectValues } = await openAttendees(['Helen']);
    await pressButton('Helen');
    await pressButton('Remove');
    await expectValues('attendee', 'presence', []);
    await pressButton('Undo');
    await expectValues('attendee', 'presence', ['present']);
  });
});

describe('header and closing', () => {
  test('a general meeting takes a name of its own', async () => {
    await openEmptyMinutes();
    await pressButton('Cover: Minutes');
    await pressButton('Type');
    await pressButton('General meeting');
    await enterText('Your name for this type', 'Design review');
    await pressButton('Back to the minutes');
    expect(await screen.findByText('Design review no. 1')).toBeOnTheScreen();
  });

  test("the date is picked in the minutes' time zone", async () => {
    const { phone, minutesId, expectMinutes } = await openEmptyMinutes();
    await phone.updateRecord('minutes', minutesId, { timeZone: 'Asia/Tokyo' });
    await pressButton('10 Mar 2026, 18:00');
    await pickDateTime('Date and time', new Date(2026, 2, 9, 10, 30));
    await expectMinutes({ heldAt: '2026-03-09T01:30:00.000Z' });
  });

  test("the approval sentence defaults to the company's", async () => {
    const { phone } = await openEmptyMinutes();
    await phone.updateRecord('company', COMPANY_ID, { approvalText: 'Object within 5 days.' });
    expect(await screen.findByPlaceholderText('Object within 5 days.')).toBeOnTheScreen();
  });

  test('the next meeting can be set', async () => {
    const { expectMinutes } = await openEmptyMinutes();
    await pickDateTime('Next meeting', new Date(2026, 2, 17, 12), ['date']);
    await expectMinutes({ nextMeetingDate: '2026-03-17' });
  });
});

describe('options', () => {
  test.each([
    ['Export PDF', 'share'],
    ['Send', 'send'],
  ])('"%s" takes a guest to Export by way of SignIn', async (buttonName, intent) => {
    const { phone, minutesId } = await openEmptyMinutes();
    await pressButton(buttonName);
    const { returnTo } = await waitForRoute(phone, 'SignIn');
    expect(returnTo).toEqual({ name: 'Export', params: { minutesId, intent } });
  });

  test('minutes move to another project', async () => {
    const { phone, expectMinutes } = await openDraftedMinutes(server);
    const projectId = await seedProject(phone, { name: 'Mill Lane' });
    await pressButton('Minutes options');
    await pressButton('Move to another project');
    await pressButton('Mill Lane');
    await expectMinutes({ projectId });
  });

  test('deleted minutes are restored with their items by Undo, also after a sync', async () => {
    const { phone, expectValues, expectMinutes } = await openDraftedMinutes(server);
    await pressButton('Minutes options');
    await pressButton('Delete minutes');
    await pressButton('Delete');
    await waitForRoute(phone, 'Projects');
    await phone.syncNow();
    await pressButton('Undo');
    await expectMinutes({ deletedAt: null });
    await expectValues('openItem', 'number', ['01.01', '01.02']);
  });

  test('deleting audio and transcript keeps the minutes', async () => {
    const { expectValues } = await openDraftedMinutes(server);
    await pressButton('Minutes options');
    await pressButton('Delete audio and transcript');
    await pressButton('Delete for good');
    await expectValues('transcriptSegment', 'text', []);
    expect(screen.getByDisplayValue('Use brown tiles')).toBeOnTheScreen();
  });
});

describe('sent minutes', () => {
  async function openSentMinutes() {
    const context = await openEmptyMinutes();
    const { phone, minutesId } = context;
    phone.setOnline(false);
    await phone.createRecord('sentVersion', {
      minutesId,
      kind: 'shared',
      revision: 1,
      contentSha256: 'a'.repeat(64),
      pdfKey: randomUUID(),
      pdfSha256: 'b'.repeat(64),
      fileName: 'minutes.pdf',
      sentAt: '2026-03-10T12:00:00.000Z',
      snapshot: {},
    });
    await screen.findByText(/^Issue 1 of/);
    return context;
  }

  test('they lead to their objections', async () => {
    const { phone, minutesId } = await openSentMinutes();
    await pressButton('Objections');
    expect(await waitForRoute(phone, 'Objections')).toEqual({ minutesId });
  });

  test('they cannot be deleted', async () => {
    await openSentMinutes();
    await pressButton('Minutes options');
    expect(await screen.findByRole('button', { name: 'Delete minutes' })).toBeDisabled();
  });
});

describe('transcript', () => {
  async function openTranscript() {
    const context = await openDraftedMinutes(server);
    await pressButton('Transcript');
    return context;
  }

  test('search ignores case and accents', async () => {
    await openTranscript();
    await enterText('Search the transcript', ' FACADE');
    await screen.findByText('1 passage');
    expect(screen.getByText('Now the façade.')).toBeOnTheScreen();
  });

  test('a correction keeps the original', async () => {
    const { expectValues } = await openTranscript();
    await pressButton('Now the façade.');
    await enterText('Words', 'Now the arcade.');
    await expectValues('transcriptSegment', 'text', expect.arrayContaining(['Now the arcade.']));
    await pressButton('Restore the original');
    expect(await screen.findByDisplayValue('Now the façade.')).toBeOnTheScreen();
  });

  test('a passage becomes a decision of its agenda item in two taps', async () => {
    const { expectValues, listValues } = await openTranscript();
    await pressButton('Someone has to order new glass.');
    await pressButton('Make it a decision');
    await expectValues('decision', 'agendaItemId', await listValues('agendaItem', 'id'));
  });

  test('a line made while correcting has the corrected words', async () => {
    const { expectValues } = await openTranscript();
    await pressButton('Now the façade.');
    fireEvent.changeText(await screen.findByLabelText('Words'), 'Clean the façade');
    await pressButton('Make it an open item');
    await expectValues('openItem', 'title', expect.arrayContaining(['Clean the façade']));
  });

  test('it opens at the given segment, and shows earlier ones on request', async () => {
    const { phone, minutesId, listValues } = await openDraftedMinutes(server);
    const segmentId = (await listValues('transcriptSegment', 'id')).at(-1);
    await phone.navigateToScreen('Transcript', { minutesId, segmentId });
    await screen.findByText('Someone has to order new glass.');
    expect(screen.queryByText('Now the façade.')).not.toBeOnTheScreen();
    await pressButton('Show earlier passages');
    expect(await screen.findByText('Now the façade.')).toBeOnTheScreen();
  });
});
