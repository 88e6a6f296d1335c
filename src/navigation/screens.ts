import type { ComponentType } from 'react';
import type { FeatureScreens } from '../lib/routes';
import { features } from './features';

/** The screens that the features offer to `audiences`, by route name. */
export function collectScreens(...audiences: (keyof FeatureScreens)[]): Record<string, ComponentType> {
  return Object.assign({}, ...features.flatMap(({ screens }) => audiences.map(audience => screens[audience])));
}
