import { sumCounts } from '@chalkline/domain/sections';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import {
  useAddSectionRowMutation,
  useCopyPreviousRowsMutation,
  useFindCopyableRowsQuery,
} from '../../store/sections.js';
import { ListRow } from './ListRow.jsx';
import { ProposedRow } from './ProposedRow.jsx';
import { SectionCard } from './SectionCard.jsx';

function CopyButton({ minutesId, sectionKey }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { reportFailure } = useMessages();
  const { data: source } = useFindCopyableRowsQuery({ minutesId, sectionKey });
  const [copyRows] = useCopyPreviousRowsMutation();
  if (!source?.names.length) return null;
  return (
    <Button
      variant="plain"
      size="small"
      icon={Copy}
      label={t('sections.copyRows', {
        date: formatDate(source.heldAt, source.timeZone),
      })}
      onPress={() => reportFailure(copyRows({ minutesId, sectionKey }))}
    />
  );
}

export function ListSection({ minutesId, section, rows, language }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const [addSectionRow] = useAddSectionRowMutation();
  const [newRowKey, setNewRowKey] = useState(null);
  const total = sumCounts({ section, rows });

  async function addRow() {
    const { data: rowKey } = await reportFailure(
      addSectionRow({ minutesId, sectionKey: section.key }),
    );
    setNewRowKey(rowKey);
  }

  return (
    <SectionCard section={section} rows={rows} language={language} contentClassName="px-4 pb-1">
      <View className="gap-2">
        {rows.map((cells) => {
          const { rowKey } = cells[0];
          const rowProps = { section, cells, language };
          return cells.some(({ isProposed }) => isProposed) ? (
            <ProposedRow key={rowKey} {...rowProps} />
          ) : (
            <ListRow key={rowKey} {...rowProps} isNew={rowKey === newRowKey} />
          );
        })}
        {total !== null && (
          <Text variant="label" isTabular className="mr-9 pr-4 text-right">
            {t('sections.total', { total })}
          </Text>
        )}
      </View>
      <View className="-ml-3 items-start">
        <Button
          variant="plain"
          size="small"
          icon={Plus}
          label={section.addRowLabel[language]}
          onPress={addRow}
        />
        <CopyButton minutesId={minutesId} sectionKey={section.key} />
      </View>
    </SectionCard>
  );
}
