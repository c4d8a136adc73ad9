import { getComparisonKey } from '@chalkline/domain/openItems';
import { filterBySearchText } from '@chalkline/domain/searchText';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Chip } from '../../components/Chip.jsx';
import { Icon } from '../../components/Icon.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Row } from '../../components/Rows.jsx';
import { SearchBox } from '../../components/SearchBox.jsx';
import { Text } from '../../components/Text.jsx';
import { useSheet } from '../../components/useSheet.js';
import { useListFilterOptionsQuery } from '../../store/openItems.js';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function OptionRow({ option: { value, name, itemCount }, selectedValue, onSelect }) {
  const { t } = useTranslation();
  const isSelected = getComparisonKey(value ?? '') === getComparisonKey(selectedValue ?? '');
  const count = <Text color="muted">{itemCount}</Text>;
  return (
    <Row
      label={name}
      aria-label={itemCount ? `${name}, ${t('openItems.itemCount', { count: itemCount })}` : name}
      aria-selected={isSelected}
      trailing={isSelected ? <Icon icon={Check} color="accentText" /> : count}
      onPress={() => onSelect(value)}
    />
  );
}

function FilterOptions({ filterName, filters, onSelect }) {
  const { t } = useTranslation();
  const query = useListFilterOptionsQuery({ filterName, filters });
  const [searchText, setSearchText] = useState('');
  const options = filterBySearchText(query.data ?? [], ['name'], searchText);
  const allOption = { value: null, name: t(`openItems.filters.${filterName}.all`) };
  const emptyHint = (
    <Text variant="caption" color="muted">
      {t(`openItems.filters.${filterName}.empty`)}
    </Text>
  );
  return (
    <>
      {query.data?.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <View className="px-4 pb-2">
          <SearchBox
            label={t('openItems.filters.search')}
            value={searchText}
            onValueChange={setSearchText}
          />
        </View>
      )}
      <FlatList
        data={[allOption, ...options]}
        renderItem={({ item }) => (
          <OptionRow option={item} selectedValue={filters[filterName]} onSelect={onSelect} />
        )}
        ListFooterComponent={
          <View className="px-4 pb-3">
            <QueryView query={query}>{(data) => data.length === 0 && emptyHint}</QueryView>
          </View>
        }
        initialNumToRender={20}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** Picks the value of `filters[filterName]`, which is shown as `selectedName`. */
export function FilterChip({ filterName, filters, selectedName = filters[filterName], onChange }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const title = t(`openItems.filters.${filterName}.label`);

  function selectValue(value) {
    sheet.closeSheet();
    onChange({ [filterName]: value });
  }

  return (
    <View className="max-w-52">
      <Chip
        hasMenu
        label={selectedName ?? title}
        aria-label={selectedName ? `${title}: ${selectedName}` : title}
        isSelected={Boolean(filters[filterName])}
        onPress={sheet.openSheet}
      />
      <BottomSheet {...sheet.props} title={title} isScrollable={false}>
        <FilterOptions filterName={filterName} filters={filters} onSelect={selectValue} />
      </BottomSheet>
    </View>
  );
}
