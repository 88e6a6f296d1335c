import type { Feature } from '../../sync';

export const collectionFeature: Feature = { screens: {} };
