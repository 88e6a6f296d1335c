import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemError, type OutboxItem } from '../../../sync';
import { Notice, useErrorText } from '../../../ui';
import { createPaymentOperation } from '../../payments';

export function RefusalNotice({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  // Replaces this screen, which has nothing to show once a new payment is discarded.
  const openUnsyncedItems = (): void => navigation.dispatch(StackActions.replace('UnsyncedItems'));
  return (
    <Notice
      tone="danger"
      title={t(item.op === createPaymentOperation.name ? 'verification.refusedTitle' : 'verification.refusedEditTitle')}
      message={getErrorText(getItemError(item))}
      action={{ label: t('verification.retryOrDiscard'), onPress: openUnsyncedItems }}
    />
  );
}
