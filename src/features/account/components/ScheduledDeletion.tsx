import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorNotice, Notice, useFormat, useSubmission, useToast } from '../../../ui';
import { useCancelDeletion } from '../api';

export function ScheduledDeletion({ scheduledAt }: { scheduledAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const toast = useToast();
  const cancelDeletion = useCancelDeletion();
  const { submit, isBusy, error } = useSubmission(async () => {
    await cancelDeletion.mutateAsync();
    toast.showSuccess(t('account.deletion.cancelled'));
  });
  return (
    <Card $gap="md">
      <Notice
        tone="warning"
        icon="calendar-clock-outline"
        title={t('account.deletion.scheduledTitle', { date: formatDate(scheduledAt) })}
        message={t('account.deletion.scheduledMessage')}
      />
      <ErrorNotice error={error} />
      <Button label={t('account.deletion.cancel')} isBusy={isBusy} onPress={submit} />
    </Card>
  );
}
