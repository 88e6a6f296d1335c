import { ApiError } from '../api';
import { excludeApiErrors } from './crashReporting';

test('a defect is reported and an API refusal is not', () => {
  const reportError = jest.fn();
  const reporter = excludeApiErrors({ reportError, setIdentity: jest.fn() });
  const defect = new TypeError('payment is undefined.');

  reporter.reportError(new ApiError(409, 'edit_conflict', 'updatedAt is older than the stored value.'));
  reporter.reportError(defect);

  expect(reportError.mock.calls).toEqual([[defect]]);
});
