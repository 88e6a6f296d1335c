import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberImportPreview } from '../../../api';
import { Button, EmptyState, Notice } from '../../../ui';
import { StepScreen } from './StepScreen';
import { TotalsCard } from './TotalsCard';

/** Shows the preview's totals, which the fingerprint guarantees. The response to a retry would count no changes. */
export function ResultStep({ preview }: { preview: MemberImportPreview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StepScreen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <EmptyState tone="success" icon="check" title={t('memberImport.doneTitle')} message={t('memberImport.done')} />
      <TotalsCard label={t('memberImport.savingsAdded')} preview={preview} />
      {preview.totals.savingsPaise > 0 && (
        <Notice
          tone="info"
          icon="bank-outline"
          message={t('memberImport.openingBalances')}
          action={{ label: t('memberImport.openCashBook'), onPress: () => navigation.navigate('CashBook') }}
        />
      )}
    </StepScreen>
  );
}
