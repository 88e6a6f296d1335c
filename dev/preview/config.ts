import type { FakeDevice } from '../services/fakeDevice';

export const API_URL = `http://127.0.0.1:${import.meta.env.API_PORT ?? 8000}`;
export const SETTINGS_KEY = 'preview/device';

declare global {
  interface Window {
    /** The simulated phone, for the control panel and for end-to-end tests. */
    device?: FakeDevice;
  }
}
