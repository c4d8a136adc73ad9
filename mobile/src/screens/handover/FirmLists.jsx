import { joinParts } from '@chalkline/domain/text';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Spinner } from '../../components/Spinner.jsx';

/** One row for each of `firms`, which shares that firm's list and then shows a check mark. */
export function FirmLists({ firms, itemCount, activeFirm, exportedFirms, onShare }) {
  const { t } = useTranslation();
  if (firms.length === 0) return <Banner message={t('handover.items.noFirms')} />;
  const unassignedCount = firms.reduce((count, firm) => count - firm.itemCount, itemCount);

  function renderState(name) {
    if (name === activeFirm) return <Spinner />;
    if (exportedFirms.includes(name)) return <Icon icon={Check} color="success" />;
    return <Icon icon={Share} color="accentText" />;
  }

  return (
    <RowGroup
      title={t('handover.items.byFirm')}
      note={unassignedCount > 0 && t('handover.items.withoutFirm', { count: unassignedCount })}
    >
      {firms.map(({ name, itemCount: count }) => (
        <Row
          key={name}
          label={name}
          description={joinParts(
            t('openItems.itemCount', { count }),
            exportedFirms.includes(name) && t('handover.items.exported'),
          )}
          trailing={renderState(name)}
          onPress={() => onShare(name)}
        />
      ))}
    </RowGroup>
  );
}
