import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, RowGroup, usePageItems } from '../../../ui';
import { getQueueQuery } from '../api';

/** Leads an admin to the verify queue while it is not empty. */
export function VerifyBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useActiveMembership();
  const { data, hasNextPage } = useInfiniteQuery(getQueueQuery(orgId));
  const count = usePageItems(data).length;
  return count === 0 ? null : (
    <RowGroup>
      <ItemRow
        title={t(hasNextPage ? 'payments.awaitingMore' : 'payments.awaitingVerification', { count })}
        subtitle={t('payments.startVerifying')}
        leading={<IconTile name="shield-check-outline" tone="warning" />}
        onPress={() => navigation.navigate('VerifyQueue')}
      />
    </RowGroup>
  );
}
