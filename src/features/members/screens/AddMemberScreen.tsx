import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { LinkButton, Notice, useToast } from '../../../ui';
import { useAddMember } from '../api';
import { MemberForm, type MemberFormValues } from '../components/MemberForm';

export function AddMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const creation = useAddMember();
  const [id] = useState(() => createUuid());

  async function saveMember(values: MemberFormValues): Promise<void> {
    await creation.mutateAsync({ id, ...values });
    toast.showSuccess(t('members.add.done', { name: values.name }));
  }

  return (
    <MemberForm
      title={t('members.add.action')}
      saveLabel={t('members.add.action')}
      phoneHint={t('members.add.phoneHint')}
      defaultValues={{ name: '', contactPhone: '' }}
      onSave={saveMember}
    >
      <Notice
        tone="info"
        icon="cellphone-basic"
        title={t('members.add.introTitle')}
        message={t('members.add.intro')}
        action={{ label: t('members.shareCode'), onPress: () => navigation.navigate('Invite') }}
      />
      <LinkButton hasChevron label={t('memberImport.entry')} onPress={() => navigation.navigate('MemberImport')} />
    </MemberForm>
  );
}
