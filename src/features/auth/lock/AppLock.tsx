import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useLock, useSession } from '../../../session';
import { Column, OverlaysHiddenContext } from '../../../ui';
import { UnlockScreen } from './UnlockScreen';

/** Covers `children` while the app is locked. They stay mounted, so an open form keeps its input. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const isSignedIn = useSession(state => state.token !== null);
  const isLocked = useLock(state => state.isLocked) && isSignedIn;

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // The latest listener runs first, so the covered navigator and sheets do not get the press.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isLocked]);

  return (
    <>
      {/* Without `collapsable`, a change of `aria-hidden` would move the native screens to another parent. */}
      <Column $fill collapsable={false} aria-hidden={isLocked}>
        <OverlaysHiddenContext value={isLocked}>{children}</OverlaysHiddenContext>
      </Column>
      {isLocked && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <UnlockScreen />
        </View>
      )}
    </>
  );
}
