import type { Feature } from '../../sync';
import { MoreScreen } from './screens/MoreScreen';

export const moreFeature: Feature = { screens: { tabs: { More: MoreScreen } } };
