import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { Header, IconButton, Screen } from '../../../ui';
import { useDirectory } from '../../organizations';
import { BalanceOverview } from '../components/BalanceOverview';

export function MemberBalancesScreen({ route }: ScreenProps<'MemberBalances'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileButton = (
    <IconButton
      icon="account-outline"
      label={t('balances.openMember')}
      onPress={() => navigation.navigate('MemberDetail', { userId })}
    />
  );
  return (
    <Screen header={<Header title={useDirectory().get(userId)?.name} trailing={profileButton} />}>
      <BalanceOverview userId={userId} />
    </Screen>
  );
}
