import type { Feature } from '../../sync';
import { HomeScreen } from './screens/HomeScreen';

export { getDashboardQuery } from './api';

export const homeFeature: Feature = { screens: { tabs: { Home: HomeScreen } } };
