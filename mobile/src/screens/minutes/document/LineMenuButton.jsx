import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.jsx';
import { useDocument } from './documentContext.js';

export function LineMenuButton({ entityName, id }) {
  const { t } = useTranslation();
  const { openMenu } = useDocument();
  return (
    <IconButton
      icon={Ellipsis}
      color="muted"
      label={t(`minutes.lines.menu.${entityName}`)}
      onPress={() => openMenu(id)}
    />
  );
}
