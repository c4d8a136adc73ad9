import { useTranslation } from 'react-i18next';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useGetRecordQuery } from '../../store/records.js';
import { SeriesNumbers } from './SeriesNumbers.jsx';

// Room for several lines shows that the field takes a list.
const LIST_FIELD_STYLE = { minHeight: 120 };

function ProjectField({ project, fieldName, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <AutosaveField
      entityName="project"
      record={project}
      fieldName={fieldName}
      label={t(`series.setup.${fieldName}.label`)}
      hint={t(`series.setup.${fieldName}.hint`)}
      placeholder={t(`series.setup.${fieldName}.placeholder`)}
      {...fieldProps}
    />
  );
}

export function MeetingSetupScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetRecordQuery({ entityName: 'project', id: route.params.projectId });
  return (
    <Screen title={t('projects.links.meetingSetup')} subtitle={query.data?.name}>
      <QueryView query={query} shape="form">
        {(project) => (
          <>
            <ProjectField
              project={project}
              fieldName="standingAgenda"
              style={LIST_FIELD_STYLE}
              multiline
            />
            <ProjectField
              project={project}
              fieldName="glossary"
              style={LIST_FIELD_STYLE}
              autoCorrect={false}
              multiline
            />
            <ProjectField project={project} fieldName="objectionPeriodDays" />
            <SeriesNumbers project={project} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
