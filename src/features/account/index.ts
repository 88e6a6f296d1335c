import type { Feature } from '../../sync';

export const accountFeature: Feature = { screens: {} };
