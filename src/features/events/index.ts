import type { Feature } from '../../sync';

export { EventRow } from './components/EventRow';

export const eventsFeature: Feature = { screens: {} };
