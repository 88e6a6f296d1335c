import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { type ColorName, getColor, radii, spacing } from '../../../theme';
import { AmountText, Icon, type IconName, Row, Text, Touchable, useFormat, useIsLargeText } from '../../../ui';
import { LIST_NAMES, type ListName, type ReportItem, type ReportLists } from '../reportLists';

const SYMBOLS: Record<ListName, { icon: IconName; color: ColorName }> = {
  matches: { icon: 'check-circle-outline', color: 'success' },
  amountMismatches: { icon: 'not-equal-variant', color: 'warning' },
  proofsWithoutCredit: { icon: 'alert-circle-outline', color: 'danger' },
  creditsWithoutProof: { icon: 'bank-outline', color: 'info' },
};

export interface ListTilesProps {
  lists: ReportLists;
  value: ListName;
  onChange(name: ListName): void;
}

/** The count and total of each list. The selected tile's list is shown below. */
export function ListTiles({ lists, value, onChange }: ListTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <Row $wrap $align="stretch" $gap="sm" role="radiogroup" aria-label={t('bankMatching.lists')}>
      {LIST_NAMES.map(name => {
        const items: ReportItem[] = lists[name];
        const label = t(`bankMatching.list.${name}`);
        const amount = formatMoney(sumBy(items, 'amountPaise'));
        return (
          <Tile
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={`${label}: ${items.length}, ${amount}`}
            $isSelected={name === value}
            $isWide={isLargeText}
            onPress={() => onChange(name)}
          >
            <Row $gap="sm">
              <Icon name={SYMBOLS[name].icon} size={20} color={items.length ? SYMBOLS[name].color : 'secondaryText'} />
              <Text variant="section">{items.length}</Text>
            </Row>
            <Text variant="label">{label}</Text>
            <AmountText variant="secondary" color="secondaryText">
              {amount}
            </AmountText>
          </Tile>
        );
      })}
    </Row>
  );
}

const Tile = styled(Touchable)<{ $isSelected: boolean; $isWide: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $isWide }) => ($isWide ? 100 : 40)}%;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-width: 1.5px;
  border-radius: ${radii.card}px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'border']};
  background-color: ${({ $isSelected }) => getColor($isSelected ? 'primaryTint' : 'surface')};
`;
