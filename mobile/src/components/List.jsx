import { FlatList, RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EmptyState } from './EmptyState.jsx';
import { QueryView } from './QueryView.jsx';
import { useScrollProps } from './screenInsets.js';

const ITEM_GAP = 12;

const renderScrollView = (scrollProps) => <KeyboardAwareScrollView {...scrollProps} />;

/**
 * The virtualized list of a `<Screen layout="list">`. `query`, the result of a query hook, gives the
 * loading and error states. `empty` holds the props of an EmptyState.
 */
export function List({
  query,
  data = query.data,
  header,
  empty,
  refreshing,
  onRefresh,
  ...listProps
}) {
  const scrollProps = useScrollProps(ITEM_GAP);
  const emptyState = empty ? <EmptyState {...empty} /> : null;
  return (
    <FlatList
      {...scrollProps}
      renderScrollComponent={renderScrollView}
      // FlatList makes a control from `onRefresh` only for its default scroll component.
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
      // Clipping, which is Android's default, takes the focus from a text field in a row.
      removeClippedSubviews={false}
      data={query?.error ? [] : data}
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={
        query ? <QueryView query={query}>{() => emptyState}</QueryView> : emptyState
      }
      {...listProps}
    />
  );
}
