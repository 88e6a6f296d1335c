import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';
import { emitEvent } from './testing/events';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['an Android pause and resume', 'active', ['background', 'active'], [false, true]],
  ['an iOS app switch', 'active', ['inactive', 'background', 'inactive', 'active'], [false, true]],
  ['a Face ID prompt', 'active', ['inactive', 'active'], []],
  ['a launch in the background', 'background', ['active'], [true]],
] as const)('maps %s', (_name, initialState, states, expected) => {
  AppState.currentState = initialState;
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  states.forEach(state => emitEvent(AppState, state));

  expect(listener.mock.calls.flat()).toEqual(expected);
});
