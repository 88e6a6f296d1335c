import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '../../../ui';

const INITIAL_COUNT = 10;
const STEP_COUNT = 30;

interface ListSectionProps<Item> {
  title: string;
  items: Item[];
  /** Exceeds the length of `items` when the server has shortened the list. */
  totalCount: number;
  renderItems(items: Item[]): ReactElement | ReactElement[];
}

/** Renders a few items at a time, because a preview has several lists in one scroll view. */
export function ListSection<Item>({
  title,
  items,
  totalCount,
  renderItems,
}: ListSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (items.length === 0) {
    return null;
  }
  const hasMore = visibleCount < items.length;
  return (
    <Section title={title}>
      {renderItems(items.slice(0, visibleCount))}
      {hasMore && (
        <Button
          variant="tonal"
          label={t('memberImport.showMore')}
          onPress={() => setVisibleCount(visibleCount + STEP_COUNT)}
        />
      )}
      {!hasMore && totalCount > items.length && (
        <Text variant="secondary" color="secondaryText" align="center">
          {t('memberImport.unlisted', { count: totalCount - items.length })}
        </Text>
      )}
    </Section>
  );
}
