import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { getMinutesTitle } from '../../../components/minutesLabels.js';
import { QueryView } from '../../../components/QueryView.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Section } from '../../../components/Section.jsx';
import { useRequireMember } from '../../../components/useRequireMember.js';
import { useGetSigningStateQuery } from '../../../store/signatures.js';
import { SignatureCard } from './SignatureCard.jsx';
import { SigningNotices } from './SigningNotices.jsx';
import { WordingSummary } from './WordingSummary.jsx';

export function SignaturesScreen({ route }) {
  const { t } = useTranslation();
  const { minutesId } = route.params;
  const requireMember = useRequireMember();
  const stateQuery = useGetSigningStateQuery(minutesId);
  const { snapshot, contentSha256, canSign } = stateQuery.data ?? {};

  return (
    <Screen
      title={t('sections.signatures.title')}
      subtitle={snapshot && getMinutesTitle(snapshot, t)}
      headerActions={
        snapshot?.signatures.length > 0 && (
          <IconButton
            icon={Send}
            label={t('minutes.send')}
            onPress={() => requireMember({ name: 'Export', params: { minutesId, intent: 'send' } })}
          />
        )
      }
      footer={
        <Button
          icon={Signature}
          label={t('sections.signatures.add')}
          disabled={!canSign}
          onPress={() =>
            requireMember({ name: 'SignaturePad', params: { minutesId, contentSha256 } })
          }
        />
      }
    >
      <QueryView query={stateQuery}>
        {(state) => (
          <>
            <SigningNotices state={state} />
            {snapshot.signatures.map((signature) => (
              <SignatureCard
                key={signature.id}
                signature={signature}
                timeZone={snapshot.timeZone}
              />
            ))}
            <Section title={t('sections.signatures.summary')}>
              <WordingSummary snapshot={snapshot} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
