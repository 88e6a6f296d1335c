import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import type { CollectionSheetRow } from '../../../api';
import { sizes, spacing } from '../../../theme';
import { Button, Checkbox, CheckMark, Column, type Format, Row, Text, toAmountText, useFormat } from '../../../ui';
import { type CollectionStore, selectSheet } from '../collectionStore';
import { EMPTY_ENTRY, type Entry, getPayablePaise, listDebtParts, parseCash } from '../sheet';
import { CashInput } from './CashInput';

// In dp at a font scale of 1. The cash control wraps below the name when both do not fit.
const MIN_IDENTITY_WIDTH = 140;

interface MemberEntryProps {
  member: CollectionSheetRow;
  store: CollectionStore;
  hasAttendance: boolean;
  onChange(userId: string, changes: Partial<Entry>): void;
}

/** Subscribes to its own entry, so that a keystroke renders one row. */
export function MemberEntry({ member, store, hasAttendance, onChange }: MemberEntryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { userId, displayName: name } = member;
  const { isPresent, cashText } = useStore(store.state, state => selectSheet(state).entries[userId] ?? EMPTY_ENTRY);
  const payablePaise = getPayablePaise(member);
  const amountError = parseCash(cashText).error;
  const [wasFieldHidden] = useState(cashText === null);
  const description = describeDebt(t, format, member);
  const breakdown = describeBreakdown(t, format, member);
  const identity = (
    <Column $fill>
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {description}
      </Text>
    </Column>
  );
  return (
    <Body>
      <Row $wrap $gap="sm" $justify="flex-end">
        <IdentityCell $minWidth={MIN_IDENTITY_WIDTH * fontScale}>
          {hasAttendance ? (
            <PresenceCheckbox
              label={t('collection.presentLabel', { name, description })}
              isChecked={isPresent}
              onChange={isChecked => onChange(userId, { isPresent: isChecked })}
            >
              <CheckMark isChecked={isPresent} />
              {identity}
            </PresenceCheckbox>
          ) : (
            identity
          )}
        </IdentityCell>
        {cashText === null ? (
          <Button
            isCompact
            variant={payablePaise > 0 ? 'tonal' : 'text'}
            label={payablePaise > 0 ? `+ ${format.formatMoney(payablePaise)}` : t('collection.addCash')}
            accessibilityLabel={t(payablePaise > 0 ? 'collection.paidAllLabel' : 'collection.addCashLabel', {
              name,
              amount: format.formatMoney(payablePaise),
            })}
            onPress={() => onChange(userId, { cashText: toAmountText(payablePaise), isPresent: hasAttendance })}
          />
        ) : (
          <CashInput
            autoFocus={wasFieldHidden && cashText === ''}
            label={t('collection.cashLabel', { name })}
            value={cashText}
            hasError={amountError !== undefined}
            onChangeText={text => onChange(userId, { cashText: text })}
          />
        )}
      </Row>
      {breakdown !== '' && (
        <Text variant="secondary" color="secondaryText">
          {breakdown}
        </Text>
      )}
      {amountError && (
        <Text variant="secondary" color="danger" role="alert" align="right">
          {t(`common.amountError.${amountError}`)}
        </Text>
      )}
    </Body>
  );
}

function describeDebt(t: TFunction, { formatMoney }: Format, member: CollectionSheetRow): string {
  const payablePaise = getPayablePaise(member);
  const overduePaise = Math.min(payablePaise, member.overduePaise - member.coveredOverduePaise);
  return [
    payablePaise > 0 ? t('collection.owes', { amount: formatMoney(payablePaise) }) : t('collection.nothingDue'),
    overduePaise > 0 && t('collection.late', { amount: formatMoney(overduePaise) }),
    member.submittedPaise > 0 && t('collection.awaiting', { amount: formatMoney(member.submittedPaise) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeBreakdown(t: TFunction, { formatMoney }: Format, member: CollectionSheetRow): string {
  return listDebtParts(member)
    .map(({ kind, amountPaise }) => t(`collection.part.${kind}`, { amount: formatMoney(amountPaise) }))
    .join(' + ');
}

const Body = styled.View`
  min-height: ${sizes.row + 2}px;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.sm}px ${spacing.lg}px;
  justify-content: center;
`;

const IdentityCell = styled(Row)<{ $minWidth: number }>`
  flex: 1 1 ${({ $minWidth }) => $minWidth}px;
`;

const PresenceCheckbox = styled(Checkbox)`
  flex: 1;
  min-height: ${sizes.control}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
