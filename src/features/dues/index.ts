import type { Feature } from '../../sync';

export { CATEGORY_ICONS, getDueDateText, getDueTitle } from './describeDue';

export const duesFeature: Feature = { screens: {} };
