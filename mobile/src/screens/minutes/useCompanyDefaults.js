import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { getDefaultTexts } from '@chalkline/domain/pdf/design';
import { useRecord } from '../../store/recordHooks.js';

/** Returns what the PDF shows for the fields that the minutes leave empty. */
export function useCompanyDefaults({ language }) {
  return getDefaultTexts(useRecord('company', COMPANY_ID) ?? {}, language);
}
