import { getComparisonKey } from '@chalkline/domain/openItems';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { useListNumberKeysQuery, useSetItemOwnerMutation } from '../../store/openItems.js';
import { OwnerField } from './OwnerField.jsx';

export function ItemField({ openItem, fieldName, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <AutosaveField
      entityName="openItem"
      record={openItem}
      fieldName={fieldName}
      label={t(`openItems.fields.${fieldName}`)}
      {...fieldProps}
    />
  );
}

export function ItemNumberField({ openItem, ...fieldProps }) {
  const { t } = useTranslation();
  const numberKey = getComparisonKey(openItem.number);
  const { isDuplicate } = useListNumberKeysQuery(openItem.projectId, {
    selectFromResult: ({ data: keys = [] }) => ({
      isDuplicate: keys.filter((key) => key === numberKey).length > 1,
    }),
  });
  return (
    <ItemField
      openItem={openItem}
      fieldName="number"
      autoCorrect={false}
      warning={isDuplicate && t('openItems.duplicateNumber')}
      {...fieldProps}
    />
  );
}

/** With a `minutesId`, a change counts as made at that meeting. */
export function ItemOwnerField({ openItem, minutesId, ...fieldProps }) {
  const [setItemOwner] = useSetItemOwnerMutation();
  const saveOwner = useCallback(
    ({ id, fields, seenValues }) =>
      setItemOwner({ openItemId: id, minutesId, owner: fields.owner, seenValues }),
    [setItemOwner, minutesId],
  );
  return (
    <ItemField
      as={OwnerField}
      openItem={openItem}
      fieldName="owner"
      projectId={openItem.projectId}
      onSave={saveOwner}
      {...fieldProps}
    />
  );
}
