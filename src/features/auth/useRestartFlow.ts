import { CommonActions, useNavigation } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

/** Returns a function that opens a route directly above Welcome, so that Back cannot reach a used code. */
export function useRestartFlow(): <Name extends keyof Routes>(name: Name, params?: Routes[Name]) => void {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.dispatch(CommonActions.reset({ index: 1, routes: [{ name: 'Welcome' }, { name, params }] }));
}
