import type { Feature } from '../../sync';
import { editProfileOperation } from './api';
import { AboutScreen } from './screens/AboutScreen';
import { AppearanceScreen } from './screens/AppearanceScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export { useProfile } from './useProfile';

export const accountFeature: Feature = {
  screens: {
    signedIn: {
      Profile: ProfileScreen,
      EditProfile: EditProfileScreen,
      Appearance: AppearanceScreen,
      About: AboutScreen,
      DeleteAccount: DeleteAccountScreen,
    },
  },
  operations: [editProfileOperation],
};
