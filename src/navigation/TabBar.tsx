import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getDashboardQuery } from '../features/home';
import { useServices } from '../services';
import { useActiveMembership } from '../session';
import { getColor, MAX_BAR_FONT_SCALE, MOTION_DURATION_MS, radii, shadows, sizes, spacing } from '../theme';
import { CountBadge, Icon, type IconName, Text, Touchable } from '../ui';

export type TabName = keyof ReactNavigation.TabParamList;

const BAR_PADDING = 5;
const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Events: { selected: 'calendar-month', unselected: 'calendar-month-outline' },
  Payments: { selected: 'receipt-text', unselected: 'receipt-text-outline' },
  Balances: { selected: 'wallet', unselected: 'wallet-outline' },
  Members: { selected: 'account-group', unselected: 'account-group-outline' },
  More: { selected: 'menu', unselected: 'menu' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { haptics } = useServices();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const group = useQuery({ ...getDashboardQuery(useActiveMembership().orgId), select: data => data.admin }).data;
  const counts: Partial<Record<TabName, number>> = {
    Payments: group?.submittedPaymentCount,
    Members: group?.pendingRegistrationCount,
    Events: group?.eventRequestCount,
  };
  const [tabWidth, setTabWidth] = useState(0);
  const position = useSharedValue(state.index);
  useEffect(() => {
    position.value = withTiming(state.index, { duration: MOTION_DURATION_MS });
  }, [position, state.index]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.value * tabWidth }] }));

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Dock
      style={{ paddingBottom: Math.max(insets.bottom, spacing.sm) }}
      onLayout={({ nativeEvent: { layout } }) => reportHeight?.(layout.height)}
    >
      <Backing />
      <Bar style={shadows.floating}>
        <Tabs
          role="tablist"
          onLayout={({ nativeEvent: { layout } }) => setTabWidth(layout.width / state.routes.length)}
        >
          <Highlight>
            <Animated.View style={[{ width: tabWidth }, slideStyle]}>
              <HighlightShape />
            </Animated.View>
          </Highlight>
          {state.routes.map(({ key, name }, index) => (
            <Tab
              key={key}
              name={name as TabName}
              count={counts[name as TabName] ?? 0}
              isSelected={index === state.index}
              onPress={() => {
                haptics.trigger('selection');
                navigation.navigate(name);
              }}
            />
          ))}
        </Tabs>
      </Bar>
    </Dock>
  );
}

interface TabProps {
  name: TabName;
  count: number;
  isSelected: boolean;
  onPress(): void;
}

function Tab({ name, count, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <TabBody
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? t('common.withCount', { label, count }) : label}
      onPress={onPress}
    >
      <View>
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
        <CountBadge count={count} />
      </View>
      <Text
        adjustsFontSizeToFit
        variant="pill"
        font={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </TabBody>
  );
}

const Dock = styled.View`
  position: absolute;
  left: 10px;
  right: 10px;
  bottom: 0px;
`;

// Hides the content that would show under and beside the bar's lower half.
const Backing = styled.View`
  position: absolute;
  top: ${sizes.tabBar / 2}px;
  right: -10px;
  bottom: 0px;
  left: -10px;
  background-color: ${getColor('background')};
`;

const Bar = styled.View`
  padding: ${BAR_PADDING}px;
  border: 1px solid ${getColor('border')};
  border-radius: ${radii.summary}px;
  background-color: ${getColor('surface')};
`;

const Tabs = styled.View`
  flex-direction: row;
`;

const Highlight = styled.View`
  position: absolute;
  height: 100%;
  flex-direction: row;
`;

const HighlightShape = styled.View`
  flex: 1;
  border-radius: ${radii.summary - BAR_PADDING}px;
  background-color: ${getColor('primaryTint')};
`;

const TabBody = styled(Touchable)`
  flex: 1;
  padding: 0px 2px;
  min-height: ${sizes.tabBar - 2 * (BAR_PADDING + 1)}px;
  align-items: center;
  justify-content: center;
  gap: 2px;
`;
