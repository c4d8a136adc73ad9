import { useMemo } from 'react';
import { useMessages } from '../../../components/useMessages.js';
import { useDevice } from '../../../store/deviceContext.js';
import { useListCheckedMarksQuery, useSaveCheckedMarksMutation } from '../../../store/minutes.js';
import { IGNORE_RESULT, SELECT_DATA } from '../../../store/recordHooks.js';

/**
 * Steps through the marked rows. A row counts as checked once it was shown, because an item may
 * rightly have no owner or date, and its mark would then never go.
 */
export function useMarks({ minutesId, rows, showRow }) {
  const { haptics } = useDevice();
  const { reportFailure } = useMessages();
  const { data: checkedKeys } = useListCheckedMarksQuery(minutesId, SELECT_DATA);
  const [saveCheckedMarks] = useSaveCheckedMarksMutation(IGNORE_RESULT);

  return useMemo(() => {
    const markedKeys = rows.filter(({ isMarked }) => isMarked).map(({ key }) => key);
    const uncheckedKeys = checkedKeys ? markedKeys.filter((key) => !checkedKeys.includes(key)) : [];

    function checkRow(key, earlierKeys) {
      haptics.playSelection();
      showRow(key);
      reportFailure(saveCheckedMarks({ minutesId, rowKeys: [...earlierKeys, key] }));
    }

    return {
      markCount: markedKeys.length,
      uncheckedCount: uncheckedKeys.length,
      checkNextMark: () => checkRow(uncheckedKeys[0], checkedKeys),
      restartCheck: () => checkRow(markedKeys[0], []),
    };
  }, [rows, checkedKeys, haptics, showRow, reportFailure, saveCheckedMarks, minutesId]);
}
