import { act, renderHook } from '@testing-library/react-native';
import { useRowScroller } from '../../mobile/src/screens/minutes/document/useRowScroller.js';

const ROWS = [{ key: 'header' }, { key: 'decision' }];

const createView = (windowY) => ({ measureInWindow: (callback) => callback(0, windowY) });

/** Jumps to the second row. `moveRow` then changes its position. */
function jumpToRow() {
  const offsets = [];
  const { result } = renderHook(() => useRowScroller(ROWS));
  const { listProps } = result.current;
  listProps.ref.current = {
    scrollToIndex() {},
    scrollToOffset: ({ offset }) => offsets.push(offset),
  };
  act(() => result.current.showRow('decision'));
  result.current.getRowRef(0).current = createView(0);

  function moveRow(windowY) {
    result.current.getRowRef(1).current = createView(windowY);
    listProps.onContentSizeChange();
    jest.runOnlyPendingTimers();
  }

  return { offsets, listProps, moveRow };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a jump follows its row while earlier rows grow', () => {
  const { offsets, moveRow } = jumpToRow();

  moveRow(1000);
  moveRow(1400);

  expect(offsets[1] - offsets[0]).toBe(400);
});

test('a jump ends once the user touches the list', () => {
  const { offsets, listProps, moveRow } = jumpToRow();

  listProps.onTouchStart();
  moveRow(1000);

  expect(offsets).toEqual([]);
});
