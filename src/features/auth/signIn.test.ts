import { ApiError, requestCode } from '../../api';
import { beginAttempt, useSignIn } from './signIn';

jest.mock('../../api', () => ({ ...jest.requireActual('../../api'), requestCode: jest.fn() }));

const ATTEMPT = { purpose: 'password_reset', role: 'member', phone: '+919876543210' };
const REFUSAL = new ApiError(429, 'resend_too_soon', 'A code was sent 20 seconds ago.', { retryAfterSeconds: 40 });

beforeEach(async () => {
  requestCode.mockResolvedValueOnce({ data: { resendAfterSeconds: 60 } }).mockRejectedValue(REFUSAL);
  await beginAttempt(ATTEMPT);
});

test('a refused resend continues with the code that was sent', async () => {
  await beginAttempt(ATTEMPT);

  expect(useSignIn.getState().resendAfterSeconds).toBe(40);
});

test("a refused resend does not inherit an earlier attempt's grant", async () => {
  useSignIn.setState({ grant: { token: 'reset-token', userId: 'user' } });

  await expect(beginAttempt(ATTEMPT)).rejects.toBe(REFUSAL);
});
