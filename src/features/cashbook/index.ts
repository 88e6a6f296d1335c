import type { Feature } from '../../sync';

export const cashbookFeature: Feature = { screens: {} };
