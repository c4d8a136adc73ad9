import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

function getIssueKey({ code, origin, expected, input, path }) {
  if ([undefined, null, ''].includes(input)) return 'required';
  if (code === 'too_small') return origin === 'string' ? 'tooShort' : 'tooSmall';
  if (code === 'too_big') return origin === 'string' ? 'tooLong' : 'tooBig';
  if (expected === 'int') return 'integer';
  if (expected === 'number') return 'number';
  return path?.at(-1) === 'email' ? 'email' : 'invalid';
}

export function translateIssue(issue, t) {
  const { minimum, maximum } = issue;
  return t(`common.validation.${getIssueKey(issue)}`, { minimum, maximum });
}

/** `useForm`, validated by the Zod `schema`, with its errors in the user's language. */
export function useZodForm(schema, formOptions) {
  const { t } = useTranslation();
  const resolver = zodResolver(schema, { error: (issue) => translateIssue(issue, t) });
  return useForm({ resolver, ...formOptions });
}
