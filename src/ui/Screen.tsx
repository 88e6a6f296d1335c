import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { useIsConnected } from '../lib/useIsConnected';
import { getColor, MAX_BAR_FONT_SCALE, radii, shadows, sizes, spacing } from '../theme';
import { Button, type ButtonProps, IconButton } from './Button';
import { FooterHeightContext, Scroller } from './Scroller';
import { Text } from './Text';
import { Column, Row } from './layout';

const GROWING_CONTENT = { flexGrow: 1 };

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom and above the keyboard. For the screen's primary action. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Background style={{ paddingTop: insets.top }}>
      {header}
      <FooterHeightContext value={footer ? footerHeight - insets.bottom : 0}>
        <Column $fill>{children}</Column>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer
            style={{ paddingBottom: insets.bottom + spacing.md }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </Background>
  );
}

/** The header of a pushed screen. */
export function Header({ title, trailing }: { title?: string; trailing?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <HeaderSide>
        {navigation.canGoBack() && (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </HeaderSide>
      {title ? (
        <HeaderTitle
          variant="section"
          font="semibold"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </HeaderTitle>
      ) : null}
      <HeaderSide $justify="flex-end">{trailing}</HeaderSide>
    </HeaderBar>
  );
}

/** The header of a tab's first screen. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <HeaderBar>
      <Column $fill>
        <Text adjustsFontSizeToFit variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      {trailing}
    </HeaderBar>
  );
}

/** The space that content must leave free at the bottom, for the floating tab bar or the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? bottom;
}

export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isConnected = useIsConnected();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isConnected}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}

interface ScrollContentProps {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling body, with the gutter and the gap between its children. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <Scroller contentContainerStyle={GROWING_CONTENT} refreshControl={useRefreshControl(onRefresh)}>
      <Content style={{ paddingBottom }}>{children}</Content>
    </Scroller>
  );
}

/** A list screen's primary action. Pass `hasFloatingButton` to the list. */
export function FloatingButton(props: ButtonProps): ReactElement {
  return (
    <FloatingSlot style={[shadows.floating, { bottom: useBottomInset() + spacing.md }]}>
      <Button icon="plus" {...props} />
    </FloatingSlot>
  );
}

const Background = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

export const HeaderBar = styled.View`
  min-height: ${sizes.header}px;
  padding: ${spacing.xs}px ${spacing.lg}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const HeaderTitle = styled(Text)`
  min-width: 0px;
`;

const HeaderSide = styled(Row)`
  flex-grow: 1;
  flex-basis: 0px;
  min-width: ${sizes.touchTarget}px;
  gap: ${spacing.sm}px;
`;

const Content = styled.View`
  flex-grow: 1;
  padding: ${spacing.xs}px ${spacing.lg}px;
  gap: ${spacing.md}px;
`;

const Footer = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px 0px;
  background-color: ${getColor('background')};
  gap: ${spacing.sm}px;
`;

const FloatingSlot = styled.View`
  position: absolute;
  right: ${spacing.lg}px;
  max-width: 90%;
  border-radius: ${radii.pill}px;
`;
