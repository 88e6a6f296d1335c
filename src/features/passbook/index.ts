import type { Feature } from '../../sync';

export const passbookFeature: Feature = { screens: {} };
