import { create } from 'zustand';
import type { KeyValueStorage } from '../services';

const PREFERENCES_KEY = 'preferences';

/** Belongs to the phone, so it outlives logout. */
export interface Preferences {
  language: 'en' | 'hi';
  appearance: 'system' | 'light' | 'dark';
  areAmountsHidden: boolean;
}

export const usePreferences = create<Preferences>(() => ({
  language: Intl.DateTimeFormat().resolvedOptions().locale.startsWith('hi') ? 'hi' : 'en',
  appearance: 'system',
  areAmountsHidden: false,
}));

export async function restorePreferences(storage: KeyValueStorage): Promise<void> {
  const stored = await storage.getItem(PREFERENCES_KEY);
  usePreferences.setState(JSON.parse(stored ?? '{}') as Partial<Preferences>);
}

export async function savePreferences(storage: KeyValueStorage, changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  await storage.setItem(PREFERENCES_KEY, JSON.stringify(usePreferences.getState()));
}
