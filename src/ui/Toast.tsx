import { type ReactElement, useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { create } from 'zustand';
import { useServices } from '../services';
import { getColor, MOTION_DURATION_MS, radii, shadows, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useErrorText } from './useErrorText';

const DURATIONS_MS = { success: 3000, error: 6000 };

interface ToastMessage {
  kind: keyof typeof DURATIONS_MS;
  text: string;
}

const useToastStore = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export interface Toasts {
  showSuccess(text: string): void;
  showError(error: unknown): void;
}

export function useToast(): Toasts {
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  return useMemo(() => {
    function showMessage(message: ToastMessage): void {
      haptics.trigger(message.kind);
      AccessibilityInfo.announceForAccessibility(message.text);
      useToastStore.setState({ message });
    }
    return {
      showSuccess: text => showMessage({ kind: 'success', text }),
      showError: error => showMessage({ kind: 'error', text: getErrorText(error) }),
    };
  }, [haptics, getErrorText]);
}

/** Shows the latest message under the header, where no keyboard or primary button is. Mounted once, above the navigator. */
export function Toast(): ReactElement | null {
  const message = useToastStore(state => state.message);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (message) {
      const timer = setTimeout(() => useToastStore.setState({ message: null }), DURATIONS_MS[message.kind]);
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    message && (
      <Slot style={{ top: top + sizes.header }}>
        <Animated.View key={message.text} entering={FadeInUp.duration(MOTION_DURATION_MS)}>
          <Bubble role="status" style={shadows.floating}>
            <Icon name={message.kind === 'error' ? 'alert-circle' : 'check-circle'} size={20} color="background" />
            <Text variant="label" color="background">
              {message.text}
            </Text>
          </Bubble>
        </Animated.View>
      </Slot>
    )
  );
}

const Slot = styled.View`
  position: absolute;
  left: ${spacing.lg}px;
  right: ${spacing.lg}px;
  pointer-events: none;
`;

const Bubble = styled.View`
  max-width: 100%;
  padding: ${spacing.md}px ${spacing.lg}px;
  border: 2px solid ${getColor('background')};
  border-radius: ${radii.summary}px;
  background-color: ${getColor('text')};
  align-self: center;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
`;
