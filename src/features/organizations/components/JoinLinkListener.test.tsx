import { useNavigation } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../../dev/services/fakeDevice';
import { ServicesContext } from '../../../services';
import { useSession } from '../../../session';
import { membershipsQuery } from '../api';
import { JoinLinkListener } from './JoinLinkListener';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: jest.fn(),
}));

/** As on a phone, each subscription reports the link that launched the app. */
function launchWithLink(url, userId) {
  const navigate = jest.fn();
  useNavigation.mockReturnValue({ navigate });
  useSession.setState({ userId, activeOrgId: null });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { services } = createFakeDevice();
  services.links.subscribe = listener => {
    void Promise.resolve(url).then(listener);
    return () => {};
  };
  async function mountListener() {
    const view = render(
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <JoinLinkListener />
        </QueryClientProvider>
      </ServicesContext>,
    );
    await act(async () => {});
    return view;
  }
  return { navigate, queryClient, mountListener };
}

test('a launch link opens Register once, however often the listener mounts', async () => {
  const { navigate, mountListener } = launchWithLink('mandali://join/ACDE3467', null);

  (await mountListener()).unmount();
  await mountListener();

  expect(navigate.mock.calls).toEqual([['Register', { joinCode: 'ACDE3467' }]]);
});

test('signed in, the link waits for the memberships and then opens JoinGroup', async () => {
  const { navigate, queryClient, mountListener } = launchWithLink('mandali://join/ACDE3467', 'user');
  await mountListener();
  expect(navigate).not.toHaveBeenCalled();

  queryClient.setQueryData(membershipsQuery.queryKey, []);

  await waitFor(() => expect(navigate.mock.calls).toEqual([['JoinGroup', { joinCode: 'ACDE3467' }]]));
});

test('the link does not open JoinGroup after the user has registered with it', async () => {
  const { navigate, queryClient, mountListener } = launchWithLink('mandali://join/ACDE3467', null);
  (await mountListener()).unmount();

  useSession.setState({ userId: 'user', activeOrgId: 'org' });
  queryClient.setQueryData(membershipsQuery.queryKey, []);
  await mountListener();

  expect(navigate.mock.calls).toEqual([['Register', { joinCode: 'ACDE3467' }]]);
});
