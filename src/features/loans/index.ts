import type { Feature } from '../../sync';

export const loansFeature: Feature = { screens: {} };
