import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { parseJoinLink } from '../../../lib/joinCode';
import { type Links, useServices } from '../../../services';
import { useSession } from '../../../session';
import { membershipsQuery } from '../api';

// A Listener remounts with each navigator, and each subscription replays the launch link. So there is one
// subscription for the life of the app, and its store holds the code until a navigator has handled it.
const getJoinLinkStore = memoize((links: Links) => {
  const store = createStore(() => ({ joinCode: null as string | null, hasOpenedRegister: false }));
  links.subscribe(url => {
    const joinCode = parseJoinLink(url);
    if (joinCode) {
      store.setState({ joinCode, hasOpenedRegister: false });
    }
  });
  return store;
});

/** Opens the form for a `mandali://join/CODE` link. It never applies to the group by itself. */
export function JoinLinkListener(): null {
  const navigation = useNavigation();
  const store = getJoinLinkStore(useServices().links);
  const { joinCode, hasOpenedRegister } = useStore(store);
  const isSignedIn = useSession(state => state.userId !== null);
  // The navigator is replaced when the memberships first load, which would close the form.
  const { isPending } = useQuery({ ...membershipsQuery, enabled: false });

  useEffect(() => {
    if (joinCode && !isSignedIn && !hasOpenedRegister) {
      store.setState({ hasOpenedRegister: true });
      navigation.navigate('Register', { joinCode });
    }
    if (joinCode && isSignedIn && !isPending) {
      store.setState({ joinCode: null });
      // Registration selects the group that it joined. A user who logged in instead still needs the code.
      const hasRegistered = hasOpenedRegister && useSession.getState().activeOrgId !== null;
      if (!hasRegistered) {
        navigation.navigate('JoinGroup', { joinCode });
      }
    }
  }, [joinCode, hasOpenedRegister, isSignedIn, isPending, store, navigation]);

  return null;
}
