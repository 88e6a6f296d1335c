import unionBy from 'lodash/unionBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Advance } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Chip, Dialog, Row, useFormat, useToast } from '../../../ui';
import { MANUAL_CATEGORIES, TargetChips, useContracts } from '../../dues';
import { useUpdateAdvanceTargets } from '../api';

export function AdvanceTargetsDialog({ advance, onClose }: { advance: Advance; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatMoney } = useFormat();
  const updateTargets = useUpdateAdvanceTargets(useActiveMembership().orgId, advance.id);
  const [targets, setTargets] = useState(advance.allocationTargets);
  const contracts = unionBy(useContracts(advance.memberUserId), advance.targetContracts, 'id');
  return (
    <Dialog
      title={t('balances.targets.title')}
      message={t('balances.targets.message', {
        name: advance.memberDisplayName,
        amount: formatMoney(advance.advancePaise),
      })}
      confirmLabel={t('common.save')}
      onConfirm={async () => {
        const settledPaise = advance.advancePaise - (await updateTargets.mutateAsync(targets)).advancePaise;
        toast.showSuccess(
          settledPaise > 0
            ? t('balances.targets.settled', { amount: formatMoney(settledPaise) })
            : t('balances.targets.saved'),
        );
      }}
      onClose={onClose}
    >
      <Row $wrap $gap="md">
        <Chip
          role="checkbox"
          label={t('balances.targets.any')}
          isSelected={targets.length === 0}
          onPress={() => setTargets([])}
        />
        <TargetChips categories={MANUAL_CATEGORIES} contracts={contracts} targets={targets} onChange={setTargets} />
      </Row>
    </Dialog>
  );
}
