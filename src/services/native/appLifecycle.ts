import { AppState } from 'react-native';
import type { AppLifecycle } from '..';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS is `inactive` during Face ID, a permission alert or Control Centre, which is still the foreground.
    let isForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === (isForeground ? 'background' : 'active')) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
