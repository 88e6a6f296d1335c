import { NativeModules } from 'react-native';
import { flushPromises } from './testing/events';

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));

/** Runs the library's own JavaScript over a native state shaped as on iOS, which has no `isInternetReachable`. */
async function observeState(isConnected: boolean | null): Promise<jest.Mock> {
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected, details: null }),
  };
  const listener = jest.fn();
  jest.isolateModules(() => require('./connectivity').connectivity.subscribe(listener));
  await flushPromises();
  return listener;
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', async (isConnected, expected) => {
  expect(await observeState(isConnected)).toHaveBeenLastCalledWith(expected);
});

test('polls no host', async () => {
  await observeState(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
