import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { type BiometricResult, useServices } from '../../../services';
import { useLock } from '../../../session';
import { Button, ErrorNotice, Notice, useSubmission } from '../../../ui';
import { BannerPage } from '../components/BannerPage';
import { PasswordUnlock } from './PasswordUnlock';
import { MAX_BIOMETRIC_FAILURE_COUNT, unlockWithBiometrics } from './actions';
import { BIOMETRIC_ICONS, useBiometricKind } from './useBiometricKind';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const kind = useBiometricKind() ?? 'fingerprint';
  const isSuspended = useLock(state => state.isSuspended);
  const failureCount = useLock(state => state.record?.biometricFailureCount ?? 0);
  const [lastResult, setLastResult] = useState<BiometricResult | null>(null);
  const scanSubmission = useSubmission(async () => {
    const prompt = { title: t('auth.lock.prompt'), cancelLabel: t('auth.lock.usePassword') };
    const result = await unlockWithBiometrics(services, prompt);
    if (result === 'failed') {
      services.haptics.trigger('error');
    }
    setLastResult(result);
  });

  const startScan = useEffectEvent(() => void scanSubmission.submit());
  useEffect(() => {
    if (!isSuspended) {
      startScan();
    }
  }, [isSuspended]);

  const attemptsLeft = MAX_BIOMETRIC_FAILURE_COUNT - failureCount;
  const scanAction = { label: t(`auth.lock.unlockWith.${kind}`), onPress: scanSubmission.submit };
  if (attemptsLeft <= 0) {
    return <PasswordUnlock reason="exhausted" />;
  }
  if (lastResult === 'unavailable') {
    return <PasswordUnlock reason="unavailable" />;
  }
  if (lastResult === 'cancelled') {
    return <PasswordUnlock reason="chosen" scanAction={scanAction} />;
  }
  return (
    <BannerPage title={t('auth.lock.title')} message={t('auth.lock.hint')}>
      <StatusBar barStyle="light-content" />
      {failureCount > 0 && <Notice tone="danger" message={t('auth.lock.notRecognized', { attemptsLeft })} />}
      <ErrorNotice error={scanSubmission.error} />
      <Button {...scanAction} icon={BIOMETRIC_ICONS[kind]} isBusy={scanSubmission.isBusy} />
      <Button variant="tonal" label={t('auth.lock.usePassword')} onPress={() => setLastResult('cancelled')} />
    </BannerPage>
  );
}
