import { ScrollView } from 'react-native';

/** One row of chips, which scrolls horizontally across the screen's padding. */
export function ChipScrollView(scrollProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
      {...scrollProps}
    />
  );
}
