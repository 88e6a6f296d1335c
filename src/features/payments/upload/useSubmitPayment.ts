import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubmittedPayment } from '../../../api';
import { AppError } from '../../../lib/AppError';
import { getEditTime } from '../../../lib/serverClock';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { useOutbox, type WriteOutcome } from '../../../sync';
import { type Submission, useSubmission, useToast } from '../../../ui';
import { createPaymentOperation, updatePaymentOperation } from '../api';
import { useDraftStore } from '../drafts/usePaymentDrafts';
import type { FormSource } from './formSource';
import { toPaymentFields, type ValidPaymentForm } from './paymentForm';
import { hasImage, type Screenshot } from './useScreenshot';

interface PaymentSubmission extends Submission<ValidPaymentForm> {
  /** An admin's entry for another member is replaced by its detail, where they verify it, so the form must not close. */
  opensDetail: boolean;
}

export function useSubmitPayment(
  { paymentId, editBase, failedItem, correction }: FormSource,
  screenshot: Screenshot,
  isImageOptional: boolean,
): PaymentSubmission {
  const { t } = useTranslation();
  const { orgId, userId, organization, isAdmin } = useActiveMembership();
  const { crashReporter } = useServices();
  const draftStore = useDraftStore();
  const outbox = useOutbox();
  const toast = useToast();
  const navigation = useNavigation();
  const [opensDetail, setOpensDetail] = useState(false);

  function submitWrite(form: ValidPaymentForm): Promise<WriteOutcome<SubmittedPayment>> {
    const fields = { ...toPaymentFields(form, organization.timeZone), ocrRaw: screenshot.ocrRaw };
    const image = screenshot.image ? { ...screenshot.image, orgId } : undefined;
    const write = { orgId, recordId: paymentId, image, ...correction };
    if (!editBase) {
      return outbox.submit(createPaymentOperation, {
        ...write,
        payload: { orgId, body: { ...fields, id: paymentId } },
      });
    }
    const updatedAt = getEditTime(editBase.updatedAt);
    const body = { ...fields, ...editBase, updatedAt, imageKey: screenshot.storedImageKey };
    return outbox.submit(updatePaymentOperation, { ...write, payload: { orgId, id: paymentId, body } });
  }

  function describeOutcome(outcome: WriteOutcome<SubmittedPayment>): string {
    if (!outcome.isSynced) {
      return t('common.savedOffline');
    }
    if (outcome.result.hasDuplicate) {
      return t('payments.submittedDuplicate');
    }
    return t(isAdmin ? 'payments.recorded' : 'payments.submitted');
  }

  const submission = useSubmission(async (form: ValidPaymentForm) => {
    if (!isImageOptional && !hasImage(screenshot)) {
      throw new AppError('image_required', 'No screenshot was chosen.');
    }
    const outcome = await submitWrite(form);
    // The payment is saved either way, and a draft that remains has its id, so it cannot become a second payment.
    await draftStore.deleteDraft(paymentId).catch(crashReporter.reportError);
    toast.showSuccess(describeOutcome(outcome));
    setOpensDetail(outcome.isSynced && form.memberUserId !== userId && !editBase && !failedItem);
  });

  // An effect, because the form's guard blocks leaving until it has rendered as saved.
  useEffect(() => {
    if (submission.isSaved && opensDetail && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('PaymentDetail', { paymentId }));
    }
  }, [submission.isSaved, opensDetail, navigation, paymentId]);

  return { ...submission, opensDetail };
}
