import { siteDiary } from '@chalkline/domain/minutesTypes/siteDiary';
import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet.jsx';
import { useMessages } from '../../../components/useMessages.js';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { useCreateMinutesMutation } from '../../../store/projects.js';

const END_OF_WORKING_DAY = '17:00';

/** Starts the diary of `date`, which may lie in the past. The sheet is open while there is one. */
export function DaySheet({ projectId, date, today, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useDateFormatters();
  const { reportFailure } = useMessages();
  const [createMinutes] = useCreateMinutesMutation();
  const heldAt =
    date && date !== today ? parseISO(`${date}T${END_OF_WORKING_DAY}`).toISOString() : undefined;
  const request = { projectId, type: siteDiary.key, heldAt };

  async function writeDiary() {
    const { data: minutesId, error } = await reportFailure(createMinutes(request));
    if (!error) navigation.navigate('MinutesEditor', { minutesId });
  }

  return (
    <OptionSheet
      isOpen={Boolean(date)}
      onClose={onClose}
      title={date && formatWeekdayDate(date)}
      options={[
        {
          icon: Mic,
          label: t('sections.diary.dictate'),
          onPress: () => navigation.navigate('Recorder', request),
        },
        { icon: PenLine, label: t('sections.diary.write'), onPress: writeDiary },
      ]}
    />
  );
}
