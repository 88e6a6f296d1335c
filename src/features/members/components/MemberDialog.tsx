import type { ReactElement } from 'react';
import type { DirectoryEntry } from '../../../api';
import type { Transition } from '../api';
import type { Member } from '../memberRules';
import { ApproveDialog } from './ApproveDialog';
import { RejectDialog } from './RejectDialog';
import { TransitionDialog } from './TransitionDialog';
import { UnlinkDialog } from './UnlinkDialog';

export type MemberAction = Transition | 'approve' | 'reject' | 'unlink';

/** Holds the member as the admin saw them, so that a refetch does not change an open dialog. */
export interface MemberDialogState {
  action: MemberAction;
  member: Member;
  linkTarget?: DirectoryEntry;
}

export function MemberDialog({ action, linkTarget, ...props }: MemberDialogState & { onClose(): void }): ReactElement {
  switch (action) {
    case 'approve':
      return <ApproveDialog {...props} linkTarget={linkTarget} />;
    case 'reject':
      return <RejectDialog {...props} />;
    case 'unlink':
      return <UnlinkDialog {...props} />;
    default:
      return <TransitionDialog {...props} transition={action} />;
  }
}
