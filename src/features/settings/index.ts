import type { Feature } from '../../sync';

export { useUpgradeAction } from './useUpgradeAction';

export const settingsFeature: Feature = { screens: {} };
