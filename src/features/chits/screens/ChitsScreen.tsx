import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ChitSummary } from '../../../api';
import { useActiveMembership } from '../../../session';
import { spacing } from '../../../theme';
import {
  Column,
  FloatingButton,
  Header,
  IconTile,
  ItemRow,
  PagedList,
  ProgressBar,
  Screen,
  Text,
  Touchable,
  useFormat,
  usePageItems,
} from '../../../ui';
import { getChitsQuery } from '../api';
import { getProgress, getStatusPill } from '../describeChit';

export function ChitsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, isAdmin } = useActiveMembership();
  const query = useInfiniteQuery(getChitsQuery(orgId));
  return (
    <Screen header={<Header title={t('chits.title')} />}>
      <PagedList
        hasSeparateCards
        hasFloatingButton={isAdmin}
        query={query}
        items={usePageItems(query.data)}
        getKey={chit => chit.id}
        renderItem={chit => <ChitCard chit={chit} />}
        empty={{
          icon: 'gavel',
          title: t('chits.emptyTitle'),
          message: t(isAdmin ? 'chits.emptyAdminMessage' : 'chits.emptyMemberMessage'),
        }}
      />
      {isAdmin && <FloatingButton label={t('chits.create.header')} onPress={() => navigation.navigate('ChitForm')} />}
    </Screen>
  );
}

function ChitCard({ chit }: { chit: ChitSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const progress = getProgress(t, chit);
  const ownTicketText = chit.ownTicketCount > 0 && t('chits.ownTicketCount', { count: chit.ownTicketCount });
  return (
    <Touchable onPress={() => navigation.navigate('ChitDetail', { chitId: chit.id })}>
      <ItemRow
        title={chit.name}
        subtitle={t('chits.shortTerms', { amount: formatMoney(chit.baseInstallmentPaise), total: chit.ticketCount })}
        leading={<IconTile name="gavel" tone={chit.status === 'running' ? 'primary' : 'neutral'} />}
        amount={formatMoney(chit.grossPaise)}
        status={getStatusPill(t, chit.status)}
      />
      <ProgressSection $gap="sm">
        <ProgressBar fraction={progress.fraction} />
        <Text variant="secondary" color="secondaryText">
          {[progress.text, ownTicketText].filter(Boolean).join(' · ')}
        </Text>
      </ProgressSection>
    </Touchable>
  );
}

const ProgressSection = styled(Column)`
  padding: 0px ${spacing.lg}px ${spacing.md}px;
`;
