import { ENTITIES } from '@chalkline/domain/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Button } from '../../components/Button.jsx';
import { FormField } from '../../components/FormField.jsx';
import { getMinutesTypeIcon, getMinutesTypeName } from '../../components/minutesLabels.js';
import { Pill } from '../../components/Pill.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useZodForm } from '../../components/useZodForm.js';
import { useUpdateRecordMutation } from '../../store/records.js';
import { useListSeriesNumbersQuery } from '../../store/series.js';

function buildFormSchema(minNumber) {
  const numberSchema = ENTITIES.minutes.fields.sequenceNumber.schema.min(minNumber);
  const parseNumber = (text) => (text.trim() ? Number(text) : null);
  return z.object({ nextNumber: z.preprocess(parseNumber, numberSchema) });
}

function NextNumberForm({ project, series, onSaved }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const [updateRecord] = useUpdateRecordMutation();
  const { control, handleSubmit } = useZodForm(buildFormSchema(series.minNumber), {
    defaultValues: { nextNumber: String(series.nextNumber) },
  });

  const submitForm = handleSubmit(async ({ nextNumber }) => {
    const firstSequenceNumbers = { ...project.firstSequenceNumbers, [series.type]: nextNumber };
    const { error } = await reportFailure(
      updateRecord({ entityName: 'project', id: project.id, fields: { firstSequenceNumbers } }),
    );
    if (!error) onSaved();
  });

  return (
    <>
      <FormField
        control={control}
        name="nextNumber"
        label={t('series.setup.nextNumber')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}

/** Shows and sets the number that the next minutes of each type get. */
export function SeriesNumbers({ project }) {
  const { t } = useTranslation();
  const { data: allSeries } = useListSeriesNumbersQuery(project.id);
  const [editedSeries, setEditedSeries] = useState(null);
  const closeSheet = () => setEditedSeries(null);
  if (!allSeries) return null;

  return (
    <>
      <RowGroup title={t('series.setup.numbering')} note={t('series.setup.numberingHint')}>
        {allSeries.map((series) => (
          <Row
            key={series.type}
            icon={getMinutesTypeIcon(series.type)}
            label={getMinutesTypeName(series, t)}
            trailing={<Pill tone="accent" label={String(series.nextNumber)} />}
            onPress={() => setEditedSeries(series)}
          />
        ))}
      </RowGroup>
      <BottomSheet
        isOpen={editedSeries !== null}
        title={editedSeries && getMinutesTypeName(editedSeries, t)}
        onClose={closeSheet}
      >
        {editedSeries && (
          <NextNumberForm project={project} series={editedSeries} onSaved={closeSheet} />
        )}
      </BottomSheet>
    </>
  );
}
