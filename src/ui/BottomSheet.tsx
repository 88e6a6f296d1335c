import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { radii, spacing } from '../theme';
import { Text } from './Text';

const ANIMATION = { duration: 250 };

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** Removes the side padding, for rows that have their own. */
  isFlush?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted. Its children render outside the screen, so they cannot use the screen's contexts. */
export function BottomSheet({ title, onClose, isFlush = false, children }: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    sheet.current?.present();
    const backSubscription =
      Platform.OS === 'android' &&
      BackHandler.addEventListener('hardwareBackPress', () => {
        sheet.current?.dismiss();
        return true;
      });
    return () => {
      isMounted.current = false;
      if (backSubscription) {
        backSubscription.remove();
      }
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      // The library's own background and handle announce themselves in English only.
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={{ backgroundColor: colors.surface, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet }}
      // The library also reports the end of the closing animation that follows an unmount.
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Content role="dialog" aria-modal aria-label={title} style={{ paddingBottom: insets.bottom + spacing.lg }}>
          <Title variant="heading" role="heading">
            {title}
          </Title>
          <Body $isFlush={isFlush}>{children}</Body>
        </Content>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function SheetHandle(): ReactElement {
  return <HandleBar />;
}

const HandleBar = styled.View`
  width: 40px;
  height: 4px;
  margin: 10px 0px ${spacing.md}px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.outline};
  opacity: 0.4;
  align-self: center;
`;

const Content = styled.View`
  gap: ${spacing.sm}px;
`;

const Title = styled(Text)`
  padding: 0px ${spacing.lg}px;
`;

const Body = styled.View<{ $isFlush: boolean }>`
  padding: 0px ${({ $isFlush }) => ($isFlush ? 0 : spacing.lg)}px;
  gap: ${({ $isFlush }) => ($isFlush ? 0 : spacing.md)}px;
`;
