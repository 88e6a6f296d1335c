import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Card, Dialog, type Figure, FigureRow, Notice, useFormat, useToast } from '../../../ui';
import { useUpgradeAction } from '../../settings';
import { type Transition, useMemberTransition } from '../api';
import type { Member } from '../memberRules';

interface TransitionDialogProps {
  member: Member;
  transition: Transition;
  onClose(): void;
}

export function TransitionDialog({ member, transition, onClose }: TransitionDialogProps): ReactElement {
  const { name, userId } = member;
  const { t } = useTranslation();
  const toast = useToast();
  const isSelf = useActiveMembership().userId === userId;
  const mutation = useMemberTransition(userId);
  const getErrorAction = useUpgradeAction(onClose);

  async function applyTransition(): Promise<void> {
    await mutation.mutateAsync(transition);
    toast.showSuccess(t(`members.${transition}.done`, { name }));
  }

  return (
    <Dialog
      isDestructive={transition === 'deactivate' || transition === 'demote'}
      title={t(`members.${transition}.title`, { name })}
      message={t(`members.${transition}.message`)}
      confirmLabel={t(`members.${transition}.action`)}
      getErrorAction={getErrorAction}
      onConfirm={applyTransition}
      onClose={onClose}
    >
      {transition === 'deactivate' && <BalanceCard member={member} />}
      {isSelf && <Notice tone="warning" message={t('members.selfWarning')} />}
    </Dialog>
  );
}

function BalanceCard({ member: { owedPaise, totals, unbilledPrincipalPaise } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const figures: Figure[] = [
    { label: t('members.owes'), value: formatMoney(owedPaise), color: owedPaise > 0 ? 'danger' : 'text' },
  ];
  if (unbilledPrincipalPaise) {
    figures.push({
      label: t('members.unbilledPrincipal'),
      value: formatMoney(unbilledPrincipalPaise),
      color: 'danger',
    });
  }
  for (const key of ['savingsPaise', 'owedToMePaise', 'advancePaise'] as const) {
    if (totals?.[key]) {
      figures.push({ label: t(`members.totals.${key}`), value: formatMoney(totals[key]) });
    }
  }
  return (
    <Card>
      <FigureRow figures={figures} />
    </Card>
  );
}
