import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../../theme';
import { Column, type IconName, IconTile, Text } from '../../../ui';

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: StepIntroProps): ReactElement {
  return (
    <Body $gap="lg">
      <IconTile name={icon} size={56} />
      <Column $gap="xs">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
    </Body>
  );
}

const Body = styled(Column)`
  margin: ${spacing.sm}px 0px ${spacing.md}px;
`;
