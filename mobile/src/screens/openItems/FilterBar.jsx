import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip.jsx';
import { ChipScrollView } from '../../components/ChipScrollView.jsx';
import { SearchBox } from '../../components/SearchBox.jsx';
import { useGetRecordQuery } from '../../store/records.js';
import { FilterChip } from './FilterChip.jsx';

export function FilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const { projectId, searchText, isOverdue, includesDone } = filters;
  const { currentData: project } = useGetRecordQuery(
    { entityName: 'project', id: projectId },
    { skip: !projectId },
  );
  const chipProps = { filters, onChange };
  return (
    <View className="gap-2">
      <SearchBox
        label={t('openItems.search')}
        value={searchText}
        onValueChange={(text) => onChange({ searchText: text })}
      />
      <ChipScrollView>
        {/* A done item is never overdue, so Overdue and Show done exclude each other. */}
        <Chip
          label={t('openItems.statuses.overdue')}
          isSelected={isOverdue}
          onPress={() => onChange({ isOverdue: !isOverdue, includesDone: false })}
        />
        <FilterChip {...chipProps} filterName="projectId" selectedName={project?.name ?? null} />
        <FilterChip {...chipProps} filterName="owner" />
        <Chip
          label={t('openItems.filters.showDone')}
          isSelected={includesDone}
          onPress={() => onChange({ includesDone: !includesDone, isOverdue: false })}
        />
        <FilterChip {...chipProps} filterName="firm" />
      </ChipScrollView>
    </View>
  );
}
