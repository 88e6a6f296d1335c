import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LoanDraft } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Card, Notice, PreviewView, Section, useDebouncedValue, useFormat, ValueList } from '../../../ui';
import { getPreviewQuery } from '../api';
import { CostSummary } from '../components/CostSummary';
import { InstallmentList } from '../components/InstallmentList';
import { createLoanSchema, type LoanFormControl, toDraft } from './loanForm';

/** The debounced form as a request, or undefined while it is invalid. */
function usePreviewRequest(control: LoanFormControl): LoanDraft | undefined {
  const { t } = useTranslation();
  const schema = useMemo(() => createLoanSchema(t), [t]);
  const { data: form } = schema.safeParse(useDebouncedValue(useWatch({ control })));
  return form && toDraft(form);
}

/** The two main figures, for a footer that stays in view while the terms are typed. */
export function LiveFigures({ control }: { control: LoanFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { data: preview } = useQuery(getPreviewQuery(useActiveMembership().orgId, usePreviewRequest(control)));
  const first = preview?.installments[0];
  return (
    <ValueList
      figures={[
        {
          label: t('loans.cost.firstInstallment'),
          value: first ? formatMoney(first.principalPaise + first.interestPaise) : '–',
          color: 'primary',
        },
        { label: t('loans.cost.totalInterest'), value: preview ? formatMoney(preview.totalInterestPaise) : '–' },
      ]}
    />
  );
}

export function LivePreview({ control }: { control: LoanFormControl }): ReactElement {
  const { t } = useTranslation();
  const draft = usePreviewRequest(control);
  return draft ? (
    <DraftPreview draft={draft} />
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
