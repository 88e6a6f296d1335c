import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitAuctionSummary } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Button, Card, Column, IconTile, Row, Text, useFormat, useIsLargeText } from '../../../ui';

/** The unpaid part of an auction's prize. Renders nothing once it is paid, or if the viewer may not see it. */
export function PrizeCard({ auction }: { auction: ChitAuctionSummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { isAdmin } = useActiveMembership();
  const isLargeText = useIsLargeText();
  if (!auction.prize?.openPaise) {
    return null;
  }
  const { dueId, openPaise, submittedPayoutId: paymentId } = auction.prize;
  const values = { name: auction.winnerDisplayName, amount: formatMoney(openPaise) };
  const buttonProps = paymentId
    ? {
        label: t('dues.detail.action.verifyPayout'),
        onPress: () => navigation.navigate('PaymentDetail', { paymentId }),
      }
    : {
        label: t('chits.prize.pay', values),
        onPress: () => navigation.navigate('UploadPayment', { payoutDueId: dueId }),
      };
  return (
    <Card $gap="md">
      <Row $gap="md">
        {!isLargeText && <IconTile name="trophy-outline" tone="warning" />}
        <Column $fill>
          <Text variant="strong">{t(isAdmin ? 'chits.prize.owed' : 'chits.prize.owedToYou', values)}</Text>
          <Text variant="secondary" color="secondaryText">
            {t('chits.auction.subtitle', { month: auction.monthNumber, number: auction.ticketNumber })}
          </Text>
        </Column>
      </Row>
      {isAdmin && <Button variant="tonal" {...buttonProps} />}
    </Card>
  );
}
