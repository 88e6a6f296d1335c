import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { Card, IconButton, Notice, QueryView, Screen } from '../../../ui';
import { ApplicantButtons } from '../components/ApplicantButtons';
import { BrandHeader } from '../components/BrandHeader';
import { JoinedMember } from '../components/JoinedMember';
import { LinkCard } from '../components/LinkCard';
import { MemberCard } from '../components/MemberCard';
import { type MemberAction, MemberDialog, type MemberDialogState } from '../components/MemberDialog';
import { MemberMenu } from '../components/MemberMenu';
import { MemberProfile } from '../components/MemberProfile';
import { hasJoined } from '../memberRules';
import { useMember } from '../useMembers';

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useMember(route.params.userId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialog, setDialog] = useState<MemberDialogState | null>(null);
  const member = query.data;

  function openDialog(action: MemberAction, linkTarget?: DirectoryEntry): void {
    setDialog(member ? { action, member, linkTarget } : null);
  }

  const menuButton = member && (
    <IconButton icon="dots-vertical" label={t('members.moreActions')} onPress={() => setIsMenuOpen(true)} />
  );
  return (
    <Screen
      header={<BrandHeader trailing={menuButton} />}
      footer={member?.status === 'pending' && <ApplicantButtons name={member.name} onDecide={openDialog} />}
    >
      {member && hasJoined(member) ? (
        <JoinedMember member={member} query={query} onReactivate={() => openDialog('reactivate')} />
      ) : (
        <QueryView query={query}>
          {applicant => (
            <>
              <MemberCard member={applicant} />
              {applicant.status === 'rejected' && applicant.rejectReason ? (
                <Notice tone="danger" title={t('members.reject.notice')} message={applicant.rejectReason} />
              ) : null}
              {applicant.status === 'pending' && (
                <LinkCard applicant={applicant} onSelect={linkTarget => openDialog('approve', linkTarget)} />
              )}
              <Card $flush>
                <MemberProfile member={applicant} />
              </Card>
            </>
          )}
        </QueryView>
      )}
      {member && isMenuOpen && (
        <MemberMenu member={member} onSelect={openDialog} onClose={() => setIsMenuOpen(false)} />
      )}
      {dialog && <MemberDialog {...dialog} onClose={() => setDialog(null)} />}
    </Screen>
  );
}
