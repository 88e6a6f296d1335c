import type { Feature } from '../../sync';

export const reportsFeature: Feature = { screens: {} };
