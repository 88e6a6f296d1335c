import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '../../../lib/typedAmount';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, useFormat } from '../../../ui';
import { useDirectory } from '../../organizations';
import { getPaymentTitle } from '../describePayment';
import { getNamedParties } from '../parties';
import { createEmptyValues } from '../upload/paymentForm';
import type { PaymentDraft } from './DraftStore';

export function DraftRow({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useActiveMembership();
  const { formatDateTime, formatMoney } = useFormat();
  const directory = useDirectory();
  const values = { ...createEmptyValues(userId), ...draft.values };
  const { paise } = parseAmount(values.amount);
  const parties = getNamedParties(values, directory);
  const isCounterpartyMissing = parties.payerUserId === '' || parties.payeeUserId === '';
  return (
    <ItemRow
      title={isCounterpartyMissing ? t('payments.unsyncedPayment') : getPaymentTitle(t, parties, userId)}
      subtitle={formatDateTime(draft.savedAt)}
      leading={<IconTile name="pencil-outline" tone="neutral" />}
      amount={paise ? formatMoney(paise) : undefined}
      status={{ label: t('payments.status.draft'), tone: 'neutral' }}
      onPress={() => navigation.navigate('UploadPayment', { draftId: draft.id })}
    />
  );
}
