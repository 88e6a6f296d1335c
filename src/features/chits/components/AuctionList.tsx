import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Avatar, BottomSheet, Button, EmptyState, ItemRow, RowGroup, Text, useFormat } from '../../../ui';
import { OutcomeCard } from './figures';

export function AuctionList({ chit }: { chit: ChitDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate, formatShortDate } = useFormat();
  const { isAdmin } = useActiveMembership();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = chit.auctions.find(auction => auction.id === selectedId);
  const isCorrectable = isAdmin && chit.status === 'running' && selected === chit.auctions[0];
  if (chit.auctions.length === 0) {
    return <EmptyState icon="gavel" title={t('chits.auction.emptyTitle')} message={t('chits.auction.emptyMessage')} />;
  }
  return (
    <>
      <RowGroup>
        {chit.auctions.map(({ id, winnerDisplayName, monthNumber, auctionDate, prizePaise, prize }) => (
          <ItemRow
            key={id}
            title={winnerDisplayName}
            subtitle={`${t('chits.month', { month: monthNumber })} · ${formatShortDate(auctionDate)}`}
            leading={<Avatar name={winnerDisplayName} />}
            amount={formatMoney(prizePaise)}
            status={prize?.openPaise ? { label: t('chits.prize.open'), tone: 'warning' } : null}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </RowGroup>
      {selected && (
        <BottomSheet
          title={t('chits.auction.header', { month: selected.monthNumber })}
          onClose={() => setSelectedId(null)}
        >
          <Text>
            {t('chits.auction.wonBy', {
              name: selected.winnerDisplayName,
              number: selected.ticketNumber,
              date: formatDate(selected.auctionDate),
            })}
          </Text>
          <OutcomeCard outcome={selected} />
          {isCorrectable && chit.canCorrect && (
            <Button
              variant="tonal"
              icon="pencil-outline"
              label={t('chits.correct.open')}
              onPress={() => {
                setSelectedId(null);
                navigation.navigate('ChitAuctionForm', { chit, auction: selected });
              }}
            />
          )}
          {isCorrectable && !chit.canCorrect && (
            <Text variant="secondary" color="secondaryText">
              {t('chits.errors.chit_auction_settled')}
            </Text>
          )}
        </BottomSheet>
      )}
    </>
  );
}
