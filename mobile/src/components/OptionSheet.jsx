import Check from 'lucide-react-native/icons/check';
import { FlatList } from 'react-native';
import { BottomSheet } from './BottomSheet.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Rows.jsx';
import { useActionAfterClose } from './useActionAfterClose.js';

/**
 * A menu of `options`, each `{ label, description, icon, tone, isSelected, disabled, onPress }`.
 * Falsy options are skipped. `onPress` runs once the sheet has closed, unless the option
 * `hasSubmenu`, which leaves it open.
 */
export function OptionSheet({ header, options, onClose, ...sheetProps }) {
  const { runActionAfterClose, runPendingAction } = useActionAfterClose(onClose);

  function renderOption({ item: { isSelected, hasSubmenu, onPress, ...rowProps } }) {
    if (hasSubmenu) return <Row {...rowProps} onPress={onPress} />;
    return (
      <Row
        {...rowProps}
        aria-selected={isSelected}
        trailing={isSelected ? <Icon icon={Check} color="accentText" /> : null}
        onPress={() => runActionAfterClose(onPress)}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={false} onClose={onClose} onClosed={runPendingAction}>
      <FlatList
        data={options.filter(Boolean)}
        renderItem={renderOption}
        ListHeaderComponent={header}
        initialNumToRender={20}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="pb-3"
      />
    </BottomSheet>
  );
}
