import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup, Section } from '../../../ui';

// A transfer's account is its source.
const ENTRIES = [
  { kind: 'income', account: 'bank', icon: 'percent-outline' },
  { kind: 'transfer', account: 'cash', icon: 'bank-transfer-in' },
  { kind: 'grant', account: 'bank', icon: 'gift-outline' },
] as const;

export type EntryChoice = Omit<(typeof ENTRIES)[number], 'icon'>;

export function CashBookChoices({ onChoose }: { onChoose(choice: EntryChoice): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('bankMatching.notMember')}>
      <RowGroup>
        {ENTRIES.map(({ icon, ...choice }) => (
          <ItemRow
            key={choice.kind}
            title={t(`bankMatching.entry.${choice.kind}`)}
            leading={<IconTile name={icon} tone="neutral" />}
            onPress={() => onChoose(choice)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
