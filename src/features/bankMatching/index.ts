import type { Feature } from '../../sync';

export const bankMatchingFeature: Feature = { screens: {} };
