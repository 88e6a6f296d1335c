import { FlashList } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { getColor, radii, sizes, spacing } from '../theme';
import { MissingData, type QueryState, StaleDataNotice } from './QueryView';
import { useBottomInset, useRefreshControl } from './Screen';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { EmptyState, type EmptyStateProps, Skeleton } from './states';

interface ListQuery extends QueryState {
  hasNextPage?: boolean;
  isFetching: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

export interface PagedListProps<Item> {
  /** An infinite query, or a plain one for a list that comes whole. */
  query: ListQuery;
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Consecutive items with the same title share a card under that title. */
  getSectionTitle?(item: Item): string;
  /** Gives each item a card of its own. */
  hasSeparateCards?: boolean;
  /** Scrolls with the list. For filters and summaries. */
  header?: ReactNode;
  empty: EmptyStateProps;
  hasFloatingButton?: boolean;
}

type Cell<Item> = { key: string; title: string } | { key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualized screen body with every state of `query`: loading, empty, error, offline, refresh and next page. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, items, getKey, getSectionTitle, hasSeparateCards = false } = props;
  const cells = useMemo(
    () => toCells({ items, getKey, getSectionTitle, hasSeparateCards }),
    [items, getKey, getSectionTitle, hasSeparateCards],
  );
  const paddingBottom = useBottomInset() + spacing.lg + (props.hasFloatingButton ? sizes.control + spacing.md : 0);
  return (
    <FlashList
      data={cells}
      keyExtractor={cell => cell.key}
      getItemType={cell => ('title' in cell ? 'title' : 'item')}
      renderItem={({ item: cell }) =>
        'title' in cell ? (
          <SectionTitle variant="label" color="secondaryText" role="heading">
            {cell.title}
          </SectionTitle>
        ) : (
          <CardSlice $isFirst={cell.isFirst} $isLast={cell.isLast}>
            {props.renderItem(cell.item)}
          </CardSlice>
        )
      }
      ListHeaderComponent={
        <Gutter>
          <StaleDataNotice query={query} />
          {props.header}
          {/* Adds the gap below the header only when the header has content. */}
          <View />
        </Gutter>
      }
      ListFooterComponent={
        <Gutter>
          {query.data === undefined && <MissingData query={query} />}
          {query.data !== undefined && items.length === 0 && <EmptyState {...props.empty} />}
          {query.isFetchingNextPage && <Skeleton rowCount={2} />}
        </Gutter>
      }
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom }}
      renderScrollComponent={Scroller}
      // By default the list scrolls to keep the old first row in place, which hides a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
    />
  );
}

/** The `query` of a list whose data is on the phone. */
export function toLocalQuery(data: unknown, refetch: () => unknown = () => {}): ListQuery {
  return { data, error: null, dataUpdatedAt: 0, isFetching: false, refetch: async () => refetch() };
}

export function usePageItems<Item>(data: InfiniteData<{ items: Item[] }, unknown> | undefined): Item[] {
  return useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
}

function toCells<Item>({
  items,
  getKey,
  getSectionTitle,
  hasSeparateCards,
}: Pick<PagedListProps<Item>, 'items' | 'getKey' | 'getSectionTitle' | 'hasSeparateCards'>): Cell<Item>[] {
  const titles = items.map(item => getSectionTitle?.(item) ?? '');
  return items.flatMap((item, index) => {
    const title = titles[index];
    const startsSection = title !== titles[index - 1];
    const endsSection = title !== titles[index + 1];
    const key = getKey(item);
    const cell = { key, item, isFirst: startsSection || !!hasSeparateCards, isLast: endsSection || !!hasSeparateCards };
    return startsSection && title ? [{ key: `title:${key}`, title }, cell] : [cell];
  });
}

const Gutter = styled.View`
  padding: 0px ${spacing.lg}px;
  gap: ${spacing.md}px;
`;

const SectionTitle = styled(Text)`
  padding: ${spacing.xs}px 20px ${spacing.sm}px;
`;

const CardSlice = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  margin: 0px ${spacing.lg}px ${({ $isLast }) => ($isLast ? spacing.md : 0)}px;
  border-color: ${getColor('border')};
  border-width: 1px;
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? radii.card : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? radii.card : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? radii.card : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? radii.card : 0)}px;
  background-color: ${getColor('surface')};
`;
