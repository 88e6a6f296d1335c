import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './Notice';
import type { Submission } from './useSubmission';

interface SubmitFooterProps extends Omit<ButtonProps, 'isBusy'> {
  submission: Omit<Submission<never>, 'submit'>;
}

/** The footer of a form that closes once it is saved. The button stays busy until then, so it cannot save twice. */
export function SubmitFooter({ submission, ...buttonProps }: SubmitFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice error={submission.error} />
      <Button {...buttonProps} isBusy={submission.isBusy || submission.isSaved} />
    </>
  );
}
