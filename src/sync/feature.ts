import type { QueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import type { FeatureScreens } from '../lib/routes';
import type { ActiveMembership } from '../session';
import type { Operation } from './operations';

/** What a feature hands to the app. `src/navigation/features.ts` lists them. */
export interface Feature {
  screens: FeatureScreens;
  operations?: Operation[];
  /** Loads what the feature's screens need, so that they open offline even if they were never opened before. */
  prefetch?(queryClient: QueryClient, membership: ActiveMembership): Promise<unknown>;
  /** Mounted beside the navigator in every session state, to react to shares and links. */
  Listener?: ComponentType;
}
