import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import { z } from 'zod';
import { BottomSheet } from '../../mobile/src/components/BottomSheet.jsx';
import { Button } from '../../mobile/src/components/Button.jsx';
import { DateField, DateTimeField } from '../../mobile/src/components/DateFields.jsx';
import { FormField } from '../../mobile/src/components/FormField.jsx';
import { IconButton } from '../../mobile/src/components/IconButton.jsx';
import { List } from '../../mobile/src/components/List.jsx';
import { MessageHost } from '../../mobile/src/components/messages/MessageHost.jsx';
import { MessageProvider } from '../../mobile/src/components/messages/MessageProvider.jsx';
import { SwitchRow } from '../../mobile/src/components/Rows.jsx';
import { SelectField } from '../../mobile/src/components/SelectField.jsx';
import { Checkbox } from '../../mobile/src/components/Checkbox.jsx';
import { useMessages } from '../../mobile/src/components/useMessages.js';
import { useZodForm } from '../../mobile/src/components/useZodForm.js';
import { device } from '../../mobile/src/device/index.js';
import { DeviceContext } from '../../mobile/src/store/deviceContext.js';
import { createI18n } from '../../mobile/src/i18n/createI18n.js';
import { pickDateTime } from '../support/pickDateTime.js';
import { enterText, pickNativeDate, pressButton } from '../support/userFlows.js';

/** Returns the functions of `useMessages`. */
function renderInApp(element, language = 'en') {
  let messages;
  function MessageProbe() {
    messages = useMessages();
    return null;
  }
  render(
    <DeviceContext value={device}>
      <I18nextProvider i18n={createI18n(language)}>
        <MessageProvider>
          <MessageProbe />
          <MessageHost />
          {element}
        </MessageProvider>
      </I18nextProvider>
    </DeviceContext>,
  );
  return messages;
}

describe('a message', () => {
  const advanceClock = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('of 20 words stays for 6 seconds', () => {
    const { showInfo } = renderInApp();
    act(() => showInfo('word '.repeat(20)));
    advanceClock(5999);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    advanceClock(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('of an error stays until it is dismissed', () => {
    const { showError } = renderInApp();
    act(() => showError('Not saved'));
    advanceClock(3_600_000);
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('of success has the success tone', () => {
    const { showSuccess } = renderInApp();
    act(() => showSuccess('Saved'));
    expect(screen.getByTestId('message-success')).toHaveTextContent('Saved');
  });

  test('translates an error by its code and details', () => {
    const { showError } = renderInApp();
    const earliestDoneAt = new Date(2026, 2, 10, 9, 30).toISOString();
    act(() => showError({ code: 'DONE_AT_BEFORE_CREATION', details: { earliestDoneAt } }));
    expect(screen.getByRole('alert')).toHaveTextContent(/10 Mar 2026, 09:30/);
  });

  test('hides the technical text of an unknown error', () => {
    const { showError } = renderInApp();
    act(() => showError(new Error('SQLITE_BUSY')));
    expect(screen.getByRole('alert')).toHaveTextContent('That did not work. Try again.');
  });

  test('that repeats is shown once', () => {
    const { showError } = renderInApp();
    act(() => showError('Not saved'));
    act(() => showError('Not saved'));
    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });

  test('appears inside an open sheet, which covers the screen', () => {
    const { showError } = renderInApp(<BottomSheet isOpen title="Owner" onClose={jest.fn()} />);
    act(() => showError('Not saved'));
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
  });
});

describe('a form field', () => {
  function SingleFieldForm({ schema }) {
    const { control, handleSubmit } = useZodForm(z.object({ value: schema }), {
      defaultValues: { value: '' },
    });
    return (
      <>
        <FormField control={control} name="value" label="Value" />
        <Button label="Save" onPress={handleSubmit(jest.fn())} />
      </>
    );
  }

  test.each([
    ['  ', 'Fill in this field.', 'en', z.string().trim().min(1)],
    ['abcd', 'Verwenden Sie höchstens 3 Zeichen.', 'de', z.string().max(3)],
    ['ten', 'Enter a number.', 'en', z.coerce.number()],
    ['1.5', 'Enter a whole number.', 'en', z.coerce.number().int()],
    ['400', 'Enter at most 365.', 'en', z.coerce.number().max(365)],
    ['anna', 'Enter an address like name@firm.com.', 'en', z.email('common.validation.email')],
  ])('rejects "%s" with "%s"', async (input, expected, language, schema) => {
    renderInApp(<SingleFieldForm schema={schema} />, language);
    await enterText('Value', input);
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });
});

describe('a picker field', () => {
  const onValueChange = jest.fn();
  beforeEach(() => onValueChange.mockClear());

  test('reports a date as a calendar day', async () => {
    renderInApp(<DateField label="Due" value={null} onValueChange={onValueChange} />);
    await pickDateTime('Due', new Date(2026, 2, 20, 23, 59), ['date']);
    expect(onValueChange.mock.calls).toEqual([['2026-03-20']]);
  });

  test('reads a date and time in the site’s time zone', async () => {
    renderInApp(
      <DateTimeField
        label="Held"
        value={null}
        timeZone="Asia/Tokyo"
        onValueChange={onValueChange}
      />,
    );
    await pickDateTime('Held', new Date(2026, 2, 20, 14, 0));
    expect(onValueChange.mock.calls).toEqual([['2026-03-20T05:00:00.000Z']]);
  });

  test('reports nothing before the time is picked too', async () => {
    renderInApp(<DateTimeField label="Held" value={null} onValueChange={onValueChange} />);
    await pressButton('Held');
    await pickNativeDate('date', new Date(2026, 2, 20));
    expect(onValueChange).not.toHaveBeenCalled();
  });

  test('can be cleared', async () => {
    renderInApp(
      <DateField label="Due" value="2026-03-20" isClearable onValueChange={onValueChange} />,
    );
    await pressButton('Clear Due');
    expect(onValueChange.mock.calls).toEqual([[null]]);
  });

  test('reports the chosen option once', async () => {
    const options = [
      { value: 'a4', label: 'A4' },
      { value: 'letter', label: 'Letter' },
    ];
    renderInApp(
      <SelectField label="Paper" value="a4" options={options} onValueChange={onValueChange} />,
    );
    await pressButton('Paper');
    await pressButton('Letter');
    expect(onValueChange.mock.calls).toEqual([['letter']]);
  });
});

describe.each([
  ['checkbox', Checkbox],
  ['switch', SwitchRow],
])('a %s', (role, Control) => {
  test('is one labelled control', () => {
    renderInApp(<Control label="Agreed" value={false} />);
    expect(screen.getByRole(role)).toHaveAccessibleName('Agreed');
  });

  test('toggles on a press', () => {
    const onValueChange = jest.fn();
    renderInApp(<Control label="Agreed" value={false} onValueChange={onValueChange} />);
    fireEvent.press(screen.getByRole(role));
    expect(onValueChange.mock.calls).toEqual([[true]]);
  });
});

describe('a list', () => {
  const empty = { title: 'No versions' };

  test('shows a shimmer, and not its empty state, while it loads', () => {
    renderInApp(<List query={{ data: undefined }} empty={empty} />);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No versions')).not.toBeOnTheScreen();
  });

  test('offers Retry after its query failed', async () => {
    const refetch = jest.fn();
    renderInApp(<List query={{ error: { code: 'INTERNAL_ERROR' }, refetch }} empty={empty} />);
    await pressButton('Retry');
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

test('an icon button cannot be made without a label', () => {
  expect(() => renderInApp(<IconButton icon={X} />)).toThrow('IconButton requires a label');
});
