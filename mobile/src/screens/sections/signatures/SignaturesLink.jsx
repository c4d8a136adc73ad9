import { skipToken } from '@reduxjs/toolkit/query';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components/Rows.jsx';
import { useRequireMember } from '../../../components/useRequireMember.js';
import { useListRecordsQuery } from '../../../store/records.js';
import { useGetSigningStateQuery } from '../../../store/signatures.js';

function describeState(state, t) {
  if (!state) return { tone: 'accent', description: t('sections.signatures.none') };
  const names = state.snapshot.signatures.map(({ name, pathData }) =>
    pathData ? name : `${name} (${t('sections.signatures.declined')})`,
  );
  return names.length > 0
    ? { tone: 'success', description: names.join(', ') }
    : { tone: 'warning', description: t('sections.signatures.outdated.title') };
}

export function SignaturesLink({ minutesId }) {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { data: signatures = [] } = useListRecordsQuery({
    entityName: 'signature',
    where: { minutesId },
  });
  // The query hashes the whole wording after each edit, so it is skipped for unsigned minutes.
  const { data: state } = useGetSigningStateQuery(signatures.length > 0 ? minutesId : skipToken);
  return (
    <RowGroup>
      <Row
        icon={Signature}
        label={t('sections.signatures.title')}
        onPress={() => requireMember({ name: 'Signatures', params: { minutesId } })}
        {...describeState(state, t)}
      />
    </RowGroup>
  );
}
