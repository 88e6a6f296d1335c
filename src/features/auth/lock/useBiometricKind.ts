import { useEffect, useState } from 'react';
import { type Biometrics, useServices } from '../../../services';

type BiometricKind = Awaited<ReturnType<Biometrics['getKind']>>;

/** Null until it is known, and on a phone with no usable biometric. Follows changes made in the phone's Settings. */
export function useBiometricKind(): BiometricKind {
  const { appLifecycle, biometrics } = useServices();
  const [kind, setKind] = useState<BiometricKind>(null);
  useEffect(() => {
    const loadKind = (): void => void biometrics.getKind().then(setKind, () => setKind(null));
    loadKind();
    return appLifecycle.subscribe(isForeground => isForeground && loadKind());
  }, [appLifecycle, biometrics]);
  return kind;
}

export const BIOMETRIC_ICONS = { face: 'face-recognition', fingerprint: 'fingerprint' } as const;
