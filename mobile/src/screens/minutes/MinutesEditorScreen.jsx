import { useTranslation } from 'react-i18next';
import { getMinutesName } from '../../components/minutesLabels.js';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { useGetMinutesOutlineQuery } from '../../store/minutes.js';
import { SELECT_DATA } from '../../store/recordHooks.js';
import { useGetRecordQuery } from '../../store/records.js';
import { MinutesDocument } from './document/MinutesDocument.jsx';
import { PlaybackProvider } from './playback/PlaybackProvider.jsx';

function MinutesEditor({ minutesId, lineId }) {
  const { t } = useTranslation();
  const outlineQuery = useGetMinutesOutlineQuery(minutesId, SELECT_DATA);
  const { name, projectId, isMissing, ...minutesQuery } = useGetRecordQuery(
    { entityName: 'minutes', id: minutesId },
    {
      selectFromResult: ({ data: minutes, error }) => ({
        error,
        name: minutes && getMinutesName(minutes, t),
        projectId: minutes?.projectId,
        isMissing: minutes === null || Boolean(minutes?.deletedAt),
      }),
    },
  );
  const { data: project, ...projectQuery } = useGetRecordQuery(
    { entityName: 'project', id: projectId },
    { ...SELECT_DATA, skip: !projectId },
  );

  const isDeleted = isMissing || Boolean(project?.deletedAt);
  if (isDeleted || !project || !outlineQuery.data) {
    const failedQueries = [outlineQuery, minutesQuery, projectQuery].filter(({ error }) => error);
    const query = {
      data: isDeleted ? null : undefined,
      error: failedQueries[0]?.error,
      refetch: () => failedQueries.forEach(({ refetch }) => refetch()),
    };
    return <QueryScreen title={name ?? t('projects.entities.minutes')} query={query} />;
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
