import type { ReactElement } from 'react';
import { Card, type IconName, IconTile, Row, Text, useIsLargeText } from '../../../ui';

export function FormIntro({ icon, message }: { icon: IconName; message: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row $gap="md">
        {!isLargeText && <IconTile name={icon} size={48} />}
        <Text color="secondaryText">{message}</Text>
      </Row>
    </Card>
  );
}
