import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { Dialog, useToast } from '../../../ui';
import type { FormSource } from '../upload/formSource';
import type { PaymentFormValues } from '../upload/paymentForm';
import type { Screenshot } from '../upload/useScreenshot';
import { useDraftStore } from './usePaymentDrafts';

interface SaveDraftGuardProps {
  isDirty: boolean;
  isSubmitting: boolean;
  source: FormSource;
  screenshot: Screenshot;
  getValues(): PaymentFormValues;
}

/** Offers to keep a new payment as a draft when its form is left, and saves it when the app leaves the foreground. */
export function SaveDraftGuard(props: SaveDraftGuardProps): ReactElement | null {
  const { isDirty, isSubmitting, source, screenshot, getValues } = props;
  const { appLifecycle, crashReporter } = useServices();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, orgId } = useActiveMembership();
  const draftStore = useDraftStore();
  const toast = useToast();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  // A payment that is being submitted can no longer be discarded, and its form closes by itself.
  usePreventRemove(isDirty, ({ data }) => isSubmitting || setLeaveAction(data.action));

  function saveDraft(): Promise<void> {
    const { image, receipt, ocrRaw } = screenshot;
    return draftStore.saveDraft({ id: source.paymentId, userId, orgId, values: getValues(), image, receipt, ocrRaw });
  }

  // The system may kill the app while the user looks up the reference in a payment app.
  const saveInBackground = useEffectEvent((isForeground: boolean) => {
    if (!isForeground && isDirty && !isSubmitting) {
      saveDraft().catch(crashReporter.reportError);
    }
  });
  useEffect(() => appLifecycle.subscribe(isForeground => saveInBackground(isForeground)), [appLifecycle]);

  if (!leaveAction) {
    return null;
  }

  const saveAndLeave = async (): Promise<void> => {
    await saveDraft();
    toast.showSuccess(t('payments.draft.saved'));
    navigation.dispatch(leaveAction);
  };
  const discardAndLeave = (): Promise<void> =>
    draftStore.deleteDraft(source.paymentId).then(() => navigation.dispatch(leaveAction), toast.showError);

  return (
    <Dialog
      title={t('payments.draft.saveTitle')}
      message={t('payments.draft.saveMessage')}
      confirmLabel={t('payments.draft.save')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={saveAndLeave}
      onClose={() => setLeaveAction(null)}
      secondaryAction={{
        isDestructive: true,
        label: t(source.isDraft ? 'payments.draft.delete' : 'common.discard'),
        onPress: discardAndLeave,
      }}
    />
  );
}
