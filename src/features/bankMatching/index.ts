import type { Feature } from '../../sync';
import { BankMatchingScreen } from './screens/BankMatchingScreen';

export const bankMatchingFeature: Feature = { screens: { admin: { BankMatching: BankMatchingScreen } } };
