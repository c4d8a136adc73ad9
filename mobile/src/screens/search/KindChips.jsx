import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip.jsx';
import { ChipScrollView } from '../../components/ChipScrollView.jsx';

const KINDS = [null, 'decision', 'openItem', 'agendaItem', 'transcript', 'minutes', 'project'];
// The chip before the selected one stays partly in view.
const SCROLL_MARGIN = 72;

/** Narrows the search to one kind of result. The kind null stands for all. */
export function KindChips({ selectedKind, onSelect }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  useEffect(() => {
    const offset = offsetsRef.current.get(selectedKind) ?? 0;
    scrollRef.current.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [selectedKind]);

  return (
    <ChipScrollView ref={scrollRef}>
      {KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`search.kinds.${kind ?? 'all'}`)}
          isSelected={kind === selectedKind}
          onLayout={({ nativeEvent }) => offsetsRef.current.set(kind, nativeEvent.layout.x)}
          onPress={() => onSelect(kind)}
        />
      ))}
    </ChipScrollView>
  );
}
