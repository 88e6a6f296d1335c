import { createContext, type ReactElement, useContext } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';
import { spacing } from '../theme';

/** The height of the footer that sits on the keyboard while it is open. */
export const FooterHeightContext = createContext(0);

/** Keeps the focused input, and the line under it, above the keyboard and the screen's footer. */
export function Scroller(props: KeyboardAwareScrollViewProps): ReactElement {
  const bottomOffset = useContext(FooterHeightContext) + spacing.xxl;
  return <KeyboardAwareScrollView {...props} bottomOffset={bottomOffset} keyboardShouldPersistTaps="handled" />;
}
