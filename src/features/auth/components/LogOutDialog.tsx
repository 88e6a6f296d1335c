import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { useUnsyncedItems } from '../../../sync';
import { Dialog, Notice } from '../../../ui';
import { endSession } from '../api';

export function LogOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const count = useUnsyncedItems().length;
  return (
    <BaseLogOutDialog onClose={onClose}>
      {count > 0 && <Notice tone="warning" message={t('auth.logOutUnsynced', { count })} />}
    </BaseLogOutDialog>
  );
}

interface BaseLogOutDialogProps {
  onLoggedOut?(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Needs no Outbox. */
export function BaseLogOutDialog({ onLoggedOut, ...props }: BaseLogOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Dialog
      isDestructive
      title={t('auth.logOutTitle')}
      message={t('auth.logOutMessage')}
      confirmLabel={t('auth.logOut')}
      onConfirm={() => endSession(services).then(onLoggedOut)}
      {...props}
    />
  );
}
