import { createFakeDevice } from '../../../dev/services/fakeDevice';
import { ApiError, updatePassword } from '../../api';
import { restoreSession, useLock } from '../../session';
import { changePassword } from './changePassword';
import { verifyPassword } from './lock/passwordHash';
import { openSession } from './signIn';

jest.mock('../../api', () => ({ ...jest.requireActual('../../api'), updatePassword: jest.fn() }));

const CHANGE = { currentPassword: 'old password', newPassword: 'new password' };
const NETWORK_ERROR = new ApiError(null, 'network', 'Network Error');

let services;
let serverPassword;

async function applyChange({ body }) {
  if (body.currentPassword !== serverPassword) {
    throw new ApiError(422, 'password_wrong', 'currentPassword does not match.');
  }
  serverPassword = body.newPassword;
}

async function changeWithLostResponse() {
  updatePassword.mockImplementationOnce(request => applyChange(request).then(() => Promise.reject(NETWORK_ERROR)));
  await expect(changePassword(services, CHANGE)).rejects.toBe(NETWORK_ERROR);
}

async function changeWithError(error, change = CHANGE) {
  updatePassword.mockRejectedValueOnce(error);
  await expect(changePassword(services, change)).rejects.toBe(error);
}

/** Reads the hash from the keychain, as a cold start does. */
async function listAcceptedPasswords() {
  await restoreSession(services);
  const { passwordHash } = useLock.getState().record;
  const candidates = Object.values(CHANGE);
  const results = await Promise.all(candidates.map(password => verifyPassword(password, passwordHash)));
  return candidates.filter((_password, index) => results[index]);
}

beforeEach(async () => {
  serverPassword = CHANGE.currentPassword;
  updatePassword.mockImplementation(applyChange);
  services = createFakeDevice().services;
  await openSession(services, { token: 'token', userId: 'user' }, serverPassword);
});

test('after a confirmed change, the lock accepts only the new password', async () => {
  await changePassword(services, CHANGE);
  expect(await listAcceptedPasswords()).toEqual(['new password']);
});

test('after a lost response, the lock accepts both passwords', async () => {
  await changeWithLostResponse();
  expect(await listAcceptedPasswords()).toEqual(['old password', 'new password']);
});

test('a retry after a lost response confirms the change', async () => {
  await changeWithLostResponse();
  await changePassword(services, CHANGE);
  expect(await listAcceptedPasswords()).toEqual(['new password']);
});

test('a second unconfirmed change keeps the first one', async () => {
  await changeWithLostResponse();
  await changeWithError(NETWORK_ERROR, { ...CHANGE, newPassword: 'third password' });
  expect(await listAcceptedPasswords()).toContain('new password');
});

test('after a refusal, the lock accepts only the old password', async () => {
  await changeWithError(new ApiError(429, 'rate_limited', 'Too many guesses.'));
  expect(await listAcceptedPasswords()).toEqual(['old password']);
});

test('an offline change with a wrong current password adds no password to the lock', async () => {
  await changeWithError(NETWORK_ERROR, { ...CHANGE, currentPassword: 'wrong password' });
  expect(await listAcceptedPasswords()).toEqual(['old password']);
});
