import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('maps %s to %s', (kind, expected) => {
  haptics.trigger(kind);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});
