import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueCategory } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  ChipGroup,
  type EmptyStateProps,
  FloatingButton,
  Header,
  IconButton,
  MenuSheet,
  Notice,
  PagedList,
  Screen,
  useFormat,
} from '../../../ui';
import { useDirectory } from '../../organizations';
import { DueRow } from '../components/DueRow';
import { PendingBatches } from '../components/PendingBatches';
import { CATEGORY_ICONS, MANUAL_CATEGORIES } from '../describeDue';
import { useDues } from '../useDues';

const STATES = ['open', 'overdue', 'closed', undefined] as const;
const CATEGORIES: DueCategory[] = [...MANUAL_CATEGORIES, 'savings_withdrawal', 'advance_refund'];

export function DuesScreen({ route: { params } }: ScreenProps<'Dues'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, isAdmin } = useActiveMembership();
  const { formatMonth } = useFormat();
  const memberUserId = params?.memberUserId;
  const memberName = useDirectory().get(memberUserId ?? '')?.name;
  const [state, setState] = useState<(typeof STATES)[number]>(params?.category ? undefined : 'open');
  const [category, setCategory] = useState(params?.category);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const list = useDues({ state, category, memberUserId, order: state === 'overdue' ? 'oldest' : undefined });
  const ownerUserId = memberUserId ?? (isAdmin ? null : userId);

  function clearFilters(): void {
    setState(undefined);
    setCategory(undefined);
  }

  const empty: EmptyStateProps =
    state || category
      ? {
          icon: 'clipboard-check-outline',
          title: t(`dues.emptyTitle.${!category && state ? state : 'category'}`),
          message: t('dues.emptyFilterMessage'),
          action: { label: t('dues.showAll'), onPress: clearFilters },
        }
      : {
          icon: 'clipboard-text-outline',
          title: t('dues.emptyTitle.all'),
          message: t(isAdmin ? 'dues.emptyAdminMessage' : 'dues.emptyMemberMessage'),
        };
  const filterButton = (
    <IconButton icon="filter-variant" label={t('dues.filterByCategory')} onPress={() => setIsFilterOpen(true)} />
  );
  const header = (
    <>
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
          action={{ label: t('common.clear'), onPress: () => setCategory(undefined) }}
        />
      )}
      {!memberUserId && state !== 'closed' && <PendingBatches />}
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
        empty={empty}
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
