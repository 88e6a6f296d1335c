import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockingOrganization } from '../../../api';
import { ActiveMembershipContext } from '../../../session';
import { Notice } from '../../../ui';

export function LastAdminNotice({ organization }: { organization: BlockingOrganization }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useContext(ActiveMembershipContext);
  const action =
    membership?.orgId === organization.id
      ? {
          label: t('account.deletion.openMembers'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Members' })),
        }
      : { label: t('account.deletion.openGroups'), onPress: () => navigation.navigate('GroupPicker') };
  return (
    <Notice
      tone="danger"
      title={t('account.deletion.lastAdminTitle', { name: organization.name })}
      message={t('account.deletion.lastAdminMessage')}
      action={action}
    />
  );
}
