import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Advance } from '../../../api';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, MenuSheet, Notice, PagedList, useFormat } from '../../../ui';
import { describeTargets, getAdvancesQuery } from '../../dues';
import { useRefundAdvance } from '../api';
import { AdvanceTargetsDialog } from './AdvanceTargetsDialog';
import { PayoutDueDialog } from './PayoutDueDialog';

interface Selection {
  advance: Advance;
  overlay: 'menu' | 'targets' | 'refund';
}

/** One member's advances, or without `userId`, every member's. An admin can retarget or refund each. */
export function AdvanceList({ userId }: { userId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, isAdmin } = useActiveMembership();
  const { formatMoney, formatShortDate } = useFormat();
  const query = useQuery(getAdvancesQuery(orgId));
  const advances = (query.data ?? []).filter(advance => !userId || advance.memberUserId === userId);
  const [selection, setSelection] = useState<Selection | null>(null);

  function renderAdvance(advance: Advance): ReactElement {
    const targets = describeTargets(t, advance.allocationTargets, advance.targetContracts);
    const targetsText = targets ? t('balances.onlyFor', { targets }) : t('balances.forAnyDue');
    return (
      <ItemRow
        title={isAdmin ? advance.memberDisplayName : t('dues.receipt', { number: advance.receiptNumber })}
        subtitle={`${formatShortDate(advance.paidAt)} · ${targetsText}`}
        leading={<IconTile name="wallet-plus-outline" />}
        amount={formatMoney(advance.advancePaise)}
        onPress={() =>
          isAdmin
            ? setSelection({ advance, overlay: 'menu' })
            : navigation.navigate('PaymentDetail', { paymentId: advance.id })
        }
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        items={advances}
        getKey={advance => advance.id}
        renderItem={renderAdvance}
        header={advances.length > 0 && <Notice tone="neutral" message={t('balances.advanceExplanation')} />}
        empty={{
          icon: 'wallet-plus-outline',
          title: t('balances.noAdvances'),
          message: t('balances.advanceExplanation'),
        }}
      />
      {selection && <AdvanceOverlay {...selection} onChange={setSelection} />}
    </>
  );
}

function AdvanceOverlay({
  advance,
  overlay,
  onChange,
}: Selection & { onChange(selection: Selection | null): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const refundAdvance = useRefundAdvance(useActiveMembership().orgId, advance.id);
  const closeOverlay = (): void => onChange(null);
  if (overlay === 'targets') {
    return <AdvanceTargetsDialog advance={advance} onClose={closeOverlay} />;
  }
  if (overlay === 'refund') {
    return (
      <PayoutDueDialog
        kind="refund"
        name={advance.memberDisplayName}
        availablePaise={advance.advancePaise}
        createDue={refundAdvance.mutateAsync}
        onClose={closeOverlay}
      />
    );
  }
  return (
    <MenuSheet
      title={`${advance.memberDisplayName} · ${formatMoney(advance.advancePaise)}`}
      actions={[
        {
          icon: 'tag-outline',
          label: t('balances.targets.open'),
          onPress: () => onChange({ advance, overlay: 'targets' }),
        },
        {
          icon: 'cash-refund',
          label: t('balances.refund.open'),
          onPress: () => onChange({ advance, overlay: 'refund' }),
        },
        {
          icon: 'receipt-text-outline',
          label: t('dues.detail.openPayment'),
          subtitle: t('dues.receipt', { number: advance.receiptNumber }),
          onPress: () => navigation.navigate('PaymentDetail', { paymentId: advance.id }),
        },
      ]}
      onClose={closeOverlay}
    />
  );
}
