import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { useRecord } from './recordHooks.js';

const DEFAULT_COVER_TITLES = { en: 'Minutes', de: 'Protokoll' };

/** Returns what the PDF shows for the fields that the minutes leave empty. */
export function useCompanyDefaults({ language }) {
  const company = useRecord('company', COMPANY_ID);
  return {
    coverTitle: company?.defaultCoverTitle || DEFAULT_COVER_TITLES[language],
    approvalText: company?.approvalText,
    authorLine: company?.authorLine,
  };
}
