import { AxiosError } from 'axios';
import { getNow } from '../lib/serverClock';
import { configureApi, getProfile, listPayments, uploadImage } from '.';
import { client } from './generated/client.gen';

const DAY_MS = 24 * 60 * 60 * 1000;

let token;
let onUnauthorized;

/** Responds at the adapter, below axios' interceptors and serializers. */
function mockResponse({ status = 200, data = {}, headers = {} } = {}) {
  const adapter = jest.fn(async config => {
    const response = { status, data, headers, config };
    await Promise.resolve();
    if (status >= 400) {
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    }
    return response;
  });
  client.setConfig({ adapter });
  return adapter;
}

beforeEach(() => {
  token = 'first';
  onUnauthorized = jest.fn();
  configureApi({ baseUrl: 'https://api', getToken: () => token, onUnauthorized });
});

test("an upload sends React Native's file descriptor as a file part", async () => {
  const adapter = mockResponse({ data: { imageKey: 'key' } });
  const file = { uri: 'file:///proof.png', name: 'proof.png', type: 'image/png' };

  await uploadImage(file, 'jyoti');

  expect(adapter.mock.calls[0][0].data.getParts()).toMatchObject([{ ...file, fieldName: 'file' }]);
});

test("a refusal carries the server's code and details", async () => {
  mockResponse({ status: 423, data: { code: 'code_locked', message: 'Locked.', details: { retryAfterSeconds: 600 } } });

  await expect(getProfile()).rejects.toMatchObject({ code: 'code_locked', details: { retryAfterSeconds: 600 } });
});

test("a proxy's page with no code is a transient error", async () => {
  mockResponse({ status: 502, data: '<html>Bad Gateway</html>' });

  await expect(getProfile()).rejects.toMatchObject({ code: 'server', isTransient: true });
});

test('a 401 ends the session', async () => {
  mockResponse({ status: 401 });

  await getProfile().catch(() => null);

  expect(onUnauthorized).toHaveBeenCalled();
});

test("a 401 for an earlier session's token does not end the session", async () => {
  mockResponse({ status: 401 });

  const request = listPayments({ path: { orgId: 'jyoti' } }).catch(() => null);
  token = 'second';
  await request;

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a phone clock that is a day fast is corrected by the Date header', async () => {
  const serverTime = Date.now() - DAY_MS;
  mockResponse({ headers: { date: new Date(serverTime).toUTCString() } });

  await getProfile();

  expect(Math.abs(getNow() - serverTime)).toBeLessThan(5000);
});
