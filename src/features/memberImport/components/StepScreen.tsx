import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconTile, ItemRow, RowGroup, Screen, ScrollContent } from '../../../ui';
import type { MemberImport } from '../useMemberImport';

export function StepScreen({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('memberImport.title')} />} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function FileRow({ memberImport: { file, preview, chooseFile } }: { memberImport: MemberImport }): ReactElement {
  const { t } = useTranslation();
  const subtitle = [preview && t('dues.memberCount', { count: preview.rowCount }), t('memberImport.changeFile')];
  return (
    <RowGroup>
      <ItemRow
        title={file?.name ?? ''}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        leading={<IconTile name="file-table-outline" />}
        onPress={chooseFile}
      />
    </RowGroup>
  );
}
