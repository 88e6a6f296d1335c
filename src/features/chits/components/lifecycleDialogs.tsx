import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Dialog, useFormat, useToast } from '../../../ui';
import { useFinishChit, useStartChit } from '../api';

interface LifecycleDialogProps {
  chit: ChitDetail;
  onClose(): void;
}

export function StartDialog({ chit, onClose }: LifecycleDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatMoney, formatDate } = useFormat();
  const startChit = useStartChit(useActiveMembership().orgId, chit.id);
  return (
    <Dialog
      title={t('chits.start.title', { name: chit.name })}
      message={t('chits.start.message', {
        total: chit.ticketCount,
        amount: formatMoney(chit.baseInstallmentPaise),
        date: formatDate(chit.firstDueDate),
      })}
      confirmLabel={t('chits.start.confirm')}
      onConfirm={async () => {
        await startChit.mutateAsync(chit.version);
        toast.showSuccess(t('chits.start.done'));
      }}
      onClose={onClose}
    />
  );
}

export function FinishDialog({ chit, onClose }: LifecycleDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const finishChit = useFinishChit(useActiveMembership().orgId);
  return (
    <Dialog
      title={t('chits.finish.title', { name: chit.name })}
      message={t('chits.finish.message')}
      confirmLabel={t('chits.finish.confirm')}
      onConfirm={async () => {
        await finishChit.mutateAsync(chit.id);
        toast.showSuccess(t('chits.finish.done'));
      }}
      onClose={onClose}
    />
  );
}
