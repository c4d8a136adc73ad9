import { isRunningInExpoGo } from 'expo';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.jsx';
import { useDevice } from '../../store/deviceContext.js';
import { selectRecorderAlerts } from '../../store/recorderSlice.js';

const FAILURE_ALERT_NAMES = ['writeError', 'stalled'];

// Expo Go never records in the background, whatever the user allows.
const resolveAlertName = (name) =>
  name === 'foregroundOnly' && isRunningInExpoGo() ? 'expoGo' : name;

/** Returns the names of the alerts that apply, the most urgent first. */
export function useAlertNames() {
  const alerts = useSelector(selectRecorderAlerts, shallowEqual);
  return Object.keys(alerts)
    .filter((name) => alerts[name])
    .map(resolveAlertName);
}

function RecorderAlert({ name }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  useEffect(() => {
    haptics.playWarning();
  }, [haptics]);

  const settingsAction = {
    label: t('recorder.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  return (
    <Banner
      tone={FAILURE_ALERT_NAMES.includes(name) ? 'danger' : 'warning'}
      title={t(`recorder.alerts.${name}.title`)}
      message={t(`recorder.alerts.${name}.message`)}
      action={name === 'foregroundOnly' ? settingsAction : undefined}
    />
  );
}

export function RecorderAlerts() {
  return useAlertNames().map((name) => <RecorderAlert key={name} name={name} />);
}
