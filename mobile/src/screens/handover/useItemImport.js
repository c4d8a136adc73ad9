import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '../../components/useExclusiveAction.js';
import { useMessages } from '../../components/useMessages.js';
import { buildImportPreview } from '../../spreadsheets/importPreview.js';
import { detectMapping } from '../../spreadsheets/itemColumns.js';
import { useDevice } from '../../store/deviceContext.js';
import {
  useImportOpenItemsMutation,
  useListProjectItemsQuery,
  useReadSpreadsheetMutation,
  useRevertItemImportMutation,
} from '../../store/itemImport.js';

// Android gives CSV files one of many types, or none. The file is read by its content.
const ANY_MIME_TYPE = ['*/*'];

/** Holds the picked `file`, as `{ name, sheets, mapping }`, and the `preview` of its import. */
export function useItemImport(projectId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents } = useDevice();
  const { reportFailure, showError, showUndo } = useMessages();
  const itemsQuery = useListProjectItemsQuery(projectId);
  const [readSpreadsheet, { isLoading: isReading }] = useReadSpreadsheetMutation();
  const [importOpenItems, { isLoading: isImporting }] = useImportOpenItemsMutation();
  const [revertItemImport] = useRevertItemImportMutation();
  const [file, setFile] = useState(null);

  const storedItems = itemsQuery.data;
  const preview = useMemo(
    () => file && storedItems && buildImportPreview({ ...file, projectId, storedItems }),
    [file, projectId, storedItems],
  );

  const pickFile = useExclusiveAction(async () => {
    const pickedFile = await documents.pickFile(ANY_MIME_TYPE).catch(() => {
      showError(t('recorder.import.pickFailed'));
    });
    if (!pickedFile) return;
    const { data: sheets } = await reportFailure(readSpreadsheet(pickedFile.uri));
    if (sheets) setFile({ name: pickedFile.name, sheets, mapping: detectMapping(sheets) });
  });

  const importItems = useExclusiveAction(async () => {
    const items = preview.newRows.map(({ item }) => item);
    const { data: createdIds } = await reportFailure(importOpenItems({ projectId, items }));
    if (!createdIds) return;
    navigation.goBack();
    showUndo(t('handover.import.imported', { count: items.length }), () =>
      reportFailure(revertItemImport(createdIds)),
    );
  });

  const changeMapping = (changes) => setFile({ ...file, mapping: { ...file.mapping, ...changes } });
  return {
    itemsQuery,
    file,
    preview,
    isReading,
    isImporting,
    pickFile,
    changeMapping,
    importItems,
  };
}
