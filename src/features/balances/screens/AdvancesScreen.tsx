import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { Header, Screen } from '../../../ui';
import { AdvanceList } from '../components/AdvanceList';

export function AdvancesScreen({ route }: ScreenProps<'Advances'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('balances.advance')} />}>
      <AdvanceList userId={route.params.userId} />
    </Screen>
  );
}
