import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, useFormat } from '../../../ui';
import {
  getDueIcon,
  getDuePill,
  getDueTimingText,
  getContractName,
  getShortDueTitle,
  getHeadlinePaise,
  type ListedDue,
} from '../describeDue';

interface DueRowProps {
  due: ListedDue;
  /** The member whose dues are listed, and whom the row does not name. Null in a list of every member's dues. */
  ownerUserId: string | null;
}

export const DueRow = memo(function DueRowContent({ due, ownerUserId }: DueRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = format.getToday();
  const dueTitle = getShortDueTitle(t, due);
  const contractName = due.contract && getContractName(t, due.contract);
  const timingText = getDueTimingText(t, format, due);
  const [title, detail] = ownerUserId
    ? [dueTitle, getCounterpartyText(t, due, ownerUserId)]
    : [getPartiesText(t, due), dueTitle];
  return (
    <ItemRow
      title={title}
      subtitle={[detail, detail ? timingText : upperFirst(timingText), contractName].filter(Boolean).join(' · ')}
      leading={<IconTile {...getDueIcon(due, today)} />}
      amount={format.formatMoney(getHeadlinePaise(due))}
      status={getDuePill(t, due, today)}
      onPress={() =>
        due.outboxItem ? navigation.navigate('UnsyncedItems') : navigation.navigate('DueDetail', { dueId: due.id })
      }
    />
  );
});

/** Null for the usual case, a due from the owner to the organization. */
function getCounterpartyText(t: TFunction, due: ListedDue, ownerUserId: string): string | null {
  if (due.creditorUserId === ownerUserId) {
    return due.debtorUserId ? t('dues.fromMember', { name: due.debtorDisplayName }) : t('dues.fromGroup');
  }
  return due.creditorUserId && t('dues.toMember', { name: due.creditorDisplayName });
}

function getPartiesText(t: TFunction, due: ListedDue): string {
  const debtor = due.debtorDisplayName ?? t('common.group');
  return due.creditorUserId ? t('dues.between', { debtor, creditor: due.creditorDisplayName }) : debtor;
}
