import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { arrangeSections } from '@chalkline/domain/sections';
import { View } from 'react-native';
import { SELECT_DATA, useMinutesFields } from '../../store/recordHooks.js';
import { useListRecordsQuery } from '../../store/records.js';
import { FieldsSection } from './FieldsSection.jsx';
import { ListSection } from './ListSection.jsx';
import { SignaturesLink } from './signatures/SignaturesLink.jsx';

/** The sections of the minutes' type. They are worded in the minutes' language, as they print. */
export function MinutesSections({ minutesId }) {
  const minutes = useMinutesFields(minutesId, ({ id, type, language }) => ({ id, type, language }));
  const { sections, capacities } = getMinutesType(minutes.type);
  const { data: sectionValues } = useListRecordsQuery(
    { entityName: 'sectionValue', where: { minutesId } },
    SELECT_DATA,
  );
  if (!sectionValues || sections.length + capacities.length === 0) return null;

  return (
    <View className="gap-3">
      {arrangeSections(minutes, sectionValues).map(({ section, rows }) => {
        const SectionComponent = section.isList ? ListSection : FieldsSection;
        return (
          <SectionComponent
            key={section.key}
            minutesId={minutesId}
            language={minutes.language}
            section={section}
            rows={rows}
          />
        );
      })}
      {capacities.length > 0 && <SignaturesLink minutesId={minutesId} />}
    </View>
  );
}
