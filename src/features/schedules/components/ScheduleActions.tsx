import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Button, Column, Dialog, FieldPair, LinkButton, useFormat, useToast } from '../../../ui';
import { type StatusAction, useChangeStatus } from '../api';
import { BillingDialog } from './BillingPreview';

export function ScheduleActions({ schedule }: { schedule: ScheduleDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState<StatusAction | null>(null);
  const toggleAction = schedule.status === 'paused' ? 'resume' : 'pause';
  return (
    <>
      <FieldPair>
        <Button
          variant="tonal"
          icon="pencil-outline"
          label={t('schedules.change.open')}
          onPress={() => navigation.navigate('ScheduleForm', { schedule })}
        />
        <Button
          variant="tonal"
          icon={toggleAction === 'resume' ? 'play-outline' : 'pause'}
          label={t(`schedules.${toggleAction}.open`)}
          onPress={() => setAction(toggleAction)}
        />
      </FieldPair>
      <Column $align="center">
        <LinkButton label={t('schedules.end.open')} onPress={() => setAction('end')} />
      </Column>
      {action && <StatusDialog schedule={schedule} action={action} onClose={() => setAction(null)} />}
    </>
  );
}

interface StatusDialogProps {
  schedule: ScheduleDetail;
  action: StatusAction;
  onClose(): void;
}

function StatusDialog({ schedule: { id, amountPaise, day }, action, onClose }: StatusDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const changeStatus = useChangeStatus(useActiveMembership().orgId, id);
  const props = {
    title: t(`schedules.${action}.title`, { amount: useFormat().formatMoney(amountPaise) }),
    confirmLabel: t(`schedules.${action}.confirm`),
    async onConfirm() {
      await changeStatus.mutateAsync(action);
      toast.showSuccess(t(`schedules.${action}.done`));
    },
    onClose,
  };
  return action === 'resume' ? (
    <BillingDialog {...props} terms={{ scheduleId: id, body: { amountPaise, day } }} />
  ) : (
    <Dialog
      {...props}
      message={t(`schedules.${action}.message`)}
      cancelLabel={t('dues.keepOpen')}
      isDestructive={action === 'end'}
    />
  );
}
