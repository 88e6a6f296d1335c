import { useRef, useState } from 'react';
import { useServices } from '../services';

export interface Submission<Input> {
  /** Ignored while an earlier call is running. */
  submit(input: Input): Promise<void>;
  isBusy: boolean;
  isSaved: boolean;
  /** For `ErrorNotice`. */
  error: unknown;
}

/** Runs a form's save: one at a time, with a haptic and an error to show when it fails. */
export function useSubmission<Input = void>(save: (input: Input) => Promise<unknown>): Submission<Input> {
  const { haptics } = useServices();
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, isSaved: false, error: null as unknown });

  async function submit(input: Input): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ isBusy: true, isSaved: false, error: null });
    try {
      await save(input);
      setState({ isBusy: false, isSaved: true, error: null });
    } catch (error) {
      haptics.trigger('error');
      setState({ isBusy: false, isSaved: false, error });
    }
    isRunning.current = false;
  }

  return { ...state, submit };
}
