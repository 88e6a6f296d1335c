import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Modal } from 'react-native';

/** A native modal sits above the whole app, so the lock screen sets this to hide them. */
export const OverlaysHiddenContext = createContext(false);

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const isHidden = useContext(OverlaysHiddenContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={!isHidden}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
