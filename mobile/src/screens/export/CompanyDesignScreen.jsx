import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { getDesign } from '@chalkline/domain/pdf/design';
import { getLabels } from '@chalkline/domain/pdf/labels';
import { PAPER_SIZES } from '@chalkline/domain/pdf/layout';
import { useTranslation } from 'react-i18next';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useGetRecordQuery, useUpdateRecordMutation } from '../../store/records.js';
import { AccentColorField } from './AccentColorField.jsx';
import { DesignPreview } from './DesignPreview.jsx';
import { LogoField } from './LogoField.jsx';

const COMPANY_REFERENCE = { entityName: 'company', id: COMPANY_ID };

function DesignForm({ company }) {
  const { t, i18n } = useTranslation();
  const { reportFailure } = useMessages();
  const [updateRecord] = useUpdateRecordMutation();
  const updateCompany = (fields) => reportFailure(updateRecord({ ...COMPANY_REFERENCE, fields }));
  const design = getDesign(company);
  const fieldProps = { entityName: 'company', record: company };

  return (
    <>
      <DesignPreview company={company} />
      <AutosaveField
        {...fieldProps}
        fieldName="name"
        label={t('export.design.name')}
        autoCapitalize="words"
      />
      <LogoField logoKey={design.logoKey} updateCompany={updateCompany} />
      <AccentColorField
        value={design.accentColor}
        onValueChange={(accentColor) => updateCompany({ accentColor })}
      />
      <AutosaveField
        {...fieldProps}
        fieldName="defaultCoverTitle"
        label={t('export.design.coverTitle')}
        placeholder={getLabels(i18n.language).coverTitle}
      />
      <AutosaveField
        {...fieldProps}
        fieldName="approvalText"
        label={t('export.design.approvalText')}
        hint={t('export.design.approvalHint')}
        multiline
      />
      <AutosaveField
        {...fieldProps}
        fieldName="authorLine"
        label={t('export.design.authorLine')}
        hint={t('export.design.authorHint')}
        multiline
      />
      <AutosaveField
        {...fieldProps}
        fieldName="footerText"
        label={t('export.design.footerText')}
        hint={t('export.design.footerHint')}
        multiline
      />
      <SegmentedControl
        label={t('export.design.paperSize')}
        options={Object.keys(PAPER_SIZES).map((value) => ({
          value,
          label: t(`export.design.paperSizes.${value}`),
        }))}
        value={design.paperSize}
        onValueChange={(paperSize) => updateCompany({ paperSize })}
      />
      <Text variant="caption" color="muted">
        {t('export.design.note')}
      </Text>
    </>
  );
}

export function CompanyDesignScreen() {
  const { t } = useTranslation();
  const companyQuery = useGetRecordQuery(COMPANY_REFERENCE);
  return (
    <Screen title={t('export.design.title')}>
      <QueryView query={companyQuery} shape="form">
        {(company) => <DesignForm company={company} />}
      </QueryView>
    </Screen>
  );
}
