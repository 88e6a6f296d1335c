import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Header, Notice, Screen, ScrollContent } from '../../../ui';
import { profileQuery } from '../../auth';
import { deletionQuery, useRequestDeletion } from '../api';
import { FactList } from '../components/FactList';
import { LastAdminNotice } from '../components/LastAdminNotice';
import { ScheduledDeletion } from '../components/ScheduledDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: profile } = useQuery(profileQuery);
  const { data: deletion, refetch } = useQuery(deletionQuery);
  const requestDeletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const scheduledAt = deletion ? deletion.scheduledAt : profile?.deletionScheduledAt;
  const blockingOrganizations = deletion?.blockingOrganizations ?? [];
  const isBlocked = blockingOrganizations.length > 0;
  const footer = !scheduledAt && (
    <Button
      variant="danger"
      label={t('account.deletion.request')}
      isDisabled={isBlocked}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen header={<Header title={t('account.deletion.title')} />} footer={footer}>
      <ScrollContent onRefresh={refetch}>
        {blockingOrganizations.map(organization => (
          <LastAdminNotice key={organization.id} organization={organization} />
        ))}
        {scheduledAt ? <ScheduledDeletion scheduledAt={scheduledAt} /> : null}
        {!scheduledAt && !isBlocked && (
          <Notice
            tone="info"
            icon="calendar-clock-outline"
            title={t('account.deletion.graceTitle')}
            message={t('account.deletion.graceMessage')}
          />
        )}
        <FactList
          title={t('account.deletion.removedTitle')}
          tone="danger"
          facts={[
            { icon: 'account-outline', text: t('account.deletion.removedProfile') },
            { icon: 'account-group-outline', text: t('account.deletion.removedMemberships') },
            { icon: 'message-text-outline', text: t('account.deletion.removedMessages') },
          ]}
        />
        <FactList
          title={t('account.deletion.keptTitle')}
          tone="primary"
          facts={[
            { icon: 'book-open-outline', text: t('account.deletion.keptBooks') },
            { icon: 'image-outline', text: t('account.deletion.keptProofs') },
            { icon: 'scale-balance', text: t('account.deletion.keptBalances') },
          ]}
        />
      </ScrollContent>
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmLabel={t('account.deletion.confirm')}
          cancelLabel={t('account.deletion.keep')}
          onConfirm={() => requestDeletion.mutateAsync()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
