import type { Feature } from '../../sync';

export const historyFeature: Feature = { screens: {} };
