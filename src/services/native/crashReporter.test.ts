import Bugsnag from '@bugsnag/react-native';
import { crashReporter } from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({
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
