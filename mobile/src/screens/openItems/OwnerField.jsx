import { getComparisonKey } from '@chalkline/domain/openItems';
import { sortNaturally } from '@chalkline/domain/searchText';
import Building from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useSheet } from '../../components/useSheet.js';
import { useListRecordsQuery } from '../../store/records.js';

/** Returns OptionSheet options for the people and firms of a project, which call `onSelect(name)`. */
export function useOwnerOptions(projectId, selectedName, onSelect) {
  const { data: people = [] } = useListRecordsQuery({ entityName: 'person', where: { projectId } });
  const employees = people.filter(({ firm }) => firm);
  const employeesByFirm = new Map(
    employees.map((person) => [getComparisonKey(person.firm), person]),
  );
  const createOption = (name, icon, description) => ({
    label: name,
    icon,
    description,
    isSelected: getComparisonKey(name) === getComparisonKey(selectedName ?? ''),
    onPress: () => onSelect(name),
  });
  return [
    ...sortNaturally(people, 'name').map(({ name, firm }) => createOption(name, User, firm)),
    ...sortNaturally([...employeesByFirm.values()], 'firm').map(({ firm }) =>
      createOption(firm, Building),
    ),
  ];
}

/** A name that is typed, or picked from the people and firms of `projectId`. */
export function OwnerField({ projectId, ...fieldProps }) {
  const { t } = useTranslation();
  const { label, value, onValueChange, onBlur } = fieldProps;
  const sheet = useSheet();
  const options = useOwnerOptions(projectId, value, (name) => {
    onValueChange(name);
    onBlur?.();
  });
  const pickButton = (
    <IconButton
      icon={Users}
      color="accentText"
      label={t('openItems.choosePerson')}
      onPress={sheet.open}
    />
  );
  return (
    <>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        trailing={options.length > 0 && pickButton}
        {...fieldProps}
      />
      <OptionSheet {...sheet.props} title={label} options={options} />
    </>
  );
}
