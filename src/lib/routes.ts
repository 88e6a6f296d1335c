import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

// Each feature adds its own routes to these interfaces, so it can open another's screen without importing it.
declare global {
  namespace ReactNavigation {
    interface TabParamList {
      Home: undefined;
    }

    interface RootParamList {
      Tabs: NavigatorScreenParams<{ [Name in keyof TabParamList]: TabParamList[Name] }> | undefined;
    }
  }
}

export type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

type Routes = ReactNavigation.RootParamList & ReactNavigation.TabParamList;

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

type ScreenMap = { [Name in keyof ReactNavigation.RootParamList]?: ComponentType<ScreenProps<Name>> };

/** A feature's screens, by who can open them. */
export interface FeatureScreens {
  signedOut?: ScreenMap;
  /** Needs no active membership. */
  signedIn?: ScreenMap;
  member?: ScreenMap;
  admin?: ScreenMap;
  tabs?: { [Name in keyof ReactNavigation.TabParamList]?: ComponentType<ScreenProps<Name>> };
}
