import { useTranslation } from 'react-i18next';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { Card } from '../../components/Card.jsx';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { Section } from '../../components/Section.jsx';
import { useGetRecordQuery, useListRecordsQuery } from '../../store/records.js';
import { ObjectionSummary } from './ObjectionSummary.jsx';

function ReportedObjection({ objection }) {
  const { t } = useTranslation();
  const { data: minutes } = useGetRecordQuery({ entityName: 'minutes', id: objection.minutesId });
  return (
    <Card contentClassName="gap-3 p-4">
      <ObjectionSummary
        objection={objection}
        minutesTitle={minutes && getMinutesTitle(minutes, t)}
      />
      <AutosaveField
        entityName="objection"
        record={objection}
        fieldName="outcome"
        label={t('series.objections.fields.outcome')}
        placeholder={t('series.objections.outcomePlaceholder')}
        multiline
      />
    </Card>
  );
}

/** The objections to earlier minutes with which `minutesId` open. */
export function ReportedObjections({ minutesId }) {
  const { t } = useTranslation();
  const { data: objections } = useListRecordsQuery({
    entityName: 'objection',
    where: { reportedInMinutesId: minutesId },
  });
  if (!objections?.length) return null;
  return (
    <Section title={t('series.objections.reported')}>
      {objections.map((objection) => (
        <ReportedObjection key={objection.id} objection={objection} />
      ))}
    </Section>
  );
}
