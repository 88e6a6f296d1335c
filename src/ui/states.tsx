import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getColor, sizes, spacing, type Tone } from '../theme';
import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { RowGroup } from './ItemRow';
import type { Action } from './Notice';
import { Text } from './Text';
import { Card, Column, Row } from './layout';
import { useAnnouncement } from './useAnnouncement';

const PULSE_DURATION_MS = 800;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const isError = tone === 'danger';
  useAnnouncement(isError ? `${title}. ${message}` : undefined);
  return (
    <Card>
      <EmptyBody $align="center" $gap="md">
        <IconTile name={icon} tone={tone} size={56} />
        <Column $gap="xs" aria-live={isError ? 'polite' : undefined}>
          <Text variant="section" align="center" role="heading">
            {title}
          </Text>
          <Text variant="secondary" color="secondaryText" align="center">
            {message}
          </Text>
        </Column>
        {action && <Button isCompact variant="tonal" {...action} />}
      </EmptyBody>
    </Card>
  );
}

export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} $gap="md">
            <Block $width="40px" $height={40} />
            <Column $fill $gap="sm">
              <Block $width="60%" $height={12} />
              <Block $width="35%" $height={10} />
            </Column>
            <Block $width="56px" $height={14} />
          </SkeletonRow>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const EmptyBody = styled(Column)`
  padding: ${spacing.md}px ${spacing.sm}px;
`;

const SkeletonRow = styled(Row)`
  height: ${sizes.row}px;
  padding: 0px ${spacing.lg}px;
`;

const Block = styled.View<{ $width: string; $height: number }>`
  width: ${({ $width }) => $width};
  height: ${({ $height }) => $height}px;
  border-radius: 12px;
  background-color: ${getColor('inset')};
`;
