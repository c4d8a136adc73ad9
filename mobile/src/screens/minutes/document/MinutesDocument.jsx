import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { List } from '../../../components/List.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useSections } from '../../sections/useSections.js';
import { MinutesMenu } from '../MinutesMenu.jsx';
import { SegmentSheet } from '../transcript/SegmentSheet.jsx';
import { buildRows } from './buildRows.js';
import { DocumentContext, ReviewContext } from './documentContext.js';
import { DocumentFooter } from './DocumentFooter.jsx';
import { DocumentRow } from './DocumentRow.jsx';
import { LineMenu } from './LineMenu.jsx';
import { useMarks } from './useMarks.js';
import { useRowScroller } from './useRowScroller.js';

// In screen heights. Rows hold native inputs, so the list keeps fewer than its default of 21.
const WINDOW_SIZE = 9;
const INITIAL_ROW_COUNT = 20;

export function MinutesDocument({ minutesId, lineId, name, project, outline }) {
  const { sections, isSignable } = useSections(minutesId);
  const rows = useMemo(
    () => buildRows({ ...outline, sections, isSignable }),
    [outline, sections, isSignable],
  );
  const { activeRow, showRow, getRowRef, listProps } = useRowScroller(rows, lineId);
  const marks = useMarks({ minutesId, rows, showRow });
  const [menuRowKey, setMenuRowKey] = useState(null);
  const [segmentId, setSegmentId] = useState(null);

  const commands = useMemo(() => {
    function openMenu(rowKey) {
      // Leaving a field saves it, so the menu acts on the text as it was typed.
      Keyboard.dismiss();
      setMenuRowKey(rowKey);
    }
    return { minutesId, projectId: project.id, showRow, openMenu, openSegment: setSegmentId };
  }, [minutesId, project.id, showRow]);
  const review = useMemo(() => ({ ...marks, groups: outline.groups }), [marks, outline.groups]);

  const renderRow = useCallback(
    ({ item: { key, ...rowProps }, index }) => {
      const isActive = key === activeRow?.key;
      return (
        <DocumentRow
          {...rowProps}
          ref={getRowRef(index)}
          isActive={isActive}
          isNew={isActive && activeRow.isNew}
        />
      );
    },
    [activeRow, getRowRef],
  );

  return (
    <DocumentContext value={commands}>
      <ReviewContext value={review}>
        <Screen
          title={name}
          subtitle={project.name}
          layout="list"
          headerActions={<MinutesMenu minutesId={minutesId} />}
          footer={<DocumentFooter />}
        >
          <List
            {...listProps}
            data={rows}
            renderItem={renderRow}
            windowSize={WINDOW_SIZE}
            initialNumToRender={INITIAL_ROW_COUNT}
          />
          <LineMenu
            row={rows.find(({ key }) => key === menuRowKey)}
            onClose={() => setMenuRowKey(null)}
          />
          <SegmentSheet segmentId={segmentId} onClose={() => setSegmentId(null)} />
        </Screen>
      </ReviewContext>
    </DocumentContext>
  );
}
