import type { Feature } from '../../sync';

export const memberImportFeature: Feature = { screens: {} };
