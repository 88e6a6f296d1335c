import { createFakeDevice } from '../../dev/services/fakeDevice';
import { clearSession, restoreSession, startSession, useSession } from './store';

let services;

beforeEach(async () => {
  services = createFakeDevice().services;
  await startSession(services, 'token', 'user');
});

test('a refusal that arrives after a logout is not shown as a timeout', async () => {
  await clearSession(services);

  await clearSession(services, { hasTimedOut: true });

  expect(useSession.getState().hasTimedOut).toBe(false);
});

test('a logout survives a restart although the key-value storage failed', async () => {
  jest.spyOn(services.keyValueStorage, 'removeItem').mockRejectedValue(new Error('The disk is full.'));
  await expect(clearSession(services)).rejects.toThrow('The disk is full.');

  await restoreSession(services);

  expect(useSession.getState().token).toBeNull();
});
