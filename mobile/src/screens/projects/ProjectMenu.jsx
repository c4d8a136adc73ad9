import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { useSheet } from '../../components/useSheet.js';
import { DeleteProjectSheet } from './DeleteProjectSheet.jsx';

const LINKS = [
  { routeName: 'ProjectForm', labelKey: 'projects.edit', icon: Pencil },
  { routeName: 'MeetingSetup', labelKey: 'projects.links.meetingSetup', icon: ListOrdered },
  { routeName: 'ImportOpenItems', labelKey: 'projects.links.import', icon: FileSpreadsheet },
  { routeName: 'ExportProject', labelKey: 'projects.links.export', icon: Archive },
];

export function ProjectMenu({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const deleteSheet = useSheet();

  const options = [
    ...LINKS.map(({ routeName, labelKey, icon }) => ({
      icon,
      label: t(labelKey),
      onPress: () => navigation.navigate(routeName, { projectId: project.id }),
    })),
    {
      icon: Trash,
      tone: 'danger',
      label: t('projects.delete.action'),
      onPress: deleteSheet.openSheet,
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('projects.detail.menu')} onPress={menuSheet.openSheet} />
      <OptionSheet {...menuSheet.props} title={project.name} options={options} />
      <DeleteProjectSheet
        {...deleteSheet.props}
        project={project}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
