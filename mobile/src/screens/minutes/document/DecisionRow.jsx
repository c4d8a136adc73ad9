import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.jsx';
import { useMinutesRecord } from '../../../store/recordHooks.js';
import { SourceButton } from '../SourceButton.jsx';
import { useDocument } from './documentContext.js';
import { DocumentField } from './DocumentField.jsx';
import { LineLabel } from './LineLabel.jsx';
import { LineMenuButton } from './LineMenuButton.jsx';

export function DecisionRow({ id, isNew }) {
  const { t } = useTranslation();
  const decision = useMinutesRecord('decision', useDocument().minutesId, id);
  if (!decision) return null;

  return (
    <Card contentClassName="px-4 pb-2">
      <LineLabel icon={Gavel} color="success" label={t('minutes.lines.decision')}>
        <SourceButton segmentIds={decision.segmentIds} />
        <LineMenuButton entityName="decision" id={id} />
      </LineLabel>
      <DocumentField
        entityName="decision"
        record={decision}
        fieldName="text"
        label={t('minutes.fields.decision')}
        isNew={isNew}
        className="-mt-2"
      />
    </Card>
  );
}
