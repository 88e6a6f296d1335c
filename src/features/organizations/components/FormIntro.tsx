import type { ReactElement } from 'react';
import { Card, type IconName, IconTile, Row, Text } from '../../../ui';

export function FormIntro({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Card>
      <Row $gap="md">
        <IconTile name={icon} size={48} />
        <Text color="secondaryText">{message}</Text>
      </Row>
    </Card>
  );
}
