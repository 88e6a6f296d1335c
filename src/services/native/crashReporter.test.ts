import Bugsnag from '@bugsnag/react-native';
import { ApiError } from '../../api';
import { crashReporter, startCrashReporter } from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  isStarted: jest.fn(),
  setUser: jest.fn(),
  addMetadata: jest.fn(),
  clearMetadata: jest.fn(),
  notify: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Bugsnag.isStarted).mockReturnValue(true);
});

test('does nothing in a build without a key', () => {
  jest.mocked(Bugsnag.isStarted).mockReturnValue(false);
  crashReporter.setIdentity('user-1', 'org-1');
  crashReporter.reportError(new Error('failure'));
  expect(Bugsnag.setUser).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('sends only the user id and the organization id', () => {
  crashReporter.setIdentity('user-1', 'org-1');
  expect(Bugsnag.setUser).toHaveBeenCalledWith('user-1');
  expect(Bugsnag.addMetadata).toHaveBeenCalledWith('organization', { id: 'org-1' });
});

test('clears both ids at logout', () => {
  crashReporter.setIdentity(null, null);
  expect(Bugsnag.setUser).toHaveBeenCalledWith(undefined);
  expect(Bugsnag.clearMetadata).toHaveBeenCalledWith('organization');
});

test('reports an error', () => {
  const error = new Error('failure');
  crashReporter.reportError(error);
  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

test.each([
  ['drops an ApiError', new ApiError(409, 'edit_conflict', 'updatedAt is older than the stored value.'), false],
  ['sends a defect', new TypeError('payment is undefined.'), true],
])('the filter of handled and unhandled errors %s', (_title, originalError, expectedIsSent) => {
  startCrashReporter();
  const [{ onError }] = jest.mocked(Bugsnag.start).mock.lastCall;
  expect(onError({ originalError })).toBe(expectedIsSent);
});
