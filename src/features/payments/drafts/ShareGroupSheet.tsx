import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveMembership } from '../../../session';
import { Avatar, BottomSheet, Dialog, ItemRow } from '../../../ui';

interface ShareGroupSheetProps {
  memberships: Pick<ActiveMembership, 'orgId' | 'organization'>[];
  onSelect(orgId: string): void;
  onDiscard(): Promise<void>;
}

/** Asks which organization a shared image is for. Dismissing it discards the image only after a confirmation. */
export function ShareGroupSheet({ memberships, onSelect, onDiscard }: ShareGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? (
    <Dialog
      isDestructive
      title={t('payments.share.discardTitle')}
      message={t('payments.share.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('payments.share.keep')}
      onConfirm={onDiscard}
      onClose={() => setIsDismissed(false)}
    />
  ) : (
    <BottomSheet isFlush title={t('payments.share.chooseGroup')} onClose={() => setIsDismissed(true)}>
      {memberships.map(({ orgId, organization }) => (
        <ItemRow
          key={orgId}
          title={organization.name}
          subtitle={organization.branch}
          leading={<Avatar name={organization.name} />}
          onPress={() => onSelect(orgId)}
        />
      ))}
    </BottomSheet>
  );
}
