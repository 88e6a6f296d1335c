import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';
import type { CollectionSheetRow } from '../../../api';
import { getNow } from '../../../lib/serverClock';
import { AmountField, Button, Dialog, Notice, useFormat } from '../../../ui';
import { useDirectory } from '../../organizations';
import { buildBatch, listAbsentees, listAttendance } from '../batch';
import { type CollectionStore, selectSheet } from '../collectionStore';
import { getTotals, parseCash } from '../sheet';
import { AbsenteeNotice } from './AbsenteeNotice';

interface SaveButtonProps {
  store: CollectionStore;
  members: CollectionSheetRow[];
  hasAttendance: boolean;
}

/** States the total, and confirms it together with the fine for those who are absent. */
export function SaveButton({ store, members, hasAttendance }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, timeZone } = useFormat();
  const directory = useDirectory();
  const sheet = useStore(store.state, selectSheet);
  const [isConfirming, setIsConfirming] = useState(false);
  const [fineText, setFineText] = useState('');
  const { cashPaise, paymentCount, presentCount, invalidCount } = getTotals(sheet);
  const absentees = hasAttendance ? listAbsentees(listAttendance(sheet, members)) : [];
  const absentCount = absentees.length;
  const { paise: finePaise = 0, error: fineError } = parseCash(absentCount > 0 ? fineText : null);
  const hasEntries = sheet.startedAt !== null && paymentCount + presentCount > 0;
  const label =
    paymentCount === 0 && presentCount > 0
      ? t('collection.saveAttendance')
      : t('collection.savePayments', { count: paymentCount, amount: formatMoney(cashPaise) });

  function saveSheet(): Promise<void> {
    const batch = buildBatch(sheet, {
      members,
      hasAttendance,
      fine: { amountPaise: finePaise, note: t('collection.fineNote') },
      getName: userId =>
        members.find(member => member.userId === userId)?.displayName ?? directory.get(userId)?.name ?? '',
      now: getNow().toISOString(),
      timeZone,
      createId: () => createUuid(),
    });
    return store.replaceCollection({ stage: 'queuing', batch });
  }

  return (
    <>
      {invalidCount > 0 && <Notice tone="danger" message={t('collection.invalidAmounts')} />}
      <Button
        label={hasEntries ? label : t('common.save')}
        isDisabled={invalidCount > 0 || !hasEntries}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={
            paymentCount > 0
              ? t('collection.confirmTitle', { amount: formatMoney(cashPaise) })
              : t('collection.confirmAttendanceTitle')
          }
          message={paymentCount > 0 ? t('collection.confirmMessage', { count: paymentCount }) : undefined}
          confirmLabel={label}
          onConfirm={() => !fineError && saveSheet()}
          onClose={() => setIsConfirming(false)}
        >
          {absentCount > 0 && (
            <>
              <AmountField
                label={t('collection.fineLabel', { count: absentCount })}
                value={fineText}
                error={fineError && t(`common.amountError.${fineError}`)}
                onChangeText={setFineText}
              />
              <AbsenteeNotice absentees={absentees} />
            </>
          )}
        </Dialog>
      )}
    </>
  );
}
