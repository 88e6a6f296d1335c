import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useActiveMembership } from '../session';
import { TabBar, type TabName } from './TabBar';
import { collectScreens } from './screens';

const MEMBER_TABS: TabName[] = ['Home', 'Events', 'Payments', 'Balances', 'More'];
const ADMIN_TABS: TabName[] = ['Home', 'Events', 'Payments', 'Members', 'More'];

const Tab = createBottomTabNavigator();
const tabScreens = collectScreens('tabs');

export function TabNavigator(): ReactElement {
  const tabNames = useActiveMembership().isAdmin ? ADMIN_TABS : MEMBER_TABS;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {tabNames.map(name => {
        const component = tabScreens[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}
