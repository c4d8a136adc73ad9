import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.jsx';

export function SigningNotices({
  state: { snapshot, unconfirmedLabels, isProcessing, signedVersion },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSigned = snapshot.signatures.length > 0;
  const versionKey = `sections.signatures.${isSigned ? 'signed' : 'outdated'}`;
  return (
    <>
      {unconfirmedLabels.length > 0 && (
        <Banner
          tone="warning"
          title={t('sections.signatures.unconfirmed')}
          message={unconfirmedLabels.join(', ')}
          action={{
            label: t('minutes.backToMinutes'),
            onPress: () => navigation.popTo('MinutesEditor', { minutesId: snapshot.minutesId }),
          }}
        />
      )}
      {isProcessing && <Banner tone="warning" message={t('sections.signatures.processing')} />}
      {signedVersion && (
        <Banner
          tone={isSigned ? 'success' : 'warning'}
          title={t(`${versionKey}.title`, { revision: signedVersion.revision })}
          message={t(`${versionKey}.message`, { revision: signedVersion.revision })}
          action={{
            label: t('sections.signatures.openVersion'),
            onPress: () => navigation.navigate('VersionPdf', { versionId: signedVersion.id }),
          }}
        />
      )}
    </>
  );
}
