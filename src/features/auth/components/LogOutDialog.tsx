import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { useUnsyncedItems } from '../../../sync';
import { Dialog, Notice } from '../../../ui';
import { endSession } from '../api';

export function LogOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const count = useUnsyncedItems().length;
  return (
    <Dialog
      isDestructive
      title={t('auth.logOutTitle')}
      message={t('auth.logOutMessage')}
      confirmLabel={t('auth.logOut')}
      onConfirm={() => endSession(services)}
      onClose={onClose}
    >
      {count > 0 && <Notice tone="warning" message={t('auth.logOutUnsynced', { count })} />}
    </Dialog>
  );
}
