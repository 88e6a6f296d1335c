import type { Feature } from '../../sync';

export const schedulesFeature: Feature = { screens: {} };
