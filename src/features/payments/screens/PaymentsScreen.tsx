import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PaymentStatus } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { spacing } from '../../../theme';
import {
  ChipGroup,
  type EmptyStateProps,
  FloatingButton,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  TabHeader,
  useDebouncedValue,
} from '../../../ui';
import { SyncBadge } from '../../unsynced';
import { PaymentRow } from '../components/PaymentRow';
import { VerifyBanner } from '../components/VerifyBanner';
import { DraftRow } from '../drafts/DraftRow';
import { usePaymentList } from '../usePaymentList';

const STATUSES: PaymentStatus[] = ['submitted', 'verified', 'rejected'];

export function PaymentsScreen({ route: { params } }: ScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useActiveMembership();
  const [status, setStatus] = useState<PaymentStatus | undefined>(params?.status);
  useEffect(() => setStatus(params?.status), [params]);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const { query, items, getSectionTitle } = usePaymentList(status, search);

  function clearFilters(): void {
    setStatus(undefined);
    setSearchText(null);
  }

  const empty: EmptyStateProps =
    status || search
      ? {
          icon: search ? 'magnify' : 'filter-outline',
          title: t('payments.emptyFilterTitle'),
          message: t(search ? 'payments.emptySearchMessage' : 'payments.emptyFilterMessage'),
          action: { label: t('payments.showAll'), onPress: clearFilters },
        }
      : { icon: 'receipt-text-outline', title: t('payments.emptyTitle'), message: t('payments.emptyMessage') };
  const headerButtons = (
    <>
      <SyncBadge />
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'payments.closeSearch' : 'payments.search')}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Payments')} trailing={headerButtons} />}>
      {isSearching && (
        <SearchBar>
          <SearchField autoFocus label={t('payments.searchHint')} value={searchText} onChangeText={setSearchText} />
        </SearchBar>
      )}
      <PagedList
        hasFloatingButton
        query={query}
        items={items}
        getKey={item => item.id}
        getSectionTitle={getSectionTitle}
        renderItem={item => ('savedAt' in item ? <DraftRow draft={item} /> : <PaymentRow payment={item} />)}
        header={
          <>
            {isAdmin && !isSearching && <VerifyBanner />}
            <ChipGroup
              label={t('payments.filterLabel')}
              choices={[
                { value: undefined, label: t('common.all') },
                ...STATUSES.map(value => ({ value, label: t(`payments.status.${value}`) })),
              ]}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={empty}
      />
      {!isSearching && (
        <FloatingButton label={t('payments.upload')} onPress={() => navigation.navigate('UploadPayment')} />
      )}
    </Screen>
  );
}

const SearchBar = styled.View`
  padding: 0px ${spacing.lg}px ${spacing.sm}px;
`;
