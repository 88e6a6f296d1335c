import { skipToken, useQuery } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkDuplicatePayment, readData } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Notice, useDebouncedValue } from '../../../ui';
import { createPaymentSchema, type PaymentControl, toPaymentFields } from './paymentForm';
import type { Screenshot } from './useScreenshot';

const MATCHED_FIELDS = ['direction', 'memberUserId', 'counterpartyUserId', 'amountPaise', 'referenceId'] as const;

interface PaymentWarningsProps {
  control: PaymentControl;
  paymentId: string;
  screenshot: Screenshot;
}

/** None of these blocks Submit: an admin sees the same warnings and decides. */
export function PaymentWarnings(props: PaymentWarningsProps): ReactElement {
  const { t } = useTranslation();
  const outcome = props.screenshot.ocrRaw?.outcome;
  const hasDuplicate = useHasDuplicate(props);
  return (
    <>
      {(outcome === 'failed' || outcome === 'pending') && (
        <Notice
          tone="warning"
          title={t(`payments.outcome.${outcome}.title`)}
          message={t(`payments.outcome.${outcome}.message`)}
        />
      )}
      {hasDuplicate && (
        <Notice tone="warning" title={t('payments.duplicateTitle')} message={t('payments.duplicateMessage')} />
      )}
    </>
  );
}

function useHasDuplicate({ control, paymentId, screenshot }: PaymentWarningsProps): boolean {
  const { t } = useTranslation();
  const { orgId, organization } = useActiveMembership();
  const values = useDebouncedValue(useWatch({ control }));
  const form = useMemo(() => createPaymentSchema(t).safeParse(values).data, [t, values]);
  const fields = form && toPaymentFields(form, organization.timeZone);
  const matchedFields = fields && {
    ...pick(fields, MATCHED_FIELDS),
    id: paymentId,
    imageKey: screenshot.storedImageKey,
  };
  const { data } = useQuery({
    // The server compares local dates, so the key has the date and not `paidAt`, which may be the current time.
    queryKey: [orgId, 'duplicateCheck', matchedFields, form?.paidOn],
    queryFn:
      fields && matchedFields
        ? () => readData(checkDuplicatePayment({ path: { orgId }, body: { ...matchedFields, paidAt: fields.paidAt } }))
        : skipToken,
    gcTime: 0,
    meta: { resources: ['payment'], isTransient: true },
  });
  return data?.hasDuplicate ?? false;
}
