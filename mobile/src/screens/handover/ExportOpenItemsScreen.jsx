import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { MemberGate } from '../../components/MemberGate.jsx';
import { Pill } from '../../components/Pill.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { Text } from '../../components/Text.jsx';
import { useExclusiveAction } from '../../components/useExclusiveAction.js';
import { useMessages } from '../../components/useMessages.js';
import { useGetExportSummaryQuery, useShareOpenItemsMutation } from '../../store/itemExport.js';
import { selectIsMember } from '../../store/session.js';
import { FirmLists } from './FirmLists.jsx';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];

/** Says which items the filters of the Open items tab have selected. */
function SelectionCard({ summary: { itemCount, projects }, filters }) {
  const { t } = useTranslation();
  const filterLabels = [
    filters.firm,
    filters.owner,
    filters.isOverdue && t('openItems.statuses.overdue'),
    filters.includesDone && t('handover.items.includesDone'),
    filters.searchText?.trim(),
  ].filter(Boolean);
  return (
    <Card isHighlighted contentClassName="gap-0.5 p-4">
      <Text variant="subtitle">{t('openItems.itemCount', { count: itemCount })}</Text>
      <Text color="muted">
        {projects.length === 1
          ? projects[0].name
          : t('handover.items.projectCount', { projectCount: projects.length })}
      </Text>
      {filterLabels.length > 0 && (
        <View className="mt-2 flex-row flex-wrap gap-2">
          {filterLabels.map((label, index) => (
            <Pill key={index} label={label} />
          ))}
        </View>
      )}
    </Card>
  );
}

export function ExportOpenItemsScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { filters } = route.params;
  const isMember = useSelector(selectIsMember);
  const { reportFailure } = useMessages();
  const summaryQuery = useGetExportSummaryQuery(filters);
  const [shareOpenItems, { isLoading, originalArgs }] = useShareOpenItemsMutation();
  const [format, setFormat] = useState('pdf');
  const [exportedFirms, setExportedFirms] = useState([]);

  const shareList = useExclusiveAction(async (firm) => {
    const request = { filters: { ...filters, firm }, format, appLanguage: i18n.language };
    const { error } = await reportFailure(shareOpenItems(request));
    if (!error) setExportedFirms((firms) => [...firms, firm]);
  });

  const shareButton = (
    <Button
      icon={Share}
      label={filters.firm ? t('handover.items.share') : t('handover.items.shareAll')}
      disabled={!summaryQuery.data?.itemCount}
      isLoading={isLoading && originalArgs.filters.firm === filters.firm}
      onPress={() => shareList(filters.firm)}
    />
  );

  return (
    <Screen title={t('handover.items.title')} footer={isMember && shareButton}>
      <MemberGate message={t('handover.signInFirst')}>
        <QueryView query={summaryQuery}>
          {(summary) => (
            <>
              <SelectionCard summary={summary} filters={filters} />
              <SegmentedControl
                label={t('handover.items.format')}
                hint={t(`handover.items.formatHints.${format}`)}
                options={FORMAT_OPTIONS}
                value={format}
                onValueChange={setFormat}
              />
              {!filters.firm && (
                <FirmLists
                  firms={summary.firms}
                  itemCount={summary.itemCount}
                  activeFirm={isLoading ? originalArgs.filters.firm : null}
                  exportedFirms={exportedFirms}
                  onShare={shareList}
                />
              )}
            </>
          )}
        </QueryView>
      </MemberGate>
    </Screen>
  );
}
