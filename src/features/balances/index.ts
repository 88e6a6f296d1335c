import type { Feature } from '../../sync';

export const balancesFeature: Feature = { screens: {} };
