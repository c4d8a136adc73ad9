import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 50;
// Rows load their records after they mount, which can move a requested row for this long.
const LAYOUT_TIMEOUT_MS = 4000;
// A row stops this far down the screen, where a thumb reaches it and the keyboard does not.
const VIEW_OFFSET_RATIO = 0.2;

/**
 * `showRow(key)` scrolls to a row and makes it the active one, as soon as `rows` hold it.
 * `getRowRef(index)` returns the ref for a row's view.
 */
export function useRowScroller(rows, initialKey) {
  const viewOffset = useWindowDimensions().height * VIEW_OFFSET_RATIO;
  const listRef = useRef(null);
  const firstRowRef = useRef(null);
  const activeRowRef = useRef(null);
  const retryRef = useRef({ timer: null, attemptCount: 0 });
  const layoutDeadlineRef = useRef(0);
  const [request, setRequest] = useState(initialKey ? { key: initialKey, isNew: false } : null);
  const rowIndex = rows.findIndex(({ key }) => key === request?.key);
  const isRowListed = rowIndex !== -1;

  // The list's cached positions lag behind rows that have just grown, so a mounted row is measured.
  function scrollToMountedRow() {
    firstRowRef.current?.measureInWindow((firstX, firstY) =>
      activeRowRef.current?.measureInWindow((rowX, rowY) =>
        listRef.current?.scrollToOffset({ offset: Math.max(rowY - firstY - viewOffset, 0) }),
      ),
    );
  }

  const scrollToRow = useLatestCallback(() => {
    if (activeRowRef.current) scrollToMountedRow();
    else if (isRowListed) listRef.current?.scrollToIndex({ index: rowIndex, viewOffset });
  });

  useEffect(() => {
    const retry = retryRef.current;
    retry.attemptCount = 0;
    layoutDeadlineRef.current = Date.now() + LAYOUT_TIMEOUT_MS;
    scrollToRow();
    return () => clearTimeout(retry.timer);
  }, [request, isRowListed, scrollToRow]);

  // Rows differ in height, so a distant row has no position until the list has scrolled near it.
  const onScrollToIndexFailed = useLatestCallback(({ index, highestMeasuredFrameIndex }) => {
    const retry = retryRef.current;
    retry.attemptCount += 1;
    if (retry.attemptCount > MAX_ATTEMPT_COUNT) return;
    if (highestMeasuredFrameIndex < index) {
      listRef.current.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
    }
    retry.timer = setTimeout(scrollToRow, RETRY_DELAY_MS);
  });

  const onContentSizeChange = useLatestCallback(() => {
    if (Date.now() > layoutDeadlineRef.current) return;
    clearTimeout(retryRef.current.timer);
    retryRef.current.timer = setTimeout(scrollToRow, RETRY_DELAY_MS);
  });

  const stopScrolling = useLatestCallback(() => {
    clearTimeout(retryRef.current.timer);
    layoutDeadlineRef.current = 0;
  });

  // Once the user scrolls, a new row must not take the focus again when the list mounts it anew.
  const onScrollBeginDrag = useLatestCallback(() => {
    stopScrolling();
    if (request?.isNew) setRequest(null);
  });

  const showRow = useLatestCallback((key, { isNew = false } = {}) => setRequest({ key, isNew }));
  const getRowRef = useCallback(
    (index) => {
      if (index === 0) return firstRowRef;
      return index === rowIndex ? activeRowRef : undefined;
    },
    [rowIndex],
  );

  const listProps = {
    ref: listRef,
    onTouchStart: stopScrolling,
    onScrollToIndexFailed,
    onScrollBeginDrag,
    onContentSizeChange,
  };
  return { activeRow: request, showRow, getRowRef, listProps };
}
