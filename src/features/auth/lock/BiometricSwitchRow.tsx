import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { useLock } from '../../../session';
import { IconTile, SwitchRow, useSubmission, useToast } from '../../../ui';
import { disableLock, enableLock } from './actions';
import { BIOMETRIC_ICONS, useBiometricKind } from './useBiometricKind';

/** A row for a `RowGroup`. Render it only when `useBiometricKind` is not null. */
export function BiometricSwitchRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const kind = useBiometricKind() ?? 'fingerprint';
  const isEnabled = useLock(state => state.record?.isEnabled ?? false);
  const { submit } = useSubmission((shouldEnable: boolean) => {
    const prompt = { title: t('auth.lock.enablePrompt'), cancelLabel: t('common.cancel') };
    return (shouldEnable ? enableLock(services, prompt) : disableLock(services)).catch(toast.showError);
  });
  return (
    <SwitchRow
      title={t(`auth.lock.setting.${kind}`)}
      subtitle={t('auth.lock.settingHint')}
      leading={<IconTile name={BIOMETRIC_ICONS[kind]} />}
      value={isEnabled}
      onChange={submit}
    />
  );
}
