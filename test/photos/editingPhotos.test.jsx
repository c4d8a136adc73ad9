import { readFileSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createOpenItem } from '../../mobile/src/db/openItems.js';
import {
  addQueuedPictures,
  chooseSource,
  openEmptyMinutes,
  queuePicture,
  readDisplayedPixels,
  readStoredFile,
} from '../support/photoFlows.js';
import { createPagePhoto, getColor, getColorName } from '../support/pictureFixtures.js';
import { enterText, pressButton, waitForRoute } from '../support/userFlows.js';

let phone;
let projectId;
let minutesId;
let attachmentId;
let originalPath;

beforeEach(async () => {
  ({ phone, projectId, minutesId } = await openEmptyMinutes());
});

const getAttachment = () => phone.getRecord('attachment', attachmentId);

function expectAttachment(fields) {
  return waitFor(async () => expect(await getAttachment()).toMatchObject(fields));
}

async function firePanGesture(gestureId, start, end) {
  const startEvent = { ...start, translationX: 0, translationY: 0 };
  const endEvent = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  // A gesture takes over the callbacks of the latest render asynchronously.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...endEvent },
      { state: State.END, ...endEvent },
    ]),
  );
}

describe('a photo in the viewer', () => {
  beforeEach(async () => {
    originalPath = await queuePicture(phone);
    attachmentId = (await addQueuedPictures(phone)).id;
    await pressButton(/^Photo 1/);
  });

  test('shows its caption on the tile', async () => {
    await enterText('Caption', 'Riss über Tür 3');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /^Photo 1, Riss über Tür 3/ }),
    ).toBeOnTheScreen();
  });

  test('has no controls over it in full screen', async () => {
    await screen.findByLabelText('Caption');

    await pressButton('Full screen');

    expect(screen.queryByLabelText('Caption')).not.toBeOnTheScreen();
  });

  test('can be linked to an agenda item', async () => {
    const agendaItemId = await phone.createRecord('agendaItem', { minutesId, heading: 'Roof' });

    await pressButton('Link to an item');
    await pressButton('Roof');

    await expectAttachment({ agendaItemId });
  });

  test('leaves its agenda item when it is linked to an open item', async () => {
    const agendaItemId = await phone.createRecord('agendaItem', { minutesId, heading: 'Roof' });
    await phone.updateRecord('attachment', attachmentId, { agendaItemId });
    const openItemId = await phone.writeDatabase((transaction) =>
      createOpenItem(transaction, { projectId, minutesId, title: 'Seal the gutter' }),
    );

    await pressButton('Roof');
    await pressButton(/Seal the gutter/);

    await expectAttachment({ agendaItemId: null, openItemId });
  });

  test('can be removed', async () => {
    await pressButton('Remove');
    await waitForRoute(phone, 'MinutesEditor');

    await waitFor(() => expect(screen.queryByLabelText(/^Photo 1/)).not.toBeOnTheScreen());
  });

  test('is restored by Undo after its removal', async () => {
    await pressButton('Remove');
    await waitForRoute(phone, 'MinutesEditor');

    await pressButton('Undo');

    await expectAttachment({ deletedAt: null });
  });

  describe('drawing', () => {
    const drawShape = () => firePanGesture('annotation', { x: 0, y: 0 }, { x: 5000, y: 5000 });

    beforeEach(async () => {
      await pressButton('Draw');
      await screen.findByRole('radio', { name: 'Arrow' });
    });

    test('a drag past the edge saves an arrow that ends at the edge', async () => {
      await drawShape();

      await expectAttachment({
        annotations: [{ shape: 'arrow', startX: 0, startY: 0, endX: 1, endY: 1 }],
      });
    });

    test('a circle is added to an earlier arrow', async () => {
      await drawShape();
      await pressButton('Circle', 'radio');
      await drawShape();

      await expectAttachment({ annotations: [{ shape: 'arrow' }, { shape: 'circle' }] });
    });

    test('an accidental touch draws nothing', async () => {
      await firePanGesture('annotation', { x: 50, y: 50 }, { x: 53, y: 52 });

      expect(screen.getByRole('button', { name: 'Undo the last shape' })).toBeDisabled();
    });

    test('the last shape can be undone', async () => {
      await drawShape();
      await drawShape();
      await expectAttachment({ annotations: [{}, {}] });

      await pressButton('Undo the last shape');

      await expectAttachment({ annotations: [{ shape: 'arrow' }] });
    });

    test('the original is kept', async () => {
      await drawShape();
      await expectAttachment({ annotations: [{ shape: 'arrow' }] });

      const { storageKey } = await getAttachment();
      expect(await readStoredFile(phone, storageKey)).toEqual(readFileSync(originalPath));
    });
  });
});

describe('a scan', () => {
  beforeEach(async () => {
    originalPath = await queuePicture(phone, createPagePhoto());
    await chooseSource('Scan a page');
    ({ attachmentId } = await waitForRoute(phone, 'ScanEditor'));
    await screen.findByLabelText('Top left corner');
  });

  async function saveScan() {
    await pressButton('Save scan');
    await waitForRoute(phone, 'MinutesEditor');
    return readDisplayedPixels(phone, attachmentId);
  }

  test('is cropped to the page, whose paper is white in light and in shadow', async () => {
    const pixels = await saveScan();

    const cornerValues = [0.04, 0.96].flatMap((x) =>
      [0.04, 0.96].flatMap((y) => getColor(pixels, x, y)),
    );
    expect(Math.min(...cornerValues)).toBeGreaterThan(245);
  });

  test('shows the page from the front', async () => {
    expect(getColorName(await saveScan(), 0.5, 0.5)).toBe('blue');
  });

  test('follows a corner that is dragged onto the table', async () => {
    await firePanGesture('topLeft', { x: 0, y: 0 }, { x: -5000, y: -5000 });

    expect(getColorName(await saveScan(), 0.04, 0.04)).toBe('black');
  });

  test('can be rotated', async () => {
    await pressButton('Rotate');

    const { width, height } = await saveScan();

    expect(width).toBeGreaterThan(height);
  });

  test('keeps the original', async () => {
    await saveScan();

    const { storageKey } = await getAttachment();
    expect(await readStoredFile(phone, storageKey)).toEqual(readFileSync(originalPath));
  });

  test('can be turned back into the photo', async () => {
    await saveScan();

    for (const label of [/^Scan 1/, 'Crop', 'Use original']) await pressButton(label);

    await expectAttachment({ kind: 'photo', width: 600, height: 800 });
  });

  test('stays as a photo if the user leaves without cropping', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
  });
});
