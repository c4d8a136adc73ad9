import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useMessages } from '../../components/useMessages.js';
import { selectSession } from '../../store/session.js';
import { CodeStep } from './CodeStep.jsx';
import { EmailStep } from './EmailStep.jsx';

/** Leads on to the route in the `returnTo` param, or else back to where the guest was. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showSuccess } = useMessages();
  const session = useSelector(selectSession);
  const returnTo = route.params?.returnTo;
  const [{ email, resendAtMs }, setCodeRequest] = useState({ email: session.email });

  function leaveScreen() {
    showSuccess(t('account.signedIn', { email }));
    // Coming from Welcome, the navigator replaces the whole stack automatically.
    if (session.status !== 'active' || !navigation.isFocused()) return;
    if (returnTo) navigation.replace(returnTo.name, returnTo.params);
    else navigation.goBack();
  }

  if (!resendAtMs)
    return (
      <EmailStep
        defaultEmail={email}
        isForExport={returnTo?.name === 'Export'}
        onSent={setCodeRequest}
      />
    );
  return (
    <CodeStep
      email={email}
      resendAtMs={resendAtMs}
      onResent={setCodeRequest}
      onChangeEmail={() => setCodeRequest({ email })}
      onVerified={leaveScreen}
    />
  );
}
