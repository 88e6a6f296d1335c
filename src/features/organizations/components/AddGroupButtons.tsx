import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldPair } from '../../../ui';

export function AddGroupButtons({ onOpen }: { onOpen(route: 'JoinGroup' | 'CreateGroup'): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <Button variant="tonal" label={t('organizations.join.title')} onPress={() => onOpen('JoinGroup')} />
      <Button variant="tonal" label={t('organizations.create.title')} onPress={() => onOpen('CreateGroup')} />
    </FieldPair>
  );
}
