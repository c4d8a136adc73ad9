import { sentVersion } from '@chalkline/domain/entities/sentVersion';
import { MAX_RECIPIENT_COUNT } from '@chalkline/domain/limits';
import { parseRecipients } from '@chalkline/domain/recipients';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { trimText } from '../../components/formValues.js';
import { useZodForm } from '../../components/useZodForm.js';
import { useRecord } from '../../store/recordHooks.js';
import { useListRecordsQuery } from '../../store/records.js';
import {
  useListDistributionAddressesQuery,
  useListOtherProjectAddressesQuery,
} from '../../store/series.js';

const DEFAULT_VALUES = {
  excludedAddresses: [],
  addedAddresses: [],
  typedRecipients: '',
  message: '',
};

/**
 * The mail's form. Its `recipients` are the checked and the typed addresses. `knownAddresses` start
 * checked, and the project's `otherAddresses` unchecked.
 */
export function useSendForm(minutesId) {
  const { t } = useTranslation();
  const { data: knownAddresses = [] } = useListDistributionAddressesQuery(minutesId);
  const { data: otherAddresses = [] } = useListOtherProjectAddressesQuery(minutesId);
  const projectId = useRecord('minutes', minutesId)?.projectId;
  const { data: people = [] } = useListRecordsQuery(
    { entityName: 'person', where: { projectId } },
    { skip: !projectId },
  );

  function listRecipients({ excludedAddresses, addedAddresses, typedRecipients }) {
    const addresses = knownAddresses.filter((address) => !excludedAddresses.includes(address));
    return [
      ...new Set([...addresses, ...addedAddresses, ...parseRecipients(typedRecipients).addresses]),
    ];
  }

  function getRecipientError(values) {
    const [entry] = parseRecipients(values.typedRecipients).invalidEntries;
    if (entry) return t('export.form.invalidRecipient', { entry });
    const recipientCount = listRecipients(values).length;
    if (recipientCount === 0) return t('export.form.noRecipient');
    if (recipientCount <= MAX_RECIPIENT_COUNT) return null;
    return t('export.form.tooManyRecipients', { maximum: MAX_RECIPIENT_COUNT });
  }

  const schema = z
    .object({
      excludedAddresses: z.array(z.string()),
      addedAddresses: z.array(z.string()),
      typedRecipients: z.string(),
      message: trimText(sentVersion.fields.message.schema),
    })
    .superRefine((values, context) => {
      const message = getRecipientError(values);
      if (message) context.addIssue({ code: 'custom', path: ['typedRecipients'], message });
    })
    .transform((values) => ({ sentTo: listRecipients(values), message: values.message }));

  const form = useZodForm(schema, { defaultValues: DEFAULT_VALUES });
  return {
    form,
    people,
    knownAddresses,
    otherAddresses,
    recipients: listRecipients(useWatch({ control: form.control })),
  };
}
