import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shows that it is pressed. Every tappable part of the app is built on it. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} />;
}
