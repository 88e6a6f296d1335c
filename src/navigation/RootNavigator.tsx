import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import type { OwnMembership } from '../api';
import { membershipsQuery } from '../features/organizations';
import { type ActiveMembership, ActiveMembershipContext, useSession } from '../session';
import { RegionContext } from '../ui';
import { TabNavigator } from './TabNavigator';
import { features } from './features';
import { collectScreens } from './screens';
import { useCacheRevocation, usePrefetch } from './useMembershipCache';

const Stack = createNativeStackNavigator();

/** Chooses the screens by session state. Each change of user, organization, status or role starts a new stack. */
export function RootNavigator(): ReactElement {
  const userId = useSession(state => state.userId);
  return userId ? (
    <SignedInNavigator userId={userId} />
  ) : (
    <StackNavigator initialRouteName="Welcome" screens={collectScreens('signedOut')} />
  );
}

function SignedInNavigator({ userId }: { userId: string }): ReactElement {
  const activeOrgId = useSession(state => state.activeOrgId);
  const { data: memberships } = useQuery(membershipsQuery);
  useCacheRevocation(memberships);
  const membership = memberships?.find(({ orgId }) => orgId === activeOrgId);
  if (membership?.status === 'active') {
    return <MemberNavigator key={`${membership.orgId}:${membership.role}`} userId={userId} membership={membership} />;
  }
  return (
    <StackNavigator
      key={membership?.orgId}
      initialRouteName={membership ? 'MembershipStatus' : 'GroupPicker'}
      screens={collectScreens('signedIn')}
    />
  );
}

function MemberNavigator({ userId, membership }: { userId: string; membership: OwnMembership }): ReactElement {
  const { orgId, organization, role } = membership;
  const activeMembership: ActiveMembership = useMemo(
    () => ({ orgId, userId, organization, isAdmin: role === 'admin' }),
    [orgId, userId, organization, role],
  );
  const screens = { ...collectScreens('signedIn', 'member', role), Tabs: TabNavigator };
  return (
    <ActiveMembershipContext value={activeMembership}>
      <RegionContext value={organization}>
        <StackNavigator initialRouteName="Tabs" screens={screens} />
        <Prefetcher membership={activeMembership} />
      </RegionContext>
    </ActiveMembershipContext>
  );
}

/** A component of its own, so that a change of the Outbox does not render the navigator. */
function Prefetcher({ membership }: { membership: ActiveMembership }): null {
  usePrefetch(membership);
  return null;
}

interface StackNavigatorProps {
  initialRouteName: keyof ReactNavigation.RootParamList;
  screens: Record<string, ComponentType>;
}

function StackNavigator({ initialRouteName, screens }: StackNavigatorProps): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {features.map(({ Listener }, index) => Listener && <Listener key={index} />)}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
