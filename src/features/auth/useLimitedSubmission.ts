import { AppError } from '../../lib/AppError';
import { useCountdown } from '../../lib/useCountdown';
import { type Submission, useSubmission } from '../../ui';
import { getRetrySeconds } from './signIn';

interface LimitedSubmission<Input> extends Submission<Input> {
  secondsLeft: number;
  restartCountdown(seconds: number): void;
}

/** A submission that counts down when a limit refuses it. Its `error` shows the time left, and ends with the limit. */
export function useLimitedSubmission<Input>(
  save: (input: Input) => Promise<unknown>,
  initialSeconds = 0,
): LimitedSubmission<Input> {
  const [secondsLeft, restartCountdown] = useCountdown(initialSeconds);
  const submission = useSubmission((input: Input) =>
    save(input).catch(error => {
      if (getRetrySeconds(error) > 0) {
        restartCountdown(getRetrySeconds(error));
      }
      throw error;
    }),
  );
  let { error } = submission;
  if (error instanceof AppError && getRetrySeconds(error) > 0) {
    error = secondsLeft > 0 ? new AppError(error.code, error.message, { retryAfterSeconds: secondsLeft }) : null;
  }
  return { ...submission, error, secondsLeft, restartCountdown };
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
