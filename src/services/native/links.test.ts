import { Linking } from 'react-native';
import { links } from './links';
import { emitEvent, flushPromises } from './testing/events';

const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('reports the launch link and later links', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('mandali://join/AAAAAA');
  links.subscribe(listener);
  await flushPromises();
  emitEvent(Linking, { url: 'mandali://join/BBBBBB' });
  expect(listener.mock.calls.flat()).toEqual(['mandali://join/AAAAAA', 'mandali://join/BBBBBB']);
});

test.each(['mandali://dataUrl=SharedImages#media', 'mandali://dataurl=key', 'https://example.com/join/AAAAAA'])(
  'ignores %s',
  async url => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    links.subscribe(listener);
    await flushPromises();
    emitEvent(Linking, { url });
    expect(listener).not.toHaveBeenCalled();
  },
);

test('reports nothing after unsubscribing', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('mandali://join/AAAAAA');
  links.subscribe(listener)();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

test('resolves with true when an app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  expect(await links.openUrl('upi://pay?pa=group@upi')).toBe(true);
});

test('resolves with false when no app can open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));
  expect(await links.openUrl('upi://pay?pa=group@upi')).toBe(false);
});
