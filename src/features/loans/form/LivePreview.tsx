import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LoanDraft } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Card, Notice, PreviewView, Section, useDebouncedValue } from '../../../ui';
import { getPreviewQuery } from '../api';
import { CostSummary } from '../components/CostSummary';
import { InstallmentList } from '../components/InstallmentList';
import { createLoanSchema, type LoanFormControl, toDraft } from './loanForm';

export function LivePreview({ control }: { control: LoanFormControl }): ReactElement {
  const { t } = useTranslation();
  const schema = useMemo(() => createLoanSchema(t), [t]);
  const { data: form } = schema.safeParse(useDebouncedValue(useWatch({ control })));
  return form ? (
    <DraftPreview draft={toDraft(form)} />
  ) : (
    <Notice tone="neutral" icon="calculator-variant-outline" message={t('loans.form.previewHint')} />
  );
}

function DraftPreview({ draft }: { draft: LoanDraft }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getPreviewQuery(useActiveMembership().orgId, draft));
  return (
    <PreviewView query={query}>
      {preview => (
        <>
          <Section title={t('loans.cost.title')}>
            <Card $gap="md">
              <CostSummary draft={draft} preview={preview} />
            </Card>
          </Section>
          <InstallmentList rows={preview.installments} />
        </>
      )}
    </PreviewView>
  );
}
