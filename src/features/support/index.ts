import type { Feature } from '../../sync';

export const supportFeature: Feature = { screens: {} };
