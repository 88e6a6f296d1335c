import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorNotice, Notice, ReasonDialog, Row, useSubmission, useToast } from '../../../ui';
import { useUpgradeAction } from '../../settings';
import { useApproveEvent, useRejectEvent } from '../api';
import type { ListedEvent } from '../mergeWrites';
import { hasStarted } from '../schedule';

const REJECT_REASONS = ['date', 'place', 'duplicate'] as const;

interface RequestDecisionProps {
  event: ListedEvent;
  now: Date;
  isCompact?: boolean;
}

export function RequestDecision({ event, now, isCompact }: RequestDecisionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const getUpgradeAction = useUpgradeAction();
  const { mutateAsync: approveEvent } = useApproveEvent(event.id);
  const { mutateAsync: rejectEvent } = useRejectEvent(event.id);
  const [isRejecting, setIsRejecting] = useState(false);
  const { title } = event;
  const variant = isCompact ? 'tonal' : 'primary';
  const isStartPassed = hasStarted(event, now);
  const approval = useSubmission(async () => {
    await approveEvent();
    toast.showSuccess(t('events.requests.approved', { title }));
  });

  async function rejectRequest(reason: string): Promise<void> {
    await rejectEvent(reason);
    toast.showSuccess(t('events.requests.rejected', { title }));
  }

  return (
    <Column $gap="md">
      {isStartPassed && <Notice tone="warning" message={t('events.requests.startPassed')} />}
      <ErrorNotice error={approval.error} action={getUpgradeAction(approval.error)} />
      <Row $gap="md">
        <Button
          variant="danger"
          isCompact={isCompact}
          label={t('events.requests.reject')}
          accessibilityLabel={t('events.requests.rejectTitled', { title })}
          onPress={() => setIsRejecting(true)}
        />
        <Column $fill>
          {isStartPassed ? (
            <Button
              variant={variant}
              isCompact={isCompact}
              label={t('events.requests.changeTime')}
              accessibilityLabel={t('events.requests.changeTimeTitled', { title })}
              onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
            />
          ) : (
            <Button
              variant={variant}
              isCompact={isCompact}
              label={t('events.requests.approve')}
              accessibilityLabel={t('events.requests.approveTitled', { title })}
              isBusy={approval.isBusy}
              // An approval that overtook a queued edit would make that edit lose.
              isDisabled={event.outboxItem?.isFailed === false}
              onPress={approval.submit}
            />
          )}
        </Column>
      </Row>
      {isRejecting && (
        <ReasonDialog
          title={t('events.requests.rejectTitle', { title })}
          message={t('events.requests.rejectMessage', { name: event.createdByName })}
          confirmLabel={t('events.requests.rejectConfirm')}
          suggestions={REJECT_REASONS.map(key => t(`events.requests.reason.${key}`))}
          onConfirm={rejectRequest}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Column>
  );
}
