import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../theme';
import type { Figure } from './Section';
import { Text } from './Text';
import { Column, Row } from './layout';

/** One line for each label and value. A value that does not fit moves under its label. Skips `false` entries. */
export function ValueList({ figures }: { figures: (Figure | false)[] }): ReactElement {
  return (
    <Column $gap="sm">
      {figures
        .filter(figure => figure !== false)
        .map(({ label, value, color }) => (
          <Line key={label} accessible role="group" aria-label={`${label} ${value}`} $wrap $justify="space-between">
            <Cell color="secondaryText">{label}</Cell>
            <Cell variant="strong" color={color}>
              {value}
            </Cell>
          </Line>
        ))}
    </Column>
  );
}

const Line = styled(Row)`
  column-gap: ${spacing.md}px;
`;

const Cell = styled(Text)`
  flex-shrink: 1;
`;
