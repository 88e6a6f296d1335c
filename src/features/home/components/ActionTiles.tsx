import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getColor, radii, shadows, spacing } from '../../../theme';
import { type Action, CountBadge, Icon, type IconName, Row, Text, Touchable, useIsLargeText } from '../../../ui';

interface TileAction extends Action {
  icon: IconName;
  count?: number;
}

export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement {
  const { t } = useTranslation();
  const columnCount = useIsLargeText() ? 2 : actions.length;
  return (
    <Grid $wrap $align="flex-start">
      {actions.map(({ icon, label, count = 0, onPress }) => (
        <Body
          key={icon}
          $columnCount={columnCount}
          aria-label={count ? t('common.withCount', { label, count }) : label}
          onPress={() => onPress()}
        >
          <Tile style={shadows.card}>
            <Icon name={icon} size={24} color="primary" />
            <CountBadge count={count} />
          </Tile>
          <Text variant="label" font="medium" align="center">
            {label}
          </Text>
        </Body>
      ))}
    </Grid>
  );
}

const Grid = styled(Row)`
  row-gap: ${spacing.md}px;
`;

const Body = styled(Touchable)<{ $columnCount: number }>`
  width: ${({ $columnCount }) => 100 / $columnCount}%;
  padding-top: ${spacing.xs}px;
  align-items: center;
  gap: 6px;
`;

const Tile = styled.View`
  width: 56px;
  height: 56px;
  border: 1px solid ${getColor('border')};
  border-radius: ${radii.card}px;
  background-color: ${getColor('surface')};
  align-items: center;
  justify-content: center;
`;
