import type { ReactElement } from 'react';
import type { Tone } from '../../../theme';
import { Card, Column, type IconName, IconTile, Row, Section, Text } from '../../../ui';

interface FactListProps {
  title: string;
  tone: Tone;
  facts: { icon: IconName; text: string }[];
}

export function FactList({ title, tone, facts }: FactListProps): ReactElement {
  return (
    <Section title={title}>
      <Card $gap="md">
        {facts.map(({ icon, text }) => (
          <Row key={icon} $gap="md">
            <IconTile name={icon} tone={tone} size={36} />
            <Column $fill>
              <Text>{text}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
