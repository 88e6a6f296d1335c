import type { Feature } from '../../sync';

export const membersFeature: Feature = { screens: {} };
