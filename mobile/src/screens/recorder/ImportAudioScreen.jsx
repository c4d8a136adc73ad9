import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button.jsx';
import { CreditBanner } from '../../components/CreditBanner.jsx';
import { DateTimeField } from '../../components/DateFields.jsx';
import { FormField } from '../../components/FormField.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { PickerField } from '../../components/PickerField.jsx';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useZodForm } from '../../components/useZodForm.js';
import { useDevice } from '../../store/deviceContext.js';
import { useImportRecordingMutation } from '../../store/recorder.js';
import { SpokenLanguageField } from './SpokenLanguageField.jsx';
import { useSpokenLanguage } from './useSpokenLanguage.js';

// The systems assign no audio type to some .opus, .ogg and .webm files. The server reads the content.
const ANY_MIME_TYPE = ['*/*'];

const importSchema = z.object({
  file: z.looseObject({ uri: z.string() }, 'recorder.import.fileRequired'),
  heldAt: z.iso
    .datetime()
    .refine((heldAt) => new Date(heldAt) <= new Date(), 'recorder.import.heldAtInFuture'),
});

function AudioFileField({ value: file, onValueChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const { showError } = useMessages();

  async function pickFile() {
    const pickedFile = await documents.pickFile(ANY_MIME_TYPE);
    if (pickedFile) onValueChange(pickedFile);
  }

  return (
    <PickerField
      icon={AudioLines}
      text={file?.name ?? t('recorder.import.chooseFile')}
      onPress={() => pickFile().catch(() => showError(t('recorder.import.pickFailed')))}
      {...fieldProps}
    />
  );
}

export function ImportAudioScreen({ navigation, route }) {
  const { projectId, type } = route.params;
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const { projectQuery, language, setLanguage } = useSpokenLanguage(projectId);
  const [importRecording, { isLoading }] = useImportRecordingMutation();
  const { control, handleSubmit } = useZodForm(importSchema, {
    defaultValues: { file: null, heldAt: new Date().toISOString() },
  });

  const submitForm = handleSubmit(async (values) => {
    const request = { projectId, type, language, ...values };
    const { data: minutesId } = await reportFailure(importRecording(request));
    if (minutesId) navigation.replace('MinutesEditor', { minutesId });
  });

  const title = t('recorder.import.title');
  if (!projectQuery.data) return <QueryScreen title={title} query={projectQuery} shape="form" />;

  return (
    <Screen
      title={title}
      subtitle={projectQuery.data.name}
      footer={
        <Button label={t('recorder.import.submit')} isLoading={isLoading} onPress={submitForm} />
      }
    >
      <CreditBanner />
      <OfflineNotice message={t('recorder.offline')} />
      <FormField
        as={AudioFileField}
        control={control}
        name="file"
        label={t('recorder.import.file')}
        hint={t('recorder.import.fileHint')}
      />
      <FormField
        as={DateTimeField}
        control={control}
        name="heldAt"
        label={t('recorder.import.heldAt')}
        hint={t('recorder.import.heldAtHint')}
      />
      <SpokenLanguageField value={language} onValueChange={setLanguage} />
    </Screen>
  );
}
