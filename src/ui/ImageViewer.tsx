import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColor, MOTION_DURATION_MS, spacing } from '../theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';

const MAX_SCALE = 5;
const STEP_SCALE = 2.5;

interface ImageViewerProps {
  uri: string;
  label: string;
  onClose(): void;
}

/** Full screen, with pinch, drag and double tap. Open for as long as it is mounted. */
export function ImageViewer({ uri, label, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const limit = (length * (scale.value - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  function toggleZoom(): void {
    'worklet';
    scale.value = withTiming(scale.value > 1 ? 1 : STEP_SCALE, { duration: MOTION_DURATION_MS });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => {
      scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
    }),
    Gesture.Pan().onChange(event => {
      offsetX.value = clampOffset(offsetX.value + event.changeX, width);
      offsetY.value = clampOffset(offsetY.value + event.changeY, height);
    }),
    Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom),
  );
  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: clampOffset(offsetX.value, width) },
        { translateY: clampOffset(offsetY.value, height) },
        { scale: scale.value },
      ],
    }),
    [width, height],
  );

  return (
    <Overlay label={label} onClose={onClose}>
      <Backdrop>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <FullImage source={{ uri }} resizeMode="contain" aria-label={label} />
          </Animated.View>
        </GestureDetector>
        <Controls style={{ top: top + spacing.sm }}>
          <IconButton icon="magnify-plus-outline" label={t('common.zoom')} onPress={toggleZoom} />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Controls>
      </Backdrop>
    </Overlay>
  );
}

// A modal is a separate native window, so it needs its own gesture root.
const Backdrop = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${getColor('viewerBackground')};
  overflow: hidden;
`;

const FullImage = styled.Image`
  flex: 1;
`;

const Controls = styled.View`
  position: absolute;
  right: ${spacing.lg}px;
  flex-direction: row;
  gap: ${spacing.sm}px;
`;
