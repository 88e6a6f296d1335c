import type { Feature } from '../../sync';
import { profileQuery } from './api';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { CodeEntryScreen } from './screens/CodeEntryScreen';
import { FinishRegistrationScreen } from './screens/FinishRegistrationScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { PhoneEntryScreen } from './screens/PhoneEntryScreen';
import { RegisterScreen } from './screens/RegisterScreen';
import { SetNewPasswordScreen } from './screens/SetNewPasswordScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export { profileQuery } from './api';
export { LanguageControl } from './components/LanguageControl';
export { LogOutDialog } from './components/LogOutDialog';
export { AppLock } from './lock/AppLock';
export { BiometricSwitchRow } from './lock/BiometricSwitchRow';
export { createLockPolicy } from './lock/lockPolicy';
export { useBiometricKind } from './lock/useBiometricKind';
export { ErrorBoundary } from './recovery/ErrorBoundary';

export const authFeature: Feature = {
  screens: {
    signedOut: {
      Welcome: WelcomeScreen,
      PhoneEntry: PhoneEntryScreen,
      Register: RegisterScreen,
      CodeEntry: CodeEntryScreen,
      FinishRegistration: FinishRegistrationScreen,
      ForgotPassword: ForgotPasswordScreen,
      SetNewPassword: SetNewPasswordScreen,
    },
    signedIn: { ChangePassword: ChangePasswordScreen },
  },
  prefetch: queryClient => queryClient.query(profileQuery),
};
