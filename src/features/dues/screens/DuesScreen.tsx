import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueCategory } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { usePendingWrites } from '../../../sync';
import {
  ChipGroup,
  type EmptyStateProps,
  FloatingButton,
  Header,
  IconButton,
  IconTile,
  ItemRow,
  MenuSheet,
  Notice,
  PagedList,
  RowGroup,
  Screen,
  useFormat,
} from '../../../ui';
import { useDirectory } from '../../organizations';
import { createDueBatchOperation } from '../api';
import { DueRow } from '../components/DueRow';
import { PendingBatches } from '../components/PendingBatches';
import { CATEGORY_ICONS } from '../describeDue';
import { useDues } from '../useDues';

const STATES = ['open', 'overdue', 'closed', undefined] as const;
const CATEGORIES = Object.keys(CATEGORY_ICONS) as DueCategory[];

export function DuesScreen({ route: { params } }: ScreenProps<'Dues'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, userId, isAdmin } = useActiveMembership();
  const { formatDate, formatMonth } = useFormat();
  const memberUserId = params?.memberUserId;
  const memberName = useDirectory().get(memberUserId ?? '')?.name;
  const [state, setState] = useState<(typeof STATES)[number]>(params?.category || params?.batch ? undefined : 'open');
  const [category, setCategory] = useState(params?.category);
  const [batch, setBatch] = useState(params?.batch);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const list = useDues({
    state,
    category,
    memberUserId,
    batchId: batch?.id,
    order: state === 'overdue' ? 'oldest' : undefined,
  });
  const batchItems = usePendingWrites(createDueBatchOperation, orgId);
  const pendingBatches = !memberUserId && !batch && state !== 'closed' ? batchItems : [];
  const ownerUserId = memberUserId ?? (isAdmin ? null : userId);

  function clearFilters(): void {
    setState(undefined);
    setCategory(undefined);
    setBatch(undefined);
  }

  function getEmptyState(): EmptyStateProps {
    if (pendingBatches.length > 0) {
      return {
        icon: 'cloud-upload-outline',
        tone: 'info',
        title: t('dues.emptyTitle.unsent'),
        message: t('dues.unsentMessage'),
      };
    }
    if (state || category || batch) {
      return {
        icon: 'clipboard-check-outline',
        title: t(`dues.emptyTitle.${!category && state ? state : 'category'}`),
        message: t('dues.emptyFilterMessage'),
        action: { label: t('dues.showAll'), onPress: clearFilters },
      };
    }
    return {
      icon: 'clipboard-text-outline',
      title: t('dues.emptyTitle.all'),
      message: t(isAdmin ? 'dues.emptyAdminMessage' : 'dues.emptyMemberMessage'),
    };
  }

  const filterButton = (
    <IconButton icon="filter-variant" label={t('dues.filterByCategory')} onPress={() => setIsFilterOpen(true)} />
  );
  const header = (
    <>
      {!params && (
        <RowGroup>
          <ItemRow
            title={t('schedules.title')}
            subtitle={t('dues.recurringHint')}
            leading={<IconTile name="calendar-sync-outline" />}
            onPress={() => navigation.navigate('Schedules')}
          />
        </RowGroup>
      )}
      <ChipGroup
        label={t('dues.filterByState')}
        choices={STATES.map(value => ({ value, label: value ? t(`dues.filter.${value}`) : t('common.all') }))}
        value={state}
        onChange={setState}
      />
      {category && (
        <Notice
          tone="neutral"
          icon="filter-variant"
          message={t('dues.onlyCategory', { category: t(`dues.category.${category}`) })}
          action={{ label: t('dues.clearFilter'), onPress: () => setCategory(undefined) }}
        />
      )}
      {batch && (
        <Notice
          tone="neutral"
          icon="calendar-sync-outline"
          message={t('dues.onlyBatch', { date: formatDate(batch.dueDate) })}
          action={{ label: t('dues.clearFilter'), onPress: () => setBatch(undefined) }}
        />
      )}
      <PendingBatches items={pendingBatches} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={isAdmin && memberName ? t('dues.memberTitle', { name: memberName }) : t('dues.title')}
          trailing={filterButton}
        />
      }
    >
      <PagedList
        hasFloatingButton
        {...list}
        getKey={due => due.id}
        getSectionTitle={due => formatMonth(due.effectiveDate)}
        renderItem={due => <DueRow due={due} ownerUserId={ownerUserId} />}
        header={header}
        empty={getEmptyState()}
      />
      <FloatingButton
        label={t(isAdmin ? 'dues.addDue' : 'dues.addOwnDebt')}
        onPress={() => navigation.navigate('DueForm', { debtorUserId: memberUserId })}
      />
      {isFilterOpen && (
        <MenuSheet
          title={t('dues.filterByCategory')}
          actions={CATEGORIES.map(value => ({
            icon: CATEGORY_ICONS[value],
            label: t(`dues.category.${value}`),
            onPress: () => setCategory(value),
          }))}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
