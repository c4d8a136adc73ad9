import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField.jsx';

/**
 * Binds the field component `as` to a form of `useZodForm`. Only this field re-renders on a change.
 * A message that the schema sets itself is a translation key.
 */
export function FormField({
  as: Field = TextField,
  control,
  name,
  onValueChange,
  onBlur,
  ...fieldProps
}) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;

  function handleValueChange(value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  function handleBlur(event) {
    field.onBlur();
    onBlur?.(event);
  }

  return (
    <Field
      ref={field.ref}
      value={field.value}
      onValueChange={handleValueChange}
      onBlur={handleBlur}
      error={message && i18n.exists(message) ? t(message) : message}
      {...fieldProps}
    />
  );
}
