import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../api';
import { Card, Notice } from '../../../ui';
import { MemberField, useDirectory } from '../../organizations';
import type { Member } from '../memberRules';

interface LinkCardProps {
  applicant: Member;
  onSelect(linkTarget: DirectoryEntry | undefined): void;
}

/** Offers to link `applicant` to a member without a login. Renders nothing if the group has none. */
export function LinkCard({ applicant, onSelect }: LinkCardProps): ReactElement | null {
  const { t } = useTranslation();
  const directory = useDirectory();
  const isEligible = (member: DirectoryEntry): boolean => !member.hasLogin;
  if (![...directory.values()].some(isEligible)) {
    return null;
  }
  return (
    <Card $gap="md">
      {applicant.linkSuggestions?.map(suggestion => (
        <Notice
          key={suggestion.userId}
          tone="info"
          icon="link-variant"
          message={t('members.link.samePhone', { target: suggestion.name, number: suggestion.memberNumber })}
          action={{ label: t('members.link.action', { target: suggestion.name }), onPress: () => onSelect(suggestion) }}
        />
      ))}
      <MemberField
        label={t('members.link.field')}
        hint={t('members.link.hint')}
        value=""
        isEligible={isEligible}
        onChange={userId => onSelect(directory.get(userId))}
      />
    </Card>
  );
}
