import { useNavigation } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Detail } from '../../../components/Detail.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { useListAttendeesQuery } from '../../../store/attendees.js';
import { SELECT_DATA, useRecord } from '../../../store/recordHooks.js';
import { useCompanyDefaults } from '../useCompanyDefaults.js';
import { useDocument } from './documentContext.js';
import { DocumentField } from './DocumentField.jsx';
import { IssueNotice } from './IssueNotice.jsx';
import { ProcessingStatus } from './ProcessingStatus.jsx';
import { RecordingCard } from './RecordingCard.jsx';

function FactsButton({ hint, routeName, children }) {
  const navigation = useNavigation();
  const { minutesId } = useDocument();
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      onPress={() => navigation.navigate(routeName, { minutesId })}
      className="min-h-12 flex-row items-center gap-2 border-t border-border py-2.5 active:opacity-60"
    >
      <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-1.5">{children}</View>
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Pressable>
  );
}

function TitleAndFacts({ minutesId }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const minutes = useRecord('minutes', minutesId);
  const defaults = useCompanyDefaults(minutes);
  const coverTitle = minutes.coverTitle || defaults.coverTitle;
  return (
    <>
      <DocumentField
        entityName="minutes"
        record={minutes}
        fieldName="title"
        label={t('minutes.fields.title')}
        placeholder={t('minutes.fields.addTitle')}
        textVariant="heading"
      />
      <FactsButton hint={t('minutes.details.edit')} routeName="MinutesDetails">
        <Detail icon={CalendarDays} text={formatDateTime(minutes.heldAt, minutes.timeZone)} />
        {Boolean(minutes.place) && <Detail icon={MapPin} text={minutes.place} />}
        <Detail icon={BookOpenText} text={t('minutes.details.cover', { coverTitle })} />
      </FactsButton>
    </>
  );
}

function AttendeeNames({ minutesId }) {
  const { t } = useTranslation();
  const { data: attendees = [] } = useListAttendeesQuery(minutesId, SELECT_DATA);
  const names = attendees.map(({ name, presence }) =>
    presence === 'present' ? name : `${name} (${t(`minutes.attendees.presences.${presence}`)})`,
  );
  return (
    <FactsButton hint={t('minutes.attendees.edit')} routeName="MinutesAttendees">
      <Detail
        icon={Users}
        color={names.length > 0 ? 'muted' : 'accentText'}
        text={names.join(', ') || t('minutes.attendees.empty')}
        numberOfLines={3}
      />
    </FactsButton>
  );
}

export function HeaderRow() {
  const { minutesId } = useDocument();
  return (
    <View className="gap-3">
      <View className="-mb-1">
        <TitleAndFacts minutesId={minutesId} />
        <AttendeeNames minutesId={minutesId} />
      </View>
      <ProcessingStatus minutesId={minutesId} />
      <IssueNotice minutesId={minutesId} />
      <RecordingCard minutesId={minutesId} />
    </View>
  );
}
