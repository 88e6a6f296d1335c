import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { parsePhone } from '../../lib/phone';
import { type Attempt, beginAttempt } from './signIn';
import { useLimitedSubmission } from './useLimitedSubmission';

export interface CodeRequest {
  submit(attempt: Attempt): Promise<void>;
  isBusy: boolean;
  error: unknown;
}

/** Sends the code and opens Code entry. A refusal applies only while `phoneText` is the number that was refused. */
export function useCodeRequest(phoneText: string): CodeRequest {
  const navigation = useNavigation();
  const [submittedPhone, setSubmittedPhone] = useState<string | null>(null);
  const { submit, isBusy, error } = useLimitedSubmission(async (attempt: Attempt) => {
    setSubmittedPhone(attempt.phone);
    await beginAttempt(attempt);
    navigation.navigate('CodeEntry');
  });
  return { submit, isBusy, error: error && parsePhone(phoneText) === submittedPhone ? error : null };
}
