import { MAX_IMPORT_ROW_COUNT } from '@chalkline/domain/limits';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { List } from '../../components/List.jsx';
import { ListHeading } from '../../components/ListHeading.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useGetRecordQuery } from '../../store/records.js';
import { ImportNotices } from './ImportNotices.jsx';
import { ImportRowCard } from './ImportRowCard.jsx';
import { ImportSettings } from './ImportSettings.jsx';
import { useItemImport } from './useItemImport.js';

/** Lists the rows that need the user's attention first, each group under its heading. */
function buildListRows({ unreadableRows, newRows }) {
  const groups = {
    unreadable: unreadableRows,
    toCheck: newRows.filter(({ warnings }) => warnings.length > 0),
    ready: newRows.filter(({ warnings }) => warnings.length === 0),
  };
  return Object.entries(groups)
    .filter(([, rows]) => rows.length > 0)
    .flatMap(([groupName, rows]) => [
      { key: groupName, rowCount: rows.length },
      ...rows.map((row) => ({ key: String(row.rowNumber), row })),
    ]);
}

function GroupHeading({ groupName, rowCount }) {
  const { t } = useTranslation();
  return (
    <ListHeading
      title={t(`handover.import.groups.${groupName}`)}
      caption={t('handover.import.rowCount', { count: rowCount })}
    />
  );
}

function renderListRow({ item: { key, row, rowCount } }) {
  return row ? <ImportRowCard row={row} /> : <GroupHeading groupName={key} rowCount={rowCount} />;
}

function ImportAction({ file, preview, isReading, isImporting, pickFile, importItems }) {
  const { t } = useTranslation();
  if (!preview?.newRows.length) {
    const label = file ? t('handover.import.changeFile') : t('handover.import.chooseFile');
    return (
      <Button
        label={label}
        variant={file ? 'secondary' : 'primary'}
        isLoading={isReading}
        onPress={pickFile}
      />
    );
  }
  const needsDateOrder = Boolean(preview.ambiguousCell) && !file.mapping.dateOrder;
  return (
    <>
      {needsDateOrder && (
        <Text variant="caption" color="muted" className="text-center">
          {t('handover.import.dateRequired')}
        </Text>
      )}
      <Button
        label={t('handover.import.submit', { count: preview.newRows.length })}
        disabled={needsDateOrder}
        isLoading={isImporting || isReading}
        onPress={importItems}
      />
    </>
  );
}

export function ImportOpenItemsScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { data: project } = useGetRecordQuery({ entityName: 'project', id: projectId });
  const itemImport = useItemImport(projectId);
  const { itemsQuery, file, preview, pickFile, changeMapping } = itemImport;

  const introduction = {
    icon: FileSpreadsheet,
    title: t('handover.import.start.title'),
    message: t('handover.import.start.message', { maxRowCount: MAX_IMPORT_ROW_COUNT }),
  };
  const header = preview && (
    <>
      <ImportSettings file={file} onPickFile={pickFile} onChangeMapping={changeMapping} />
      <ImportNotices
        preview={preview}
        dateOrder={file.mapping.dateOrder}
        onSelectDateOrder={(dateOrder) => changeMapping({ dateOrder })}
      />
    </>
  );

  return (
    <Screen
      title={t('handover.import.title')}
      subtitle={project?.name}
      layout="list"
      footer={<ImportAction {...itemImport} />}
    >
      <List
        query={itemsQuery}
        data={preview ? buildListRows(preview) : []}
        renderItem={renderListRow}
        header={header}
        empty={preview ? null : introduction}
      />
    </Screen>
  );
}
