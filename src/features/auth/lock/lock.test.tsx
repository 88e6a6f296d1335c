import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, Text } from 'react-native';
import { createFakeDevice } from '../../../../dev/services/fakeDevice';
import { clearSession, restoreSession, useLock, useSession } from '../../../session';
import { renderScreen } from '../../../testing/renderScreen';
import { openSession } from '../signIn';
import { AppLock } from './AppLock';
import { enableLock, unlockWithBiometrics, unlockWithPassword } from './actions';
import { createLockPolicy } from './lockPolicy';

jest.mock('../../../api', () => ({ ...jest.requireActual('../../../api'), logOut: async () => {} }));

const PASSWORD = 'correct horse';
const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };

let device;
let services;
let now;

const isLocked = () => useLock.getState().isLocked;
const setForeground = isForeground => device.settings.setState({ isForeground });
const setBiometricResult = biometricResult => device.settings.setState({ biometricResult });

function leaveAndResume(durationMs = 0) {
  setForeground(false);
  now += durationMs;
  setForeground(true);
}

async function restartApp() {
  useLock.setState(useLock.getInitialState());
  await restoreSession(services);
}

beforeEach(async () => {
  now = 1_800_000_000_000;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  useLock.setState(useLock.getInitialState());
  // The picker stays open for the whole test.
  device = createFakeDevice(() => new Promise(() => {}));
  device.services.filePicker.pickFile = () => new Promise(() => {});
  const policy = createLockPolicy(device.services);
  policy.observeLifecycle();
  services = policy.services;
  await openSession(services, { token: 'token', userId: 'user' }, PASSWORD);
  await enableLock(services, PROMPT);
});

afterEach(() => jest.restoreAllMocks());

describe('the lock policy', () => {
  test('locks on resume', () => {
    leaveAndResume();
    expect(isLocked()).toBe(true);
  });

  test('locks on a cold start', async () => {
    await restartApp();
    expect(isLocked()).toBe(true);
  });

  test('exempts a picker that the app opened', () => {
    void services.imagePicker.pickImage();
    leaveAndResume(60_000);
    expect(isLocked()).toBe(false);
  });

  test('exempts the file picker', () => {
    void services.filePicker.pickFile();
    leaveAndResume(60_000);
    expect(isLocked()).toBe(false);
  });

  test('locks when the return from a picker takes over 5 minutes', () => {
    void services.imagePicker.pickImage();
    leaveAndResume(301_000);
    expect(isLocked()).toBe(true);
  });

  test('exempts, once, a share sheet that opens after its call has resolved', async () => {
    await services.sharing.shareText('Join us');
    leaveAndResume();
    expect(isLocked()).toBe(false);
    leaveAndResume();
    expect(isLocked()).toBe(true);
  });

  test('exempts a biometric prompt that pauses the app and resolves before the resume', async () => {
    leaveAndResume();
    const scan = unlockWithBiometrics(services, PROMPT);
    setForeground(false);
    await scan;
    setForeground(true);
    expect(isLocked()).toBe(false);
  });

  test('stays locked when the user leaves during the password check', async () => {
    leaveAndResume();
    const check = unlockWithPassword(services, PASSWORD);
    setForeground(false);
    await check;
    expect(isLocked()).toBe(true);
  });
});

describe('unlocking', () => {
  beforeEach(() => leaveAndResume());

  test.each([
    ['failed', 3],
    ['locked_out', 1],
  ])('after the result %s × %i, a scan is refused even after a restart', async (result, count) => {
    setBiometricResult(result);
    for (let index = 0; index < count; index += 1) {
      await unlockWithBiometrics(services, PROMPT);
    }
    await restartApp();
    setBiometricResult('success');
    expect(await unlockWithBiometrics(services, PROMPT)).toBe('locked_out');
    expect(isLocked()).toBe(true);
  });

  test('the password resets both counts', async () => {
    setBiometricResult('locked_out');
    await unlockWithBiometrics(services, PROMPT);
    await expect(unlockWithPassword(services, 'wrong')).rejects.toMatchObject({ code: 'lock_password_wrong' });
    await unlockWithPassword(services, PASSWORD);
    expect(useLock.getState()).toMatchObject({
      isLocked: false,
      record: { biometricFailureCount: 0, passwordFailureCount: 0 },
    });
  });

  test('the fifth wrong password ends the session, with a restart between the guesses', async () => {
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await expect(unlockWithPassword(services, 'wrong')).rejects.toMatchObject({ details: { attemptsLeft } });
      await restartApp();
    }
    await expect(unlockWithPassword(services, 'wrong')).rejects.toMatchObject({ code: 'lock_attempts_exhausted' });
    expect(useSession.getState().token).toBeNull();
  });
});

test('a session timeout removes the lock and the password hash', async () => {
  leaveAndResume();
  await clearSession(services, { hasTimedOut: true });
  expect(isLocked()).toBe(false);
  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});

test('the lock turns off when no biometric is left to enrol', async () => {
  setBiometricResult('no_hardware');
  await expect(enableLock(services, PROMPT)).rejects.toMatchObject({ code: 'lock_unavailable' });
  leaveAndResume();
  expect(isLocked()).toBe(false);
});

describe('the cover', () => {
  async function renderAndLock() {
    renderScreen(
      <AppLock>
        <Text>₹1,500</Text>
      </AppLock>,
      device,
    );
    await act(async () => setForeground(false));
  }

  test('keeps the content mounted and inaccessible', async () => {
    await renderAndLock();
    expect(screen.queryByText('₹1,500')).toBeNull();
    expect(screen.getByText('₹1,500', { includeHiddenElements: true })).toBeTruthy();
  });

  test('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderAndLock();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('makes Android back leave the app', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderAndLock();
    expect(addBackListener.mock.lastCall[1]()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });
});
