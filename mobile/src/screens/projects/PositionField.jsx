import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { useDevice } from '../../store/deviceContext.js';
import { formatPosition } from './formatPosition.js';

export function PositionField({ value, onValueChange }) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [isLocating, setIsLocating] = useState(false);
  const [warning, setWarning] = useState(null);
  const positionText = formatPosition(value);

  async function readPosition() {
    setIsLocating(true);
    try {
      const position = await location.getCurrentPosition();
      setWarning(position ? null : t('projects.form.positionDenied'));
      if (position) onValueChange(position);
    } catch {
      setWarning(t('projects.form.positionUnavailable'));
    }
    setIsLocating(false);
  }

  if (positionText) {
    const clearButton = (
      <IconButton
        icon={X}
        color="muted"
        className="-mr-3"
        label={t('projects.form.removePosition')}
        onPress={() => onValueChange({ lat: null, lng: null })}
      />
    );
    return (
      <RowGroup>
        <Row
          icon={LocateFixed}
          label={t('projects.form.position')}
          description={positionText}
          trailing={clearButton}
        />
      </RowGroup>
    );
  }
  return (
    <FieldFrame isLabelHidden warning={warning} className="-mt-2">
      <Button
        variant="secondary"
        size="small"
        icon={LocateFixed}
        label={t('projects.form.usePosition')}
        isLoading={isLocating}
        onPress={readPosition}
      />
    </FieldFrame>
  );
}
