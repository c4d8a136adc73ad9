import Archive from 'lucide-react-native/icons/archive';
import FileCheck from 'lucide-react-native/icons/file-check';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MailCheck from 'lucide-react-native/icons/mail-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { MemberGate } from '../../components/MemberGate.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useCountArchiveContentsQuery } from '../../store/projectArchive.js';
import { useGetRecordQuery } from '../../store/records.js';
import { selectIsMember } from '../../store/session.js';
import { useArchiveExport } from './useArchiveExport.js';

const CONTENT_ICONS = {
  versionCount: FileCheck,
  deliveryCount: MailCheck,
  itemCount: ListChecks,
  transcriptCount: ScrollText,
  photoCount: Images,
};
const MAX_LISTED_FILE_COUNT = 20;

function ArchiveContents({ counts }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="muted">{t('handover.archive.introduction')}</Text>
      <OfflineNotice message={t('handover.archive.offline')} />
      {counts.unsentCount > 0 && (
        <Banner
          tone="warning"
          message={t('handover.archive.unsent', { count: counts.unsentCount })}
        />
      )}
      <RowGroup note={t('handover.archive.note')}>
        {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            label={t(`handover.archive.${name}.label`)}
            description={t(`handover.archive.${name}.description`)}
            trailing={
              <Text variant="label" isTabular>
                {counts[name]}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function MissingFiles({ files }) {
  const { t } = useTranslation();
  const unlistedCount = files.length - MAX_LISTED_FILE_COUNT;
  return (
    <>
      <Banner
        tone="warning"
        title={t('handover.archive.missing.title', { count: files.length })}
        message={t('handover.archive.missing.message')}
      />
      <RowGroup note={unlistedCount > 0 && t('handover.archive.missing.more', { unlistedCount })}>
        {files.slice(0, MAX_LISTED_FILE_COUNT).map(({ key, path, errorCode }) => (
          <Row
            key={key}
            label={path}
            description={t([
              `handover.archive.causes.${errorCode}`,
              'handover.archive.causes.UNKNOWN',
            ])}
          />
        ))}
      </RowGroup>
    </>
  );
}

function ArchiveActions({
  progress,
  missingFiles,
  exportFullArchive,
  exportPartialArchive,
  cancelExport,
}) {
  const { t } = useTranslation();
  if (progress) {
    const { step, fileIndex, fileCount } = progress;
    const label = t(`handover.archive.steps.${step}`, { fileNumber: fileIndex + 1, fileCount });
    return (
      <>
        <Text variant="caption" color="muted" isTabular>
          {label}
        </Text>
        <ProgressBar label={label} progress={fileIndex / fileCount} />
        <Button
          variant="secondary"
          className="mt-1"
          label={t('common.cancel')}
          onPress={cancelExport}
        />
      </>
    );
  }
  if (missingFiles.length === 0) {
    return (
      <Button icon={Archive} label={t('handover.archive.submit')} onPress={exportFullArchive} />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('handover.archive.missing.omit')}
        onPress={exportPartialArchive}
      />
      <Button label={t('common.retry')} onPress={exportFullArchive} />
    </>
  );
}

export function ExportProjectScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const isMember = useSelector(selectIsMember);
  const { data: project } = useGetRecordQuery({ entityName: 'project', id: projectId });
  const countsQuery = useCountArchiveContentsQuery(projectId);
  const archiveExport = useArchiveExport(projectId);

  return (
    <Screen
      title={t('projects.links.export')}
      subtitle={project?.name}
      footer={isMember && countsQuery.data && <ArchiveActions {...archiveExport} />}
    >
      <MemberGate message={t('handover.signInFirst')}>
        {archiveExport.missingFiles.length > 0 ? (
          <MissingFiles files={archiveExport.missingFiles} />
        ) : (
          <QueryView query={countsQuery}>
            {(counts) => <ArchiveContents counts={counts} />}
          </QueryView>
        )}
      </MemberGate>
    </Screen>
  );
}
