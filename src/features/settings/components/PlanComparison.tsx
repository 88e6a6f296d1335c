import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PlanLimits } from '../../../api';
import { getColor, spacing } from '../../../theme';
import { Column, Icon, Row, RowGroup, Text } from '../../../ui';
import { LIMIT_NAMES } from './PlanUsage';

const SHARED_FEATURES = ['payments', 'offline'] as const;

export function PlanComparison({ freeLimits }: { freeLimits: PlanLimits }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ComparisonRow
        isHeading
        label={t('settings.plans.compare')}
        free={t('settings.plans.free')}
        pro={t('settings.plans.pro')}
      />
      {LIMIT_NAMES.map(name => (
        <ComparisonRow
          key={name}
          label={t(`settings.plans.feature.${name}`)}
          free={String(freeLimits[name])}
          pro={t('settings.plans.noLimit')}
        />
      ))}
      {SHARED_FEATURES.map(name => (
        <ComparisonRow key={name} label={t(`settings.plans.feature.${name}`)} />
      ))}
    </RowGroup>
  );
}

interface ComparisonRowProps {
  label: string;
  /** Without a text, the cell shows a check mark. */
  free?: string;
  pro?: string;
  isHeading?: boolean;
}

function ComparisonRow({ label, free, pro, isHeading = false }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  const included = t('settings.plans.included');
  const description = t('settings.plans.rowLabel', { label, free: free ?? included, pro: pro ?? included });
  return (
    <Row accessible role="group" aria-label={isHeading ? label : description} $align="stretch">
      <LabelCell $fill $justify="center">
        <Text variant={isHeading ? 'strong' : 'body'}>{label}</Text>
      </LabelCell>
      <Cell>
        <CellValue text={free} color="secondaryText" />
      </Cell>
      <ProCell>
        <CellValue text={pro} color="primary" />
      </ProCell>
    </Row>
  );
}

function CellValue({ text, color }: { text?: string; color: 'primary' | 'secondaryText' }): ReactElement {
  return text ? (
    <Text variant="strong" color={color} align="center">
      {text}
    </Text>
  ) : (
    <Icon name="check" size={20} color={color} />
  );
}

const LabelCell = styled(Column)`
  padding: ${spacing.md}px 0px ${spacing.md}px ${spacing.lg}px;
`;

const Cell = styled.View`
  width: 24%;
  padding: ${spacing.xs}px;
  align-items: center;
  justify-content: center;
`;

const ProCell = styled(Cell)`
  width: 26%;
  background-color: ${getColor('primaryTint')};
`;
