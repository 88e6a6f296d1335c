import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../lib/phone';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Header, Notice, QueryView, Screen, useToast } from '../../../ui';
import { getMemberQuery, useUpdateMember } from '../api';
import { MemberForm, type MemberFormValues } from '../components/MemberForm';

export function EditMemberScreen({ route }: ScreenProps<'EditMember'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const query = useQuery(getMemberQuery(useActiveMembership().orgId, userId));
  const update = useUpdateMember(userId);
  const member = query.data;

  async function saveMember({ name, contactPhone }: MemberFormValues): Promise<void> {
    // With a null `displayName`, the member's name keeps following their account.
    await update.mutateAsync({ displayName: name === member?.accountName ? null : name, contactPhone });
    toast.showSuccess(t('members.edit.done'));
  }

  if (!member) {
    return (
      <Screen header={<Header title={t('members.edit.action')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <MemberForm
      title={t('members.edit.action')}
      saveLabel={t('common.save')}
      phoneHint={
        member.loginPhone
          ? t('members.edit.phoneHint', { phone: formatPhone(member.loginPhone) })
          : t('members.add.phoneHint')
      }
      defaultValues={{ name: member.name, contactPhone: formatPhone(member.contactPhone ?? '') }}
      onSave={saveMember}
    >
      {member.hasLogin && <Notice tone="info" message={t('members.edit.intro')} />}
    </MemberForm>
  );
}
