import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Button, FieldPair, ReasonDialog, useFormat, useToast } from '../../../ui';
import { useWaiveDue } from '../api';
import type { LoadedDue } from '../useDue';
import { useReminder } from '../useReminder';

/** The secondary actions of an open due. */
export function DueActions({ due }: { due: LoadedDue }): ReactElement | null {
  const { t } = useTranslation();
  const { userId, isAdmin } = useActiveMembership();
  const sendReminder = useReminder();
  const [isWaiving, setIsWaiving] = useState(false);
  const canRemind =
    due.debtorUserId !== null && due.debtorUserId !== userId && (isAdmin || due.creditorUserId === userId);
  const reminder = {
    name: due.debtorDisplayName ?? '',
    phone: due.debtorPhone,
    amountPaise: due.openPaise,
    creditorName: due.creditorDisplayName,
  };
  const remindButton = canRemind && (
    <Button variant="tonal" icon="bell-outline" label={t('dues.remind')} onPress={() => sendReminder(reminder)} />
  );
  const waiveButton = due.canWaive && (
    <Button
      variant="tonal"
      icon="close-circle-outline"
      label={t(`dues.${getWaiverKind(due)}.open`)}
      onPress={() => setIsWaiving(true)}
    />
  );
  return (
    <>
      {remindButton && waiveButton ? (
        <FieldPair>
          {remindButton}
          {waiveButton}
        </FieldPair>
      ) : (
        remindButton || waiveButton
      )}
      {isWaiving && <WaiverDialog due={due} onClose={() => setIsWaiving(false)} />}
    </>
  );
}

/** Waiving a due of the organization cancels the payout, and the money stays the member's. */
function getWaiverKind(due: LoadedDue): 'waiver' | 'cancellation' {
  return due.debtorUserId ? 'waiver' : 'cancellation';
}

function WaiverDialog({ due, onClose }: { due: LoadedDue; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const waiveDue = useWaiveDue(useActiveMembership().orgId, due.id);
  const kind = getWaiverKind(due);
  const values = {
    amount: useFormat().formatMoney(due.openPaise),
    name: due.debtorDisplayName ?? due.creditorDisplayName,
  };
  return (
    <ReasonDialog
      title={t(`dues.${kind}.title`, values)}
      message={t(`dues.${kind}.message`)}
      confirmLabel={t(`dues.${kind}.confirm`, values)}
      cancelLabel={t('dues.keepOpen')}
      suggestions={[t('dues.reason.mistake'), t('dues.reason.agreed')]}
      onConfirm={async reason => {
        await waiveDue.mutateAsync({ reason, openPaise: due.openPaise });
        toast.showSuccess(t(`dues.${kind}.done`, values));
      }}
      onClose={onClose}
    />
  );
}
