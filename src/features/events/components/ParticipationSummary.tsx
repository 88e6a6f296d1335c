import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, RowGroup } from '../../../ui';
import { getParticipationQuery } from '../api';

/** Opens the viewer's own participation record. */
export function ParticipationSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, userId } = useActiveMembership();
  const record = useInfiniteQuery(getParticipationQuery(orgId, userId)).data?.pages[0];
  const counts = { attended: record?.attendedCount, total: record?.markedCount };
  return (
    <RowGroup>
      <ItemRow
        title={t('events.participation.title')}
        subtitle={record?.markedCount ? t('events.participation.summary', counts) : null}
        leading={<IconTile name="account-check-outline" tone="success" />}
        onPress={() => navigation.navigate('Participation')}
      />
    </RowGroup>
  );
}
