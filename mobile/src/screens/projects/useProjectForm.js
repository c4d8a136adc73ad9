import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { pickChangedFields, trimText } from '../../components/formValues.js';
import { useMessages } from '../../components/useMessages.js';
import { useZodForm } from '../../components/useZodForm.js';
import { useCreateRecordMutation, useUpdateRecordMutation } from '../../store/records.js';

const { shape } = RECORD_SCHEMAS.project.create;

const formSchema = z.object({
  name: trimText(shape.name),
  clientName: trimText(shape.clientName),
  siteAddress: trimText(shape.siteAddress),
  position: z.object({ lat: shape.lat, lng: shape.lng }),
  language: shape.language,
});

function getDefaultValues({ name, clientName, siteAddress, lat = null, lng = null, language }) {
  return {
    name: name ?? '',
    clientName: clientName ?? '',
    siteAddress: siteAddress ?? '',
    position: { lat, lng },
    language,
  };
}

/** Edits `project`, or creates one where it is undefined. */
export function useProjectForm(project) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure } = useMessages();
  const [createRecord] = useCreateRecordMutation();
  const [updateRecord] = useUpdateRecordMutation();
  const [seenValues] = useState(project ?? { language: i18n.language });
  const form = useZodForm(formSchema, { defaultValues: getDefaultValues(seenValues) });

  async function createProject(values) {
    const fields = { ...values, createdAt: new Date().toISOString() };
    const { data: projectId, error } = await reportFailure(
      createRecord({ entityName: 'project', fields }),
    );
    if (!error) navigation.replace('ProjectDetail', { projectId });
  }

  async function updateProject(values) {
    const fields = pickChangedFields(values, seenValues);
    const { error } = await reportFailure(
      updateRecord({ entityName: 'project', id: project.id, fields, seenValues }),
    );
    if (!error) navigation.goBack();
  }

  const saveProject = project ? updateProject : createProject;
  const submitForm = form.handleSubmit(({ position, ...values }) =>
    saveProject({ ...values, ...position }),
  );
  return { form, submitForm };
}
