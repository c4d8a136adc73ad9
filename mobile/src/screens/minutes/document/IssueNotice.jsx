import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { SELECT_DATA } from '../../../store/recordHooks.js';
import { useFindLatestVersionQuery } from '../../../store/series.js';

/** Renders nothing until the minutes were sent, shared or signed. */
export function IssueNotice({ minutesId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatters();
  const { data: version } = useFindLatestVersionQuery(minutesId, SELECT_DATA);
  if (!version) return null;
  return (
    <Banner
      icon={Send}
      title={t('minutes.sent.title', {
        revision: version.revision,
        date: formatDate(version.sentAt),
      })}
      message={t('minutes.sent.message')}
      action={{
        label: t('minutes.objections'),
        onPress: () => navigation.navigate('Objections', { minutesId }),
      }}
    />
  );
}
