import type { Feature } from '../../sync';

export const chitsFeature: Feature = { screens: {} };
