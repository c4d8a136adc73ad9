import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { getLabels } from '@chalkline/domain/pdf/labels';
import { useRecord } from './recordHooks.js';

/** Returns what the PDF shows for the fields that the minutes leave empty. */
export function useCompanyDefaults({ language }) {
  const company = useRecord('company', COMPANY_ID);
  return {
    coverTitle: company?.defaultCoverTitle?.trim() || getLabels(language).coverTitle,
    approvalText: company?.approvalText,
    authorLine: company?.authorLine,
  };
}
