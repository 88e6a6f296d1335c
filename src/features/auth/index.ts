import type { Feature } from '../../sync';
import { profileQuery } from './api';
import { CodeEntryScreen } from './screens/CodeEntryScreen';
import { PhoneEntryScreen } from './screens/PhoneEntryScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export { profileQuery } from './api';
export { LanguageControl } from './components/LanguageControl';
export { LogOutDialog } from './components/LogOutDialog';

export const authFeature: Feature = {
  screens: { signedOut: { Welcome: WelcomeScreen, PhoneEntry: PhoneEntryScreen, CodeEntry: CodeEntryScreen } },
  prefetch: queryClient => queryClient.query(profileQuery),
};
