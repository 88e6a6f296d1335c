import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminDashboard } from '../../../api';
import { IconTile, ItemRow, RowGroup, Section } from '../../../ui';
import { useMaskedMoney } from './amountPrivacy';

export function GroupBooks({ group }: { group: AdminDashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useMaskedMoney();
  // A dashboard that an earlier version of the app cached has neither figure.
  const balanceTexts = (['cash', 'bank'] as const)
    .filter(account => `${account}Paise` in group)
    .map(account => `${t(`cashbook.account.${account}`)} ${formatAmount(group[`${account}Paise`])}`);
  return (
    <Section title={t('more.books')}>
      <RowGroup>
        <ItemRow
          title={t('cashbook.title')}
          subtitle={balanceTexts.join(' · ')}
          leading={<IconTile name="book-open-outline" />}
          onPress={() => navigation.navigate('CashBook')}
        />
        <ItemRow
          title={t('cashbook.savings.title')}
          leading={<IconTile name="piggy-bank-outline" tone="success" />}
          onPress={() => navigation.navigate('Savings')}
        />
      </RowGroup>
    </Section>
  );
}
