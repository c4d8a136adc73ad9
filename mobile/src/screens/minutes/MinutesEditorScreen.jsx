import { useTranslation } from 'react-i18next';
import { getMinutesName } from '../../components/minutesLabels.js';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useGetMinutesOutlineQuery } from '../../store/minutes.js';
import { SELECT_DATA } from '../../store/recordHooks.js';
import { useGetRecordQuery } from '../../store/records.js';
import { MinutesDocument } from './document/MinutesDocument.jsx';
import { PlaybackProvider } from './playback/PlaybackProvider.jsx';

function MinutesEditor({ minutesId, lineId }) {
  const { t } = useTranslation();
  const outlineQuery = useGetMinutesOutlineQuery(minutesId, SELECT_DATA);
  const { name, projectId, isMissing } = useGetRecordQuery(
    { entityName: 'minutes', id: minutesId },
    {
      selectFromResult: ({ data: minutes }) => ({
        name: minutes && getMinutesName(minutes, t),
        projectId: minutes?.projectId,
        isMissing: minutes === null || Boolean(minutes?.deletedAt),
      }),
    },
  );
  const { data: project } = useGetRecordQuery(
    { entityName: 'project', id: projectId },
    { ...SELECT_DATA, skip: !projectId },
  );

  const isDeleted = isMissing || Boolean(project?.deletedAt);
  if (isDeleted || !project || !outlineQuery.data) {
    return (
      <Screen>
        <QueryView query={{ ...outlineQuery, data: isDeleted ? null : undefined }} />
      </Screen>
    );
  }
  return (
    <PlaybackProvider minutesId={minutesId}>
      <MinutesDocument
        minutesId={minutesId}
        lineId={lineId}
        name={name}
        project={project}
        outline={outlineQuery.data}
      />
    </PlaybackProvider>
  );
}

export function MinutesEditorScreen({ route }) {
  const { minutesId, lineId } = route.params;
  return <MinutesEditor key={minutesId} minutesId={minutesId} lineId={lineId} />;
}
