import { getComparisonKey } from '@chalkline/domain/openItems';
import { sortNaturally } from '@chalkline/domain/searchText';
import Building from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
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
